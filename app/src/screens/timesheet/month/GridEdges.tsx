import type { Day } from '@timesheet/domain/calendar/dates';
import type { MonthRow } from '@timesheet/domain/timesheet/month-sheet';
import { fallsOn } from '@timesheet/domain/timesheet/working-days';
import { memo, type ReactElement } from 'react';
import { View } from '@/components/elements';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { themedStyles } from '@/hooks/useTheme';
import { useWorkingDays } from '@/hooks/useWorkingDays';
import { joinFacts } from '@/utils/join-facts';
import { rowHeight, type DayColumn } from './grid-layout';
import { GridName } from './GridName';

const oneLine = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

export const DayHeadings = memo(function DayHeadings({
  columns,
  today,
  width,
}: {
  columns: DayColumn[];
  today: Day;
  width: number;
}): ReactElement[] {
  const { weekday } = useLocale();
  const workingDays = useWorkingDays();
  const styles = useStyles();
  return columns.map(({ date }, index) => (
    <Text
      key={date}
      variant="small"
      align="center"
      color={date === today ? 'blue' : fallsOn(workingDays, date) ? 'muted' : 'red'}
      maxFontSizeMultiplier={1.2}
      style={[styles.heading, date === today && styles.today, { width }]}
    >
      {`${weekday(date)}\n${index + 1}`}
    </Text>
  ));
});

export const NameCell = memo(function NameCell({
  row,
  shown,
  withTotals,
}: {
  row: MonthRow;
  shown: string | undefined;
  withTotals: boolean;
}): ReactElement {
  const { t, money, quantity } = useLocale().brief;
  const totals = row.earned ? joinFacts(quantity(row.days), money(row.earned)) : t('marks.days', { count: row.days });
  const caption = joinFacts(!row.active && t('timesheet.month.left'), withTotals && totals);
  return (
    <View style={useStyles().name}>
      <GridName person={row} shown={shown} />
      {caption !== '' && (
        <Text variant="small" color="muted" {...oneLine}>
          {caption}
        </Text>
      )}
    </View>
  );
});

export const TotalsCell = memo(function TotalsCell({ row }: { row: MonthRow }): ReactElement {
  const { t, money, quantity } = useLocale().brief;
  const hours = row.overtime_hours > 0 && t('timesheet.month.hours', { hours: row.overtime_hours });
  return (
    <View style={useStyles().totals}>
      <Text variant="label" align="right" tabular {...oneLine}>
        {row.earned ? money(row.earned) : t('marks.days', { count: row.days })}
      </Text>
      <Text variant="small" color="muted" align="right" {...oneLine}>
        {joinFacts(row.earned && quantity(row.days), hours)}
      </Text>
    </View>
  );
});

const useStyles = themedStyles((theme) => {
  const edge = {
    height: rowHeight,
    justifyContent: 'center',
    borderBottomWidth: 1,
    borderBottomColor: theme.line,
  } as const;
  return {
    heading: { paddingVertical: space.xs },
    today: { backgroundColor: theme.blue.tint },
    name: { ...edge, paddingLeft: space.m - space.xs, paddingRight: space.xs },
    totals: { ...edge, paddingRight: space.m - space.xs },
  };
});
