import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Head } from '@/components/Balance';
import { Row } from '@/components/layout/Stack';
import { PeriodChip, PeriodDates } from '@/components/PeriodFilter';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useLocale';
import type { When } from '@/utils/periods';
import { dayFigures, writeDays } from './figures';
import { LineList, type LineListProps } from './LineList';
import { NoLines } from './NoLines';
import { SummaryTotals } from './SummaryTotals';
import { useLines, type Summary } from './useSummary';

interface Props extends Omit<LineListProps, 'header'> {
  summary: Summary;
  head: Head;
}

/** A party's statement: its totals, and lines with their running balance. A period adds the balances at its ends. */
export function SummaryList({ summary, head, renderLineSheet }: Props): ReactElement {
  const locale = useLocale();
  const { subject, when, period, choose } = summary;
  const { lines } = useLines(summary);
  const statement = lines.firstPage;
  const filter = { when, onChange: (chosen: When) => choose({ when: chosen }) };
  const days = statement && 'earned' in statement.totals && dayFigures(locale, statement.totals);
  return (
    <LineList
      {...{ subject, lines, renderLineSheet }}
      hasTotals={!period}
      header={
        <>
          {head(
            <Row style={styles.tools}>
              {days && (
                <Text variant="caption" style={styles.days}>
                  {writeDays(locale, period ? days : days.slice(0, 2))}
                </Text>
              )}
              <PeriodChip {...filter} />
            </Row>,
          )}
          <PeriodDates {...filter} />
          {period && statement && <SummaryTotals summary={summary} statement={statement} />}
        </>
      }
      empty={<NoLines summary={summary} />}
    />
  );
}

const styles = StyleSheet.create({
  tools: { justifyContent: 'flex-end' },
  days: { flexGrow: 1, flexShrink: 1, maxWidth: 320 },
});
