import { movementKinds } from '@timesheet/domain/cash/rules';
import type { ReactElement } from 'react';
import { PeriodFilter } from '@/components/PeriodFilter';
import { PickerChip } from '@/components/PickerChip';
import { SearchField } from '@/components/SearchField';
import { useLocale } from '@/hooks/useLocale';
import type { Summary } from './useSummary';

/** The period, and for a cash book the kind and the search. */
export function SummaryFilters({ summary }: { summary: Summary }): ReactElement {
  const { t } = useLocale();
  const { choose } = summary;
  const isCashBook = summary.subject.type === 'account';
  return (
    <>
      <PeriodFilter when={summary.when} onChange={(when) => choose({ when })}>
        {isCashBook && (
          <PickerChip
            title={t('statement.kind')}
            options={[
              { value: null, label: t('statement.allKinds') },
              ...movementKinds.map((value) => ({ value, label: t(`movementKinds.${value}`) })),
            ]}
            value={summary.kind ?? null}
            onPick={(kind) => choose({ kind: kind ?? undefined })}
          />
        )}
      </PeriodFilter>
      {isCashBook && <SearchField value={summary.search} onChange={(search) => choose({ search })} />}
    </>
  );
}
