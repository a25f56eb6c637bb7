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
  lines: 'oneLine' | 'twoLines' | 'threeLines';
  description: string;
}

// A month has a handful of different marks and hundreds of cells in view, so each is worded once.
const faces = new Map<string, Face>();

const gap = { across: 1, down: 3 };
const overtimeLetterWidth = 6.6;

/** In a narrow cell, the overtime's rate gets a line of its own. */
export function faceOf(code: string, locale: Locale, cellWidth: number): Face {
  const letters = Math.floor((cellWidth - gap.across * 2) / overtimeLetterWidth);
  const key = `${letters}${locale.language}${code}`;
  const known = faces.get(key);
  if (known) return known;
  const mark = readMark(code);
  const overtime = mark ? shortOvertime(locale, mark) : '';
  const fits = overtime.length <= letters;
  const below = overtime && `\n${fits ? overtime : overtime.replace('×', '\n×')}`;
  const face: Face = {
    style: mark?.day_type ?? 'blank',
    text: mark ? daySymbols[mark.day_type] + below : '',
    lines: !overtime ? 'oneLine' : fits ? 'twoLines' : 'threeLines',
    description: mark ? describeMark(locale, mark) : locale.t('timesheet.notEntered'),
  };
  faces.set(key, face);
  return face;
}

export const useCellStyles = themedStyles((theme) => {
  const inside = rowHeight - 1 - gap.down * 2;
  const cell: TextStyle = {
    flex: 1,
    minWidth: 0,
    textAlign: 'center',
    fontFamily: fonts.semibold,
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
    oneLine: { fontSize: typeScale.label.fontSize, lineHeight: inside },
    twoLines: { fontSize: 10, letterSpacing: -0.6, lineHeight: inside / 2 },
    threeLines: { fontSize: 9, letterSpacing: -0.9, lineHeight: inside / 3 },
  };
});
