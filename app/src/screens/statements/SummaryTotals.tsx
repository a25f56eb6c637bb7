import type { Period } from '@timesheet/domain/calendar/dates';
import { bookRoutes, type Statement } from '@timesheet/domain/statements/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Column } from '@/components/layout/Stack';
import { LoadState } from '@/components/Loaded';
import { MoneyLines } from '@/components/MoneyLines';
import { Text } from '@/components/Text';
import { useApi } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { call } from '@/services/api';
import { dayFigures, matchedFigures, moneyFigures } from './figures';
import type { LineFilters, Summary } from './useSummary';

export function SummaryTotals({ summary, statement }: { summary: Summary; statement: Statement }): ReactElement {
  const locale = useLocale();
  const figures = moneyFigures(locale, summary.subject, statement, !summary.period);
  return (
    <>
      <Card testID="totals">
        <MoneyLines figures={figures} />
      </Card>
      {'earned' in statement.totals && (
        <Card style={styles.days}>
          {dayFigures(locale, statement.totals).map(({ label, value }) => (
            <Column key={label} gap="none" style={styles.day}>
              <Text variant="caption" color="muted">
                {label}
              </Text>
              <Text variant="strong">{locale.quantity(value)}</Text>
            </Column>
          ))}
        </Card>
      )}
    </>
  );
}

export function MatchedTotals({
  id,
  query,
}: {
  id: string;
  query: Partial<Period> & LineFilters;
}): ReactElement | null {
  const locale = useLocale();
  const matched = useApi(call(bookRoutes.total, { id, query }));
  if (matched.error && !matched.data) return <LoadState query={matched} />;
  if (!matched.data?.count) return null;
  return (
    <Card testID="totals">
      <MoneyLines figures={matchedFigures(locale, matched.data)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap' },
  day: { minWidth: '30%' },
});
