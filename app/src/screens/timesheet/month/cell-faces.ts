import { readMark } from '@timesheet/domain/timesheet/month-sheet';
import { daySymbols, type DayType } from '@timesheet/domain/timesheet/rules';
import type { TextStyle } from 'react-native';
import { dayTones, fonts, radius, typeScale } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { describeMark, shortOvertime } from '@/utils/describe-mark';
import type { Locale } from '@/utils/locale';
import { rowHeight } from './grid-layout';

interface Face {
  style: DayType | 'blank';
  text: string;
  hasOvertime: boolean;
  description: string;
}

// A month has a handful of different marks and hundreds of cells in view, so each is worded once.
const faces = new Map<string, Face>();

export function faceOf(code: string, locale: Locale): Face {
  const known = faces.get(locale.language + code);
  if (known) return known;
  const mark = readMark(code);
  const overtime = mark?.overtime_hours ? `\n${shortOvertime(locale, mark)}` : '';
  const face: Face = {
    style: mark?.day_type ?? 'blank',
    text: mark ? daySymbols[mark.day_type] + overtime : '',
    hasOvertime: overtime !== '',
    description: mark ? describeMark(locale, mark) : locale.t('timesheet.notEntered'),
  };
  faces.set(locale.language + code, face);
  return face;
}

export const useCellStyles = themedStyles((theme) => {
  const gap = { across: 1, down: 3 };
  const inside = rowHeight - 1 - gap.down * 2;
  const cell: TextStyle = {
    flex: 1,
    minWidth: 0,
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
    blank: cell,
    full: marked('full'),
    half: marked('half'),
    double: marked('double'),
    absent: marked('absent'),
    twoLines: { fontSize: 10, letterSpacing: -0.4, lineHeight: inside / 2 },
  };
});
