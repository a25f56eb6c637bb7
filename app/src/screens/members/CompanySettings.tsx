import { backupRoutes, type BackupStatus } from '@timesheet/domain/backups/contract';
import type { ReactElement } from 'react';
import { RowsCard, SectionTitle } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { LoadState } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { useApi } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useMe } from '@/hooks/useMe';
import { useWorkingDays } from '@/hooks/useWorkingDays';
import { call } from '@/services/api';
import { joinFacts } from '@/utils/join-facts';
import type { Locale } from '@/utils/locale';
import { wordWeekdays } from '@/utils/weekdays';

const overdueAfter = 2 * 24 * 60 * 60 * 1000;

function backupProblem({ t, instant }: Locale, { last_good_at, failed_at }: BackupStatus): string | undefined {
  if (failed_at) return t('settings.backup.failed', { time: instant(failed_at) });
  const isOverdue = last_good_at !== null && Date.now() - Date.parse(last_good_at) > overdueAfter;
  return isOverdue ? t('settings.backup.overdue') : undefined;
}

/** The owner's part of Settings. */
export function CompanySettings({
  onOpen,
}: {
  onOpen(sheet: 'company' | 'workingDays' | 'books'): void;
}): ReactElement {
  const locale = useLocale();
  const { t, day, instant } = locale;
  const { name, time_zone, currency, closed_through } = useMe().company;
  const workingDays = useWorkingDays();
  const backup = useApi(call(backupRoutes.status));
  const lastGood = backup.data?.last_good_at;
  const problem = backup.data && backupProblem(locale, backup.data);
  return (
    <>
      <SectionTitle title={t('settings.company.title')} />
      <RowsCard>
        <ListRow
          title={t('settings.company.details')}
          subtitle={joinFacts(name, currency, time_zone)}
          leading={<IconTile name="business" tone="indigo" />}
          onPress={() => onOpen('company')}
        />
        <ListRow
          title={t('settings.company.workingDays')}
          subtitle={wordWeekdays(locale, workingDays)}
          leading={<IconTile name="calendar" tone="blue" />}
          onPress={() => onOpen('workingDays')}
        />
        <ListRow
          title={t('settings.books.title')}
          subtitle={
            closed_through ? t('settings.books.closedThrough', { date: day(closed_through) }) : t('settings.books.open')
          }
          leading={<IconTile name={closed_through ? 'lock-closed' : 'lock-open'} tone="orange" />}
          onPress={() => onOpen('books')}
        />
        {backup.data && (
          <ListRow
            title={t('settings.backup.title')}
            subtitle={lastGood ? t('settings.backup.lastGood', { time: instant(lastGood) }) : t('settings.backup.none')}
            leading={<IconTile name="server" tone={problem ? 'red' : lastGood ? 'green' : 'grey'} />}
          />
        )}
      </RowsCard>
      {!!problem && <Notice kind="error" message={problem} />}
      {backup.error && <LoadState query={backup} />}
    </>
  );
}
