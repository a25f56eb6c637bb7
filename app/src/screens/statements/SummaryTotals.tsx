import type { Statement } from '@timesheet/domain/statements/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Figures } from '@/components/Card';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useLocale';
import { dayFigures, moneyFigures } from './figures';
import type { Summary } from './useSummary';

export function SummaryTotals({ summary, statement }: { summary: Summary; statement: Statement }): ReactElement {
  const locale = useLocale();
  const figures = moneyFigures(locale, summary.subject, statement, !summary.period);
  return (
    <>
      <Card testID="totals">
        {figures.map(({ label, value }, index) => {
          const isLast = index === figures.length - 1;
          return (
            <Row key={label}>
              <Text variant={isLast ? 'strong' : 'body'} color={isLast ? 'text' : 'muted'} style={styles.label}>
                {label}
              </Text>
              <Text variant={isLast ? 'strong' : 'body'} tabular>
                {locale.money(value)}
              </Text>
            </Row>
          );
        })}
      </Card>
      {'earned' in statement.totals && (
        <Figures
          figures={dayFigures(locale, statement.totals).map(({ label, value }) => ({
            label,
            value: locale.quantity(value),
          }))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
