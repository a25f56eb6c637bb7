import type { Home } from '@timesheet/domain/home/contract';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '@/components/elements';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, size, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import { joinFacts } from '@/utils/join-facts';
import { ChartCard } from './ChartCard';

const cashChartHeight = 84;

function Key({ color, label }: { color: string; label: string }): ReactElement {
  return (
    <Row gap="xs">
      <View style={[styles.dot, { backgroundColor: color }]} />
      <Text variant="small" color="muted">
        {label}
      </Text>
    </Row>
  );
}

/** The legend gives the figures of the chosen month. */
export const CashChart = memo(function CashChart({
  months,
}: {
  months: NonNullable<Home['cash_chart']>;
}): ReactElement {
  const { t, money, month: monthName } = useLocale().brief;
  const { green, red } = useTheme();
  const [chosen, setChosen] = useState(months.length - 1);
  const figures = months.map(
    ({ income, expense }) => [`${t('home.in')} ${money(income)}`, `${t('home.out')} ${money(expense)}`] as const,
  );
  const [income = '', expense = ''] = figures[chosen] ?? [];
  return (
    <ChartCard
      title={t('home.cashChart')}
      legend={
        <Row wrap style={styles.legend}>
          <Key color={green.fill} label={income} />
          <Key color={red.fill} label={expense} />
        </Row>
      }
      description={months.map(({ month }, index) => joinFacts(monthName(month), ...(figures[index] ?? []))).join('; ')}
      height={cashChartHeight}
      groups={months.map((month) => [
        { value: Number(month.income), color: green.fill },
        { value: Number(month.expense), color: red.fill },
      ])}
    >
      <Row gap="none" role="radiogroup" aria-label={t('home.cashChart')} style={styles.months}>
        {months.map(({ month }, index) => (
          <Touchable
            key={month}
            role="radio"
            aria-checked={index === chosen}
            isTabStop={index === chosen}
            onPress={() => setChosen(index)}
            style={styles.month}
          >
            <Text variant={index === chosen ? 'label' : 'caption'} color={index === chosen ? 'text' : 'muted'}>
              {monthName(month, 'shortMonth')}
            </Text>
          </Touchable>
        ))}
      </Row>
    </ChartCard>
  );
});

export const DaysChart = memo(function DaysChart({
  days,
}: {
  days: NonNullable<Home['timesheet_chart']>;
}): ReactElement {
  const { t, day } = useLocale();
  const { blue } = useTheme();
  const total = t('marks.days', { count: days.reduce((sum, worked) => sum + worked.days, 0) });
  const summary = joinFacts(t('home.last30'), total);
  return (
    <ChartCard
      title={t('home.daysChart')}
      legend={
        <Text variant="small" color="muted">
          {summary}
        </Text>
      }
      description={summary}
      height={56}
      groups={days.map((worked) => [{ value: worked.days, color: blue.fill }])}
    >
      <Row style={styles.ends}>
        {[...days.slice(0, 1), ...days.slice(-1)].map(({ date }) => (
          <Text key={date} variant="small" color="muted">
            {day(date, 'short')}
          </Text>
        ))}
      </Row>
    </ChartCard>
  );
});

const styles = StyleSheet.create({
  dot: { width: space.s, height: space.s, borderRadius: radius.pill },
  legend: { flexShrink: 1, rowGap: 0 },
  // Each month's touch target reaches up over its bars.
  months: { marginTop: -cashChartHeight - space.s },
  month: { flex: 1, minHeight: size.touch, paddingTop: cashChartHeight + space.s, alignItems: 'center' },
  ends: { justifyContent: 'space-between' },
});
