import type { ReactElement } from 'react';
import { PeriodFilter } from '@/components/PeriodFilter';
import { LineList, type LineListProps } from './LineList';
import { NoLines } from './NoLines';
import { SummaryTotals } from './SummaryTotals';
import { useLines, type Summary } from './useSummary';

/** A party's statement: period, totals, and lines with their running balance. */
export function SummaryList({ summary, header, renderLineSheet }: LineListProps & { summary: Summary }): ReactElement {
  const { subject, when, choose } = summary;
  const { lines } = useLines(summary);
  return (
    <LineList
      {...{ subject, lines, renderLineSheet }}
      isWhole
      header={
        <>
          {header}
          <PeriodFilter when={when} onChange={(chosen) => choose({ when: chosen })} />
          {lines.firstPage && <SummaryTotals summary={summary} statement={lines.firstPage} />}
        </>
      }
      empty={<NoLines summary={summary} />}
    />
  );
}
