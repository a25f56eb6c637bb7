import type { AssignmentStatus } from '@timesheet/domain/given/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '@/components/elements';
import { Text } from '@/components/Text';
import { radius, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import { statusTones } from './statuses';

export function StatusBadge({ status }: { status: AssignmentStatus }): ReactElement {
  const tone = statusTones[status];
  return (
    <View style={[styles.badge, { backgroundColor: useTheme()[tone].tint }]}>
      <Text variant="label" color={tone}>
        {useLocale().t(`given.status.${status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start', borderRadius: radius.pill, paddingHorizontal: space.s, paddingVertical: 2 },
});
