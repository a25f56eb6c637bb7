import { useState, type ReactElement, type ReactNode } from 'react';
import { FilterBar } from '@/components/FilterBar';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useLocale';
import { openingLabel } from './figures';
import { LineList, type LineListProps } from './LineList';
import { NoLines } from './NoLines';
import { BookFilters } from './BookFilters';
import { MatchedTotals, SummaryTotals } from './SummaryTotals';
import { useLines, type Summary } from './useSummary';

interface Props extends LineListProps {
  summary: Summary;
  balance: ReactNode;
  /** Explains the opening balance of all time. */
  openingNote?: string;
}

/** An account's lines under its balance and search. The totals come out with the filters. */
export function BookList({ summary, header, balance, openingNote, renderLineSheet }: Props): ReactElement {
  const locale = useLocale();
  const { subject, period, kind, category, project, search, choose } = summary;
  const { lines, filters } = useLines(summary);
  const [isOpen, setIsOpen] = useState(false);
  const hasTotals = !filters && (isOpen || period !== undefined);

  return (
    <LineList
      {...{ subject, lines, renderLineSheet }}
      isWhole={!filters && !hasTotals}
      header={
        <>
          {header}
          <FilterBar
            {...{ search, isOpen }}
            lead={balance}
            count={[period, kind, category, project].filter(Boolean).length}
            onSearch={(typed) => choose({ search: typed })}
            onToggle={setIsOpen}
          >
            <BookFilters summary={summary} />
          </FilterBar>
          {filters && <MatchedTotals id={subject.id} query={{ ...period, ...filters }} />}
          {hasTotals && lines.firstPage && <SummaryTotals summary={summary} statement={lines.firstPage} />}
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
