import { useState, type ReactElement } from 'react';
import type { Head } from '@/components/Balance';
import { FilterBar, FilterButton } from '@/components/FilterBar';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useLocale';
import { useIsWide } from '@/hooks/useTheme';
import { openingLabel } from './figures';
import { LineList, type LineListProps } from './LineList';
import { NoLines } from './NoLines';
import { BookFilters } from './BookFilters';
import { MatchedTotals, SummaryTotals } from './SummaryTotals';
import { useLines, type Summary } from './useSummary';

interface Props extends Omit<LineListProps, 'header'> {
  summary: Summary;
  head: Head;
  /** Explains the opening balance of all time. */
  openingNote?: string;
}

/** An account's lines under its balance and search. On a phone the totals come out with the filters. */
export function BookList({ summary, head, openingNote, renderLineSheet }: Props): ReactElement {
  const locale = useLocale();
  const { subject, period, kind, category, project, search, choose } = summary;
  const { lines, filters } = useLines(summary);
  const [isOpen, setIsOpen] = useState(false);
  const isWide = useIsWide();

  return (
    <LineList
      {...{ subject, lines, renderLineSheet }}
      hasTotals={!filters && !period && (isWide || isOpen)}
      header={
        <>
          {head(
            <FilterBar search={search} onSearch={(typed) => choose({ search: typed })}>
              <FilterButton
                count={[period, kind, category, project].filter(Boolean).length}
                isOpen={isOpen}
                onToggle={setIsOpen}
              />
            </FilterBar>,
          )}
          {isOpen && <BookFilters summary={summary} />}
          {filters && <MatchedTotals id={subject.id} query={{ ...period, ...filters }} />}
          {!filters && period && lines.firstPage && <SummaryTotals summary={summary} statement={lines.firstPage} />}
        </>
      }
      footer={
        !filters &&
        !period &&
        !lines.hasMore &&
        !!lines.data?.length &&
        lines.firstPage && (
          <Text variant="caption" color="muted" align="center">
            {openingNote ?? `${openingLabel(locale, true)}: ${locale.money(lines.firstPage.opening_balance)}`}
          </Text>
        )
      }
      empty={<NoLines summary={summary} isFiltered={filters !== undefined} />}
    />
  );
}
