import { addDays, addMonths, monthOf, type Day, type Month } from '@timesheet/domain/calendar/dates';
import type { Entry } from '@timesheet/domain/timesheet/contract';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { Card } from '@/components/Card';
import { Row } from '@/components/layout/Stack';
import { PeriodStepper } from '@/components/PeriodStepper';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
import { CalendarContext, CalendarDay } from './CalendarDay';

interface Props {
  month: Month;
  onMonthChange(month: Month): void;
  entries: readonly Entry[] | undefined;
  /** Days without an entry can be opened too. */
  canAdd: boolean;
  onOpen(date: Day): void;
}

const aMonday = '2024-01-01';
const week = Array.from({ length: 7 }, (_, index) => addDays(aMonday, index));
const calendarTheme = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** The library lays out the weeks. Every word in it is ours, so it follows the app's language. */
export function MonthCalendar({ month, onMonthChange, entries, canAdd, onOpen }: Props): ReactElement {
  const locale = useLocale();
  const today = useToday();
  const byDate = entries && new Map(entries.map((entry) => [entry.date, entry]));
  return (
    <Card style={styles.card}>
      <PeriodStepper
        previousLabel={locale.t('common.previousMonth')}
        nextLabel={locale.t('common.nextMonth')}
        isLast={month >= monthOf(today)}
        onStep={(by) => onMonthChange(addMonths(month, by))}
      >
        <Text variant="heading" align="center" role="heading" aria-level={2} aria-live="polite">
          {locale.month(month)}
        </Text>
      </PeriodStepper>
      <CalendarContext value={{ today, entries: byDate, canAdd, onOpen }}>
        <Weeks key={month} month={month} />
      </CalendarContext>
    </Card>
  );
}

const Weeks = memo(function Weeks({ month }: { month: Month }): ReactElement {
  return (
    <Calendar
      current={`${month}-01`}
      firstDay={1}
      hideExtraDays
      customHeader={WeekdayNames}
      dayComponent={CalendarDay}
      theme={calendarTheme}
      style={styles.calendar}
    />
  );
});

function WeekdayNames(): ReactElement {
  const { day } = useLocale();
  return (
    <Row gap="none" aria-hidden style={styles.weekdays}>
      {week.map((date) => (
        <Text
          key={date}
          variant="small"
          color="muted"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.weekday}
        >
          {day(date, 'weekday')}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.s, paddingTop: space.xs, gap: 0 },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { paddingBottom: space.xs },
  weekday: { flex: 1 },
});
