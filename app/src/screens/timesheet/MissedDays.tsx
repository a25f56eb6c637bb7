import { addDays, type Day, type Period } from '@timesheet/domain/calendar/dates';
import { timesheetRoutes, type MissingSite } from '@timesheet/domain/timesheet/contract';
import { longestSaveInDays } from '@timesheet/domain/timesheet/rules';
import type { WaitingDay } from '@timesheet/domain/timesheet/waiting-days';
import { runsOf, type Weekdays } from '@timesheet/domain/timesheet/working-days';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Row } from '@/components/layout/Stack';
import { Notice } from '@/components/Notice';
import { UnpricedDays } from '@/components/UnpricedDays';
import { useApi } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { useWorkingDays } from '@/hooks/useWorkingDays';
import { useNavigate } from '@/navigation/useNavigate';
import { call } from '@/services/api';
import type { Locale } from '@/utils/locale';
import { useWaitingDays } from './crew/drafts';
import { listSome } from './wording';

interface Missed {
  dates: Day[];
  sites: MissingSite[];
}

/** The days in `waiting` count as entered. A day on which nobody was entered is named once, and not again for each site. */
function useMissed(query: Partial<Period>, isWanted: boolean, waiting: readonly WaitingDay[] = []): Missed {
  const missed = useApi(isWanted && call(timesheetRoutes.missedDays, { query })).data;
  const waits = (date: Day, site?: string): boolean =>
    waiting.some((day) => day.date === date && (!site || day.site === site));
  const dates = missed?.dates.filter((date) => !waits(date)) ?? [];
  const sites = (missed?.sites ?? [])
    .map((site) => ({ ...site, dates: site.dates.filter((date) => !waits(date, site.project_id)) }))
    .filter((site) => site.dates.some((date) => !dates.includes(date)));
  return { dates, sites };
}

/** "4 Jan, 13–18 Jan". */
function wordDates(locale: Locale, dates: Day[], working: Weekdays): string {
  const runs = runsOf(dates, working).map(({ from, to }) => {
    const last = locale.day(to, 'short');
    if (from === to) return last;
    return from.slice(0, 7) === to.slice(0, 7)
      ? `${Number(from.slice(8))}–${last}`
      : `${locale.day(from, 'short')} – ${last}`;
  });
  return listSome(locale, runs);
}

const wordSite = (locale: Locale, { project_name, dates, people }: MissingSite, working: Weekdays): string =>
  locale.t('timesheet.missingSite', { site: project_name, dates: wordDates(locale, dates, working), count: people });

/** Names the recent working days that lack everyone or a site, each of which opens its crew form. */
export function MissedDays({ to }: { to?: Day }): ReactElement {
  const locale = useLocale();
  const { t, day } = locale;
  const { open, canOpen } = useNavigate();
  const working = useWorkingDays();
  const { dates, sites } = useMissed({ to }, canOpen('Crew'), useWaitingDays());
  return (
    <>
      {dates.length > 0 && (
        <Notice kind="warning" message={t('timesheet.missed', { count: dates.length })}>
          <Row wrap gap="none" style={styles.dates}>
            {[...dates].reverse().map((date) => (
              <Button
                key={date}
                look="plain"
                tone="orange"
                label={day(date, 'withWeekday')}
                onPress={() => open('Crew', { date })}
              />
            ))}
          </Row>
        </Notice>
      )}
      {sites.map((site) => (
        <Notice key={site.project_id} kind="warning" message={wordSite(locale, site, working)}>
          <Button
            look="plain"
            tone="orange"
            label={t('timesheet.enterMissing')}
            onPress={() => open('Crew', { date: site.dates[0], project_id: site.project_id })}
          />
        </Notice>
      ))}
    </>
  );
}

/** What the timesheet of a period still lacks, before it is paid or closed. Without `from`, the period is all open days. */
export function TimesheetGaps({ from, to }: { from?: Day; to: Day }): ReactElement {
  const locale = useLocale();
  const working = useWorkingDays();
  const period = { from: from ?? addDays(to, -longestSaveInDays), to };
  const { dates, sites } = useMissed(period, useCan(timesheetRoutes.missedDays.access));
  const lines = [
    ...(dates.length > 0 ? [locale.t('timesheet.missedOn', { dates: wordDates(locale, dates, working) })] : []),
    ...sites.map((site) => wordSite(locale, site, working)),
  ];
  return (
    <>
      {lines.length > 0 && <Notice kind="warning" message={lines.join('\n')} />}
      <UnpricedDays to={to} />
    </>
  );
}

const styles = StyleSheet.create({ dates: { flexShrink: 1 } });
