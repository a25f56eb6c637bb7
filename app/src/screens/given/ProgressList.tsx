import { progressRoutes, type Assignment } from '@timesheet/domain/given/contract';
import type { Money } from '@timesheet/domain/money/decimal';
import { useState, type ReactElement } from 'react';
import { RowsCard, SectionTitle } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { LoadState } from '@/components/Loaded';
import { useAll } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { call } from '@/services/api';
import { ProgressEntrySheet } from './ProgressEntrySheet';
import { wordMeasures } from './word-work';

/** A job's progress entries, latest first. `onChanged` hears by how much an edit or a delete changed their sum. */
export function ProgressList({ job, onChanged }: { job: Assignment; onChanged?(change: Money): void }): ReactElement {
  const locale = useLocale().brief;
  const entries = useAll(call(progressRoutes.list, { query: { assignment_id: job.id } }));
  const [opened, setOpened] = useState<string>();
  return (
    <>
      <SectionTitle title={locale.t('progress.earlier')} />
      <LoadState query={entries} />
      <RowsCard>
        {entries.data?.map(({ id, date, description, amount, quantity }) => (
          <ListRow
            key={id}
            title={locale.day(date)}
            subtitle={description}
            value={locale.money(amount)}
            valueNote={wordMeasures(locale, job, amount, quantity)}
            onPress={() => setOpened(id)}
          />
        ))}
      </RowsCard>
      {opened && (
        <ProgressEntrySheet id={opened} jobDate={job.date} onChanged={onChanged} onClose={() => setOpened(undefined)} />
      )}
    </>
  );
}
