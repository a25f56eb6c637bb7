import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { usePages } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useSettled } from '@/hooks/useSettled';
import { LineList, type LineListProps } from './LineList';
import { statementCall } from './subject';
import { SummaryFilters } from './SummaryFilters';
import { MatchedTotals, SummaryTotals } from './SummaryTotals';
import { filtersOf, type Summary } from './useSummary';

interface Props extends LineListProps {
  summary: Summary;
  /** Explains the opening balance of all time. */
  openingNote?: string;
}

/** The one statement screen: period, totals, and lines with their running balance. For an account, the cash book. */
export function SummaryList({ summary, header, openingNote, renderLineSheet }: Props): ReactElement {
  const { t } = useLocale();
  const { subject, period, choose } = summary;
  const filters = filtersOf({ ...summary, search: useSettled(summary.search.trim()) });
  const lines = usePages(statementCall(subject, { order: 'newest', ...period, ...filters }));
  const isNarrowed = Boolean(period ?? filters);

  return (
    <LineList
      {...{ subject, lines, renderLineSheet }}
      isWhole={!filters}
      header={
        <>
          {header}
          <SummaryFilters summary={summary} />
          {filters ? (
            <MatchedTotals id={subject.id} query={{ ...period, ...filters }} />
          ) : (
            lines.firstPage && <SummaryTotals summary={summary} statement={lines.firstPage} />
          )}
          {!isNarrowed && !!openingNote && (
            <Text variant="caption" color="muted">
              {openingNote}
            </Text>
          )}
        </>
      }
      empty={
        <EmptyState
          icon={isNarrowed ? 'search' : 'receipt-outline'}
          message={t(
            filters ? 'common.nothingFound' : period ? 'statement.nothingInPeriod' : `statement.empty.${subject.type}`,
          )}
          action={
            isNarrowed && {
              label: t('statement.showAll'),
              onPress: () =>
                choose({ when: 'allTime', kind: undefined, category: undefined, project: undefined, search: '' }),
            }
          }
        />
      }
    />
  );
}
