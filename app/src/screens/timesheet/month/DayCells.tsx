import type { Day } from '@timesheet/domain/calendar/dates';
import type { MonthRow } from '@timesheet/domain/timesheet/month-sheet';
import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { useLocale } from '@/hooks/useLocale';
import { faceOf, useCellStyles } from './cell-faces';
import type { DayColumn } from './grid-layout';

interface Props {
  row: MonthRow;
  columns: DayColumn[];
  width: number;
  onOpen(staffId: string, date: Day): void;
}

/** One person's days. A cell is a single text node, the cheapest thing that can be pressed. */
export const DayCells = memo(function DayCells({ row, columns, width, onOpen }: Props): ReactElement {
  const locale = useLocale();
  const styles = useCellStyles();
  const past = columns.filter(({ isFuture }) => !isFuture);
  return (
    <View style={[styles.row, { width: width * columns.length, paddingRight: width * (columns.length - past.length) }]}>
      {past.map(({ date, label }, index) => {
        const face = faceOf(row.marks[index] ?? '', locale);
        return (
          <Text
            key={date}
            role="button"
            aria-label={`${row.name}, ${label}: ${face.description}`}
            allowFontScaling={false}
            onPress={() => onOpen(row.id, date)}
            style={face.hasOvertime ? [styles[face.style], styles.twoLines] : styles[face.style]}
          >
            {face.text}
          </Text>
        );
      })}
    </View>
  );
});
