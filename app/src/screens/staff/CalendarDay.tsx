import type { Day } from '@timesheet/domain/calendar/dates';
import type { Entry } from '@timesheet/domain/timesheet/contract';
import { daySymbols } from '@timesheet/domain/timesheet/rules';
import { createContext, useContext, type ReactElement } from 'react';
import { View } from '@/components/elements';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { dayTones, radius, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { describeMark, shortOvertime } from '@/utils/describe-mark';

interface CalendarState {
  /** The company's. The library's own idea of today follows the device. */
  today: Day;
  /** Missing until the month has loaded. */
  entries?: ReadonlyMap<Day, Entry>;
  canAdd: boolean;
  onOpen(date: Day): void;
}

/** The library memoises its cells and hands them only a date, so the rest reaches them this way. */
export const CalendarContext = createContext<CalendarState>({ today: '', canAdd: false, onOpen: () => undefined });

export function CalendarDay(props: { date?: { dateString: Day; day: number } }): ReactElement | null {
  const locale = useLocale();
  const theme = useTheme();
  const styles = useStyles();
  const { today, entries, canAdd, onOpen } = useContext(CalendarContext);
  if (!props.date) return null;

  const date = props.date.dateString;
  const entry = entries?.get(date);
  const tone = entry && dayTones[entry.day_type];
  const hasCome = date <= today;
  const label = [
    date === today && locale.t('common.today'),
    locale.day(date, 'withWeekday'),
    entry ? describeMark(locale, entry) : entries && hasCome && locale.t('timesheet.notEntered'),
  ]
    .filter(Boolean)
    .join(', ');

  const tile = (
    <View style={[styles.tile, tone && { backgroundColor: theme[tone].tint }, date === today && styles.today]}>
      <Text variant="small" color={tone ?? (hasCome ? 'text' : 'muted')} maxFontSizeMultiplier={1.2}>
        {props.date.day}
      </Text>
      {entry && (
        <View style={styles.mark}>
          <Text variant="strong" color={tone} maxFontSizeMultiplier={1.2}>
            {daySymbols[entry.day_type]}
          </Text>
          {entry.overtime_hours > 0 && (
            <Text variant="small" color={tone} maxFontSizeMultiplier={1} style={styles.overtime}>
              {shortOvertime(locale, entry)}
            </Text>
          )}
        </View>
      )}
    </View>
  );
  return entry || (hasCome && canAdd) ? (
    <Touchable aria-label={label} onPress={() => onOpen(date)} style={styles.cell}>
      {tile}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.cell}>
      {tile}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  cell: { alignSelf: 'stretch', padding: space.xs / 2, borderRadius: radius.m },
  tile: {
    minHeight: space.xxl - 2,
    alignItems: 'center',
    paddingTop: space.xs / 2,
    borderRadius: radius.m - 2,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  today: { borderColor: theme.blue.fill },
  mark: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  overtime: { fontSize: 11, letterSpacing: -0.75 },
}));
