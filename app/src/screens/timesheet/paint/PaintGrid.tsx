import { weekdayOf, type Day } from '@timesheet/domain/calendar/dates';
import type { Brush, PaintedPerson } from '@timesheet/domain/timesheet/painting';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, size } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { themedStyles, useIsWide } from '@/hooks/useTheme';
import { gridWidthIn, rowHeight, smallestCell } from '../month/grid-layout';
import { PaintRow } from './PaintRow';
import type { Painting } from './usePainting';
import { useStrokes } from './useStrokes';

interface Props {
  painting: Painting;
  /** The days in view. */
  dates: Day[];
  brush: Brush;
  /** Stands in the corner, over the names. */
  corner: ReactNode;
}

const wideNameWidth = 160;

export const hasRoomFor = (days: number, windowWidth: number): boolean =>
  gridWidthIn(windowWidth, true) >= wideNameWidth + days * smallestCell;

export function PaintGrid({ painting, dates, brush, corner }: Props): ReactElement {
  const { t, day, weekday } = useLocale();
  const styles = useStyles();
  const isWide = useIsWide();
  const { people, paint, openDates } = painting;
  const list = useRef<FlatList<PaintedPerson>>(null);
  const [width, setWidth] = useState(gridWidthIn(useWindowDimensions().width, isWide));
  const nameWidth = isWide ? wideNameWidth : 104;
  const cellWidth = (width - nameWidth) / dates.length;
  const { cursor, actions, fillColumn, gridProps } = useStrokes({
    ...{ painting, dates, brush, cellWidth },
    onCursorMoved: ({ row }) => list.current?.scrollToIndex({ index: row, viewPosition: 0.5, animated: false }),
  });

  return (
    <View
      testID="paint-grid"
      role="group"
      aria-label={t('timesheet.month.title')}
      {...gridProps}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.card}
    >
      <Row gap="none" style={styles.headings}>
        <View style={{ width: nameWidth }}>{corner}</View>
        {dates.map((date) => (
          <Touchable
            key={date}
            aria-label={t('timesheet.paint.column', { date: day(date, 'short') })}
            disabled={!openDates.includes(date)}
            onPress={() => fillColumn(date)}
            style={styles.heading}
          >
            <Text
              variant="small"
              align="center"
              color={weekdayOf(date) === 7 ? 'red' : 'blue'}
              maxFontSizeMultiplier={1.2}
            >
              {`${weekday(date)}\n${Number(date.slice(8))}`}
            </Text>
          </Touchable>
        ))}
      </Row>
      <FlatList
        ref={list}
        data={people}
        initialNumToRender={12}
        windowSize={3}
        showsVerticalScrollIndicator={false}
        getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
        style={styles.rows}
        renderItem={({ item: person, index: row }) => (
          <PaintRow
            {...{ person, row, dates, openDates, nameWidth, cellWidth, actions }}
            painted={paint[person.id]}
            cursorColumn={isWide && cursor?.row === row ? cursor.column : undefined}
          />
        )}
      />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  card: {
    flex: 1,
    backgroundColor: theme.card,
    borderRadius: radius.l,
    overflow: 'hidden',
    userSelect: 'none',
    outlineOffset: -2,
  },
  headings: { borderBottomWidth: 1, borderBottomColor: theme.line },
  heading: { flex: 1, minHeight: size.touch, justifyContent: 'center', outlineOffset: -2 },
  // A browser must leave sideways drags to the brush.
  rows: { ...({ touchAction: 'pan-y' } as object) },
}));
