import type { ProjectCosts } from '@timesheet/domain/costs/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '@/components/elements';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export const costTones = { labour: 'blue', contractors: 'indigo', expenses: 'orange', margin: 'green' } as const;

/** How the contract divides. The lines under it carry the same figures in words. */
export function CostBar({ costs }: { costs: ProjectCosts }): ReactElement {
  const theme = useTheme();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: theme.track }]}>
      {Object.entries(costTones).map(([part, tone]) => (
        <View
          key={part}
          style={{
            flexGrow: Math.max(0, Number(costs[part as keyof typeof costTones])),
            backgroundColor: theme[tone].fill,
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', height: space.m, borderRadius: radius.pill, overflow: 'hidden' },
});
