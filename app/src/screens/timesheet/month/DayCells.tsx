import type { Day } from '@timesheet/domain/calendar/dates';
import { readMark, type MonthRow } from '@timesheet/domain/timesheet/month-sheet';
import { daySymbols, type DayType } from '@timesheet/domain/timesheet/rules';
import { memo, type ReactElement } from 'react';
import { Text, View, type TextStyle } from 'react-native';
import { dayTones, fonts, radius, typeScale } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { themedStyles } from '@/hooks/useTheme';
import { describeMark } from '@/utils/describe-mark';
import type { Locale } from '@/utils/locale';
import { rowHeight, type DayColumn } from './grid-layout';

interface Face {
  style: DayType | 'blank';
  text: string;
  hasOvertime: boolean;
  description: string;
}

// A month has a handful of different marks and hundreds of cells in view, so each is worded once.
const faces = new Map<string, Face>();

function faceOf(code: string, locale: Locale): Face {
  const known = faces.get(locale.language + code);
  if (known) return known;
  const mark = readMark(code);
  const overtime = mark?.overtime_hours ? `\n+${locale.quantity(mark.overtime_hours)}` : '';
  const face: Face = {
    style: mark?.day_type ?? 'blank',
    text: mark ? daySymbols[mark.day_type] + overtime : '',
    hasOvertime: overtime !== '',
    description: mark ? describeMark(locale, mark) : locale.t('timesheet.notEntered'),
  };
  faces.set(locale.language + code, face);
  return face;
}

interface Props {
  row: MonthRow;
  columns: DayColumn[];
  width: number;
  onOpen(staffId: string, date: Day): void;
}

/** One person's days. A cell is a single text node, the cheapest thing that can be pressed. */
export const DayCells = memo(function DayCells({ row, columns, width, onOpen }: Props): ReactElement {
  const locale = useLocale();
  const styles = useStyles();
  return (
    <View style={[styles.row, { width: width * columns.length }]}>
      {columns.map(({ date, label, isFuture }, index) => {
        if (isFuture) return <View key={date} style={styles.future} />;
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

const useStyles = themedStyles((theme) => {
  const gap = { across: 1, down: 3 };
  const inside = rowHeight - 1 - gap.down * 2;
  const cell: TextStyle = {
    flex: 1,
    textAlign: 'center',
    fontFamily: fonts.semibold,
    fontSize: typeScale.label.fontSize,
    lineHeight: inside,
    marginHorizontal: gap.across,
    marginVertical: gap.down,
    borderRadius: radius.s,
  };
  const marked = (dayType: DayType): TextStyle => ({
    ...cell,
    color: theme[dayTones[dayType]].text,
    backgroundColor: theme[dayTones[dayType]].tint,
  });
  return {
    row: { flexDirection: 'row', height: rowHeight, borderBottomWidth: 1, borderBottomColor: theme.line },
    future: { flex: 1, marginHorizontal: gap.across },
    blank: cell,
    full: marked('full'),
    half: marked('half'),
    double: marked('double'),
    absent: marked('absent'),
    twoLines: { fontSize: 11, lineHeight: inside / 2 },
  };
});
