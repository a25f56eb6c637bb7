import { orHolder } from '@timesheet/domain/access/permissions';
import { homeRoutes } from '@timesheet/domain/home/contract';
import { timesheetRoutes } from '@timesheet/domain/timesheet/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Blocks, Screen, ScreenScroll } from '@/components/layout/Screen';
import { Column, Row } from '@/components/layout/Stack';
import { LoadState } from '@/components/Loaded';
import { useAfterFirstDraw } from '@/hooks/useAfterFirstDraw';
import { useApi } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useCan, useToday } from '@/hooks/useMe';
import { useIsWide } from '@/hooks/useTheme';
import type { ScreenProps } from '@/navigation/routes';
import { useDayParam } from '@/navigation/useDayParam';
import { useNavigate } from '@/navigation/useNavigate';
import { CashShortcuts, useBox } from '@/screens/cash/first-page';
import { PausedMembers, RecoveryOffer } from '@/screens/members/first-page';
import { WageChecks } from '@/screens/staff/first-page';
import { OpeningChecks } from '@/screens/statements/first-page';
import { MissedDays, SiteDays, useRosterKeeping, WaitingNotice } from '@/screens/timesheet/first-page';
import { call } from '@/services/api';
import { CashChart, DaysChart } from './Charts';
import { LatestEntries } from './LatestEntries';
import { OverdrawnAccounts } from './OverdrawnAccounts';
import { OwnBox } from './OwnBox';
import { SetupPrompts } from './SetupPrompts';
import { SummaryCards } from './SummaryCards';
import { TodayButton } from './TodayButton';

/** Draws nothing. It stores what the crew form needs to open offline. */
function RosterKeeper(): null {
  useRosterKeeping();
  return null;
}

export function HomeScreen({ route, navigation }: ScreenProps<'Home'>): ReactElement {
  const { t } = useLocale();
  const { open, canOpen } = useNavigate();
  const query = useApi(call(homeRoutes.get));
  const canMark = useCan(timesheetRoutes.save.access);
  const seesAnything = useCan(orHolder('view', 'timesheet', 'staff', 'cash', 'given', 'taken'));
  const box = useBox();
  const today = useToday();
  const date = useDayParam(route.params?.date);
  const isOfToday = query.data?.timesheet_chart?.at(-1)?.date === today;

  const isWide = useIsWide();
  const home = query.data;
  const isDrawn = useAfterFirstDraw();
  const work = (isWide || isDrawn) && home?.timesheet_chart && home.latest_entries && (
    <Blocks>
      <DaysChart days={home.timesheet_chart} />
      <LatestEntries entries={home.latest_entries} />
    </Blocks>
  );

  return (
    <Screen
      wide
      title={t('tabs.home')}
      actions={<IconButton icon="settings-outline" label={t('more.Settings')} onPress={() => open('Settings')} />}
    >
      <ScreenScroll>
        <PausedMembers />
        {isWide && home && <SummaryCards home={home} />}
        <Row gap="m" style={styles.columns}>
          <Column grow>
            <Blocks>
              {canOpen('Crew') && home?.has_staff !== false && (
                <TodayButton progress={isOfToday ? home?.crew_today : undefined} />
              )}
              <WaitingNotice />
              {canOpen('Crew') && (
                <SiteDays
                  date={date}
                  onDate={(next) => navigation.setParams({ date: next < today ? next : undefined })}
                />
              )}
              {box && <OwnBox id={box} />}
              <MissedDays />
              <WageChecks />
              <OpeningChecks />
              <LoadState query={query} />
              {home && <SetupPrompts home={home} />}
              {!box && home?.has_accounts && <CashShortcuts />}
              {!isWide && home && <SummaryCards home={home} />}
              {home?.has_accounts && <OverdrawnAccounts />}
              <RecoveryOffer hasDays={!!home?.latest_entries?.length} />
              {home?.cash_chart && <CashChart months={home.cash_chart} />}
              {!isWide && work}
              {home && !seesAnything && <EmptyState icon="lock-closed-outline" message={t('home.noAccess')} />}
            </Blocks>
          </Column>
          {isWide && work && <Column grow>{work}</Column>}
        </Row>
        {canMark && <RosterKeeper />}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ columns: { alignItems: 'flex-start' } });
