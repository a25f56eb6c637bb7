import { daySymbols, type DayType } from '@timesheet/domain/timesheet/rules';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { dayTones, radius } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import { View } from './elements';
import { Text } from './Text';

/** A day type as a mark on its colour, for the start of a row. */
export function DayMark({ dayType }: { dayType: DayType }): ReactElement {
  const tone = dayTones[dayType];
  const backgroundColor = useTheme()[tone].tint;
  return (
    <View role="img" aria-label={useLocale().t(`marks.${dayType}`)} style={[styles.mark, { backgroundColor }]}>
      <Text variant="strong" color={tone}>
        {daySymbols[dayType]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { width: 36, height: 36, borderRadius: radius.m, alignItems: 'center', justifyContent: 'center' },
});
