import type { Home } from '@timesheet/domain/home/contract';
import { timesheetRoutes } from '@timesheet/domain/timesheet/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Gradient } from '@/components/Gradient';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useCan, useToday } from '@/hooks/useMe';
import { useTheme } from '@/hooks/useTheme';
import { useNavigate } from '@/navigation/useNavigate';

/** `progress` is left out when it is not known for today. */
export function TodayButton({ progress }: { progress?: Home['crew_today'] }): ReactElement {
  const { t } = useLocale();
  const theme = useTheme();
  const { open } = useNavigate();
  const today = useToday();
  const canMark = useCan(timesheetRoutes.save.access);
  const isDone = !!progress?.people && progress.entered === progress.people;
  return (
    <Touchable onPress={() => open('Crew', { date: today })}>
      <Gradient colors={[theme.blue.solid, theme.indigo.solid]} style={styles.button}>
        <Column grow gap="none">
          <Text variant="heading" color="onSolid">
            {t(canMark ? 'home.enterToday' : 'home.seeToday')}
          </Text>
          {progress && (
            <Text variant="caption" color="onSolid">
              {isDone ? t('home.allEntered') : t('home.entered', progress)}
            </Text>
          )}
        </Column>
        <Icon name={isDone ? 'checkmark-circle' : 'arrow-forward-circle'} size={32} color="onSolid" />
      </Gradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: 72,
    padding: space.m,
    borderRadius: radius.l,
  },
});
