import { allWeekdays, type Weekdays } from '@timesheet/domain/timesheet/working-days';
import type { ReactElement } from 'react';
import { radius, size, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { themedStyles } from '@/hooks/useTheme';
import { wordWeekday } from '@/utils/weekdays';
import { Row } from '../layout/Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  value: Weekdays;
  onChange(weekdays: number[]): void;
}

export function WeekdaysInput({ value, onChange }: Props): ReactElement {
  const locale = useLocale();
  const styles = useStyles();
  return (
    <Row gap="none" style={styles.weekdays}>
      {allWeekdays.map((weekday) => {
        const isTicked = value.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={isTicked}
            onPress={() => onChange(allWeekdays.filter((other) => value.includes(other) !== (other === weekday)))}
            style={[styles.weekday, isTicked && styles.ticked]}
          >
            <Text variant="label" color={isTicked ? 'onSolid' : 'muted'} numberOfLines={1}>
              {wordWeekday(locale, weekday)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  weekdays: { marginHorizontal: -space.s + 2 },
  weekday: {
    flex: 1,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.m,
    borderWidth: 2,
    borderColor: theme.card,
    backgroundColor: theme.track,
  },
  ticked: { backgroundColor: theme.blue.solid },
}));
