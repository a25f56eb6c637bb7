import { addDays, type Day } from '@timesheet/domain/calendar/dates';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { DatePicker } from '@/components/form/DatePicker';
import { PeriodStepper } from '@/components/PeriodStepper';
import { Text } from '@/components/Text';
import { size } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
import { showToast } from '@/services/overlays';
import { joinFacts } from '@/utils/join-facts';

export function DateBar({ date, onDate }: { date: Day; onDate(date: Day): void }): ReactElement {
  const { t, day, problem } = useLocale();
  const today = useToday();
  const title = today.startsWith(date.slice(0, 4))
    ? joinFacts(date === today && t('common.today'), day(date, 'withWeekday'))
    : joinFacts(day(date), day(date, 'weekday'));
  const pick = (picked: Day): void =>
    picked > today ? showToast({ message: problem({ code: 'future_date' }) }) : onDate(picked);
  return (
    <Card style={styles.card}>
      <PeriodStepper
        previousLabel={t('timesheet.crew.previousDay')}
        nextLabel={t('timesheet.crew.nextDay')}
        isLast={date >= today}
        onStep={(by) => onDate(addDays(date, by))}
      >
        <DatePicker label={t('common.date')} value={date} max={today} onChange={pick} style={styles.picker}>
          <Text variant="heading" align="center" color={date === today ? 'text' : 'orange'}>
            {title}
          </Text>
        </DatePicker>
      </PeriodStepper>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0 }, picker: { minHeight: size.touch, justifyContent: 'center' } });
