import type { Day, Month } from '@timesheet/domain/calendar/dates';
import type { MonthRow } from '@timesheet/domain/timesheet/month-sheet';
import { memo, useMemo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutChangeEvent, type LayoutRectangle } from 'react-native';
import { Text } from '@/components/Text';
import { radius, space } from '@/constants/theme';
import { useAfterFirstDraw } from '@/hooks/useAfterFirstDraw';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
import { themedStyles, useIsWide } from '@/hooks/useTheme';
import { joinFacts } from '@/utils/join-facts';
import { DayCells } from './DayCells';
import { columnsOf, gridWidthIn, rowHeight, widthsOf } from './grid-layout';
import { DayHeadings, NameCell, TotalsCell } from './GridEdges';
import { useShortNames } from './GridName';
import { useCellKeys } from './useCellKeys';

interface Props {
  month: Month;
  rows: readonly MonthRow[];
  onOpen(staffId: string, date: Day): void;
}

type Frame = Pick<LayoutRectangle, 'width' | 'height'>;

/** The least that the header, the filters and the totals take. */
const roomAround = 200;

/** People by days. Only the days scroll sideways, and only the rows in view are drawn. */
export const MonthGrid = memo(function MonthGrid(props: Props): ReactElement {
  const window = useWindowDimensions();
  const width = gridWidthIn(window.width, useIsWide());
  const [measured, setMeasured] = useState<Frame>();
  const frame = measured ?? { width, height: window.height - roomAround };
  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0 && (layout.width !== frame.width || layout.height > frame.height)) setMeasured(layout);
  }
  return (
    <View testID="month-grid" style={useStyles().card} onLayout={measure}>
      <MeasuredGrid {...props} frame={frame} />
    </View>
  );
});

function MeasuredGrid({ month, rows, onOpen, frame }: Props & { frame: Frame }): ReactElement {
  const locale = useLocale();
  const styles = useStyles();
  const today = useToday();
  const isWide = useIsWide();
  const headings = useRef<ScrollView>(null);
  const cells = useRef<ScrollView>(null);
  const columns = useMemo(() => columnsOf(month, today, locale), [month, today, locale]);
  const widths = widthsOf(frame.width, columns.length, isWide);
  const names = useShortNames(rows, widths.name - space.m);

  // Rows beyond the edges are drawn only once scrolling begins, so that the first picture comes sooner.
  const [topRow, setTopRow] = useState<number>();
  const spare = topRow === undefined ? 0 : 8;
  const first = Math.max((topRow ?? 0) - spare, 0);
  const drawn = rows.slice(first, (topRow ?? 0) + Math.ceil(frame.height / rowHeight) + spare);

  // It opens with today at the right edge, and the days out of sight follow the first picture.
  const room = frame.width - widths.name - widths.totals;
  const todayAt = columns.findIndex(({ date }) => date === today);
  const x = Math.max((todayAt + 1) * widths.cell - room, 0);
  const days = useAfterFirstDraw()
    ? { first: 0, end: columns.length }
    : { first: Math.floor(x / widths.cell), end: Math.ceil((x + room) / widths.cell) };
  const showToday = (): void => cells.current?.scrollTo({ x, animated: false });
  const keys = useCellKeys({ row: (topRow ?? 0) - first, column: Math.max(todayAt, 0) });

  return (
    <>
      <View style={styles.headings}>
        <View style={[styles.corner, { width: widths.name }]}>
          <Text variant="label" color="muted">
            {locale.t('staff.name')}
          </Text>
          {!isWide && !!rows[0]?.earned && (
            <Text variant="small" color="muted">
              {joinFacts(locale.t('timesheet.month.days'), locale.t('timesheet.month.earned'))}
            </Text>
          )}
        </View>
        <ScrollView horizontal ref={headings} scrollEnabled={false} showsHorizontalScrollIndicator={false}>
          <DayHeadings columns={columns} today={today} width={widths.cell} />
        </ScrollView>
        {isWide && (
          <View style={[styles.corner, { width: widths.totals, paddingLeft: 0 }]}>
            <Text variant="label" color="muted" align="right">
              {locale.t('common.total')}
            </Text>
            <Text variant="small" color="muted" align="right" numberOfLines={1}>
              {joinFacts(locale.t('timesheet.month.days'), locale.t('marks.overtime'))}
            </Text>
          </View>
        )}
      </View>
      <ScrollView
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setTopRow(Math.floor(nativeEvent.contentOffset.y / rowHeight))}
      >
        <View
          style={[styles.body, { width: frame.width, height: rows.length * rowHeight, paddingTop: first * rowHeight }]}
        >
          <View style={{ width: widths.name }}>
            {drawn.map((row) => (
              <NameCell key={row.id} row={row} shown={names.get(row.name)} withTotals={!isWide} />
            ))}
          </View>
          <ScrollView
            horizontal
            ref={cells}
            bounces={false}
            scrollEventThrottle={16}
            onLayout={topRow === undefined ? showToday : undefined}
            onScroll={({ nativeEvent }) =>
              headings.current?.scrollTo({ x: nativeEvent.contentOffset.x, animated: false })
            }
          >
            <View {...keys}>
              {drawn.map((row) => (
                <DayCells key={row.id} row={row} columns={columns} {...days} width={widths.cell} onOpen={onOpen} />
              ))}
            </View>
          </ScrollView>
          {isWide && (
            <View style={{ width: widths.totals }}>
              {drawn.map((row) => (
                <TotalsCell key={row.id} row={row} />
              ))}
            </View>
          )}
        </View>
      </ScrollView>
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  card: { flex: 1, backgroundColor: theme.card, borderRadius: radius.l, overflow: 'hidden' },
  headings: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderBottomColor: theme.line },
  corner: { flexShrink: 0, paddingHorizontal: space.m - space.xs },
  body: { flexDirection: 'row' },
}));
