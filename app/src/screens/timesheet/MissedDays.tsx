import type { Day } from '@timesheet/domain/calendar/dates';
import { timesheetRoutes } from '@timesheet/domain/timesheet/contract';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useApi } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useNavigate } from '@/navigation/useNavigate';
import { call } from '@/services/api';

/** Names the recent working days on which nobody was entered, each of which opens its crew form. */
export function MissedDays({ to }: { to?: Day }): ReactElement | null {
  const { t, day } = useLocale();
  const { open, canOpen } = useNavigate();
  const dates = useApi(canOpen('Crew') && call(timesheetRoutes.missedDays, { query: { to } })).data?.dates;
  if (!dates?.length) return null;
  return (
    <Notice kind="warning" message={t('timesheet.missed', { count: dates.length })}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.dates}>
        {[...dates].reverse().map((date) => (
          <Button
            key={date}
            look="plain"
            tone="orange"
            label={day(date, 'withWeekday')}
            onPress={() => open('Crew', { date })}
          />
        ))}
      </ScrollView>
    </Notice>
  );
}

const styles = StyleSheet.create({ dates: { flexGrow: 0 } });
