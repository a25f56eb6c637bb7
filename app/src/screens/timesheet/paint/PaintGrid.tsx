import type { Brush, PaintedPerson } from '@timesheet/domain/timesheet/painting';
import { fallsOn } from '@timesheet/domain/timesheet/working-days';
import { useRef, useState, type ReactElement } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { hasMouse } from '@/components/keyboard';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, size, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { themedStyles, useIsWide } from '@/hooks/useTheme';
import { useWorkingDays } from '@/hooks/useWorkingDays';
import { gridWidthIn, rowHeight } from '../month/grid-layout';
import { useShortNames } from '../month/GridName';
import { PaintRow } from './PaintRow';
import type { Painting } from './usePainting';
import { useStrokes } from './useStrokes';
import { useWeeks, wideNameWidth } from './useWeeks';

interface Props {
  painting: Painting;
  brush: Brush;
}

export function PaintGrid({ painting, brush }: Props): ReactElement {
  const weeks = useWeeks(painting.month);
  const { dates, pager } = weeks;
  const workingDays = useWorkingDays();
  const { t, day, weekday } = useLocale();
  const styles = useStyles();
  const isWide = useIsWide();
  const { people, paint, openDates } = painting;
  const list = useRef<FlatList<PaintedPerson>>(null);
  const [width, setWidth] = useState(gridWidthIn(useWindowDimensions().width, isWide));
  const nameWidth = isWide ? wideNameWidth : 104;
  const names = useShortNames(people, nameWidth - space.s);
  const hiddenLeavers = painting.everyone.length - people.length;
  const showsCursor = isWide || hasMouse();
  const cellWidth = (width - nameWidth) / dates.length;
  const { cursor, actions, fillColumn, gridProps } = useStrokes({
    ...{ painting, weeks, brush, cellWidth },
    onRowReached: (row) => list.current?.scrollToIndex({ index: row, viewPosition: 0.5, animated: false }),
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
        <View style={{ width: nameWidth }}>
          {pager && (
            <Row gap="none">
              {(['earlier', 'later'] as const).map((way) => (
                <IconButton
                  key={way}
                  look="plain"
                  icon={way === 'earlier' ? 'chevron-back' : 'chevron-forward'}
                  label={t(`timesheet.paint.${way}`)}
                  disabled={!pager[way]}
                  onPress={() => pager[way]?.()}
                />
              ))}
            </Row>
          )}
        </View>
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
              color={fallsOn(workingDays, date) ? 'blue' : 'red'}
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
        ListFooterComponent={
          hiddenLeavers > 0 ? (
            <Button
              look="plain"
              label={t('timesheet.paint.showLeavers', { count: hiddenLeavers })}
              onPress={painting.showLeavers}
            />
          ) : null
        }
        renderItem={({ item: person, index: row }) => (
          <PaintRow
            {...{ person, row, dates, openDates, nameWidth, cellWidth, actions }}
            painted={paint[person.id]}
            shownName={names.get(person.name)}
            cursorDate={showsCursor && cursor.row === row ? cursor.date : undefined}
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
