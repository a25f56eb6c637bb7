import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { usePages } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useSettled } from '@/hooks/useSettled';
import { LineList, type LineListProps } from './LineList';
import { statementCall } from './subject';
import { SummaryFilters } from './SummaryFilters';
import { SummaryTotals } from './SummaryTotals';
import type { Summary } from './useSummary';

/** The one statement screen: period, totals, and lines with their running balance. For an account, the cash book. */
export function SummaryList({ summary, header, renderLineSheet }: LineListProps & { summary: Summary }): ReactElement {
  const { t } = useLocale();
  const { subject, period, kind, choose } = summary;
  const search = useSettled(summary.search.trim()) || undefined;
  const lines = usePages(statementCall(subject, { order: 'newest', ...period, kind, search }));
  const isNarrowed = Boolean(period ?? kind ?? search);

  return (
    <LineList
      {...{ subject, lines, renderLineSheet }}
      header={
        <>
          {header}
          <SummaryFilters summary={summary} />
          {lines.firstPage && !kind && !search && <SummaryTotals summary={summary} statement={lines.firstPage} />}
        </>
      }
      empty={
        <EmptyState
          icon={isNarrowed ? 'search' : 'receipt-outline'}
          message={t(
            kind || search
              ? 'common.nothingFound'
              : period
                ? 'statement.nothingInPeriod'
                : `statement.empty.${subject.type}`,
          )}
          action={
            isNarrowed && {
              label: t('statement.showAll'),
              onPress: () => choose({ when: 'allTime', kind: undefined, search: '' }),
            }
          }
        />
      }
    />
  );
}
