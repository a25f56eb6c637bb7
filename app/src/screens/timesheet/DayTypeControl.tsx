import { daySymbols, dayTypes, type DayType } from '@timesheet/domain/timesheet/rules';
import { memo, type ReactElement } from 'react';
import { View } from '@/components/elements';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { dayTones, inkOn, radius, size } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { haptics } from '@/services/haptics';

interface Props {
  value: DayType | undefined;
  /** While it stays the same function, a change draws only the two choices that it concerns. */
  onChange(dayType: DayType): void;
  /** In words, where there is room for them. */
  spelledOut?: boolean;
}

export function DayTypeControl({ value, ...props }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label={useLocale().t('timesheet.dayType')} style={useStyles().track}>
      {dayTypes.map((dayType) => (
        <Choice
          key={dayType}
          {...props}
          dayType={dayType}
          isChosen={dayType === value}
          isTabStop={dayType === (value ?? 'full')}
        />
      ))}
    </View>
  );
}

type ChoiceProps = Omit<Props, 'value'> & { dayType: DayType; isChosen: boolean; isTabStop: boolean };

const Choice = memo(function Choice({ dayType, isChosen, isTabStop, spelledOut, onChange }: ChoiceProps): ReactElement {
  const { t } = useLocale();
  const backgroundColor = useTheme()[dayTones[dayType]].solid;
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      isTabStop={isTabStop}
      aria-label={t(`marks.${dayType}`)}
      onPress={() => {
        haptics.selected();
        onChange(dayType);
      }}
      style={[useStyles().choice, isChosen && { backgroundColor }]}
    >
      <Text variant="strong" color={isChosen ? inkOn(dayTones[dayType]) : 'muted'}>
        {spelledOut ? t(`timesheet.dayTypes.${dayType}`) : daySymbols[dayType]}
      </Text>
    </Touchable>
  );
});

const useStyles = themedStyles((theme) => ({
  track: { flexDirection: 'row', backgroundColor: theme.track, borderRadius: radius.m },
  choice: {
    flexGrow: 1,
    minWidth: size.touch,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.m,
  },
}));
