import type { Day } from '@timesheet/domain/calendar/dates';
import type { MonthRow } from '@timesheet/domain/timesheet/month-sheet';
import { memo, type ReactElement } from 'react';
import { BareText, View } from '@/components/elements';
import { noTabStop } from '@/components/keyboard';
import { useLocale } from '@/hooks/useLocale';
import { faceOf, useCellStyles } from './cell-faces';
import type { DayColumn } from './grid-layout';

interface Props {
  row: MonthRow;
  columns: DayColumn[];
  /** The columns to draw, from `first` up to before `end`. */
  first: number;
  end: number;
  width: number;
  onOpen(staffId: string, date: Day): void;
}

/** One person's days. A cell is a single text node, the cheapest thing that can be pressed. */
export const DayCells = memo(function DayCells({ row, columns, first, end, width, onOpen }: Props): ReactElement {
  const locale = useLocale();
  const styles = useCellStyles();
  const drawn = columns.slice(first, end).filter(({ isFuture }) => !isFuture);
  return (
    <View
      style={[
        styles.row,
        {
          width: width * columns.length,
          paddingLeft: width * first,
          paddingRight: width * Math.max(columns.length - first - drawn.length, 0),
        },
      ]}
    >
      {drawn.map(({ date, label }, index) => {
        const face = faceOf(row.marks[first + index] ?? '', locale, width);
        return (
          <BareText
            key={date}
            role="button"
            {...noTabStop}
            aria-label={`${row.name}, ${label}: ${face.description}`}
            allowFontScaling={false}
            onPress={() => onOpen(row.id, date)}
            style={[styles[face.style], styles[face.lines]]}
          >
            {face.text}
          </BareText>
        );
      })}
    </View>
  );
});
