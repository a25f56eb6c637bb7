import type { Entry } from '@timesheet/domain/timesheet/contract';
import { useState, type ReactElement } from 'react';
import { RowsCard, SectionTitle } from '@/components/Card';
import { DayMark } from '@/components/DayMark';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { useLocale } from '@/hooks/useLocale';
import { EntrySheet } from '@/screens/timesheet/first-page';
import { describeOvertime, describeSites } from '@/utils/describe-mark';
import { joinFacts } from '@/utils/join-facts';

export function LatestEntries({ entries }: { entries: Entry[] }): ReactElement {
  const locale = useLocale().brief;
  const [opened, setOpened] = useState<Entry>();
  return (
    <>
      <SectionTitle title={locale.t('home.latest')} />
      <RowsCard>
        {entries.length === 0 && <EmptyState icon="calendar-outline" message={locale.t('home.noEntries')} />}
        {entries.map((entry) => (
          <ListRow
            key={entry.id}
            leading={<DayMark dayType={entry.day_type} />}
            title={entry.staff_name}
            subtitle={joinFacts(
              locale.day(entry.date, 'short'),
              describeOvertime(locale, entry),
              describeSites(entry),
              entry.note,
            )}
            value={entry.amount ? locale.money(entry.amount) : undefined}
            onPress={() => setOpened(entry)}
          />
        ))}
      </RowsCard>
      {opened && <EntrySheet staffId={opened.staff_id} date={opened.date} onClose={() => setOpened(undefined)} />}
    </>
  );
}
