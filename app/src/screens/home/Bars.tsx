import type { ReactElement } from 'react';
import { BarChart } from 'react-native-gifted-charts';
import { View } from '@/components/elements';
import { space } from '@/constants/theme';

export interface BarsProps {
  /** Each group gets an equal share of the width. */
  groups: { value: number; color: string }[][];
  width: number;
  height: number;
}

// On the web, the library's pressable background would be a Tab stop without a name.
const inert = { inert: true };

/** The chart library's one use, in a file of its own so that the web loads it after the first page. */
export function Bars({ groups, width, height }: BarsProps): ReactElement {
  const share = width / groups.length;
  const perGroup = groups[0]?.length ?? 1;
  const barWidth = Math.min((share * 0.7) / perGroup, perGroup > 1 ? space.m : space.l);
  const innerGap = 3;
  const outerGap = share - perGroup * barWidth - (perGroup - 1) * innerGap;
  const bars = groups.flatMap((group) =>
    group.map(({ value, color }, index) => ({
      value,
      frontColor: color,
      spacing: index === perGroup - 1 ? outerGap : innerGap,
    })),
  );
  return (
    <View {...inert} style={{ marginLeft: outerGap / 2 }}>
      <BarChart
        data={bars}
        width={width}
        height={height}
        maxValue={Math.max(1, ...bars.map(({ value }) => value))}
        barWidth={barWidth}
        barBorderRadius={Math.min(space.xs, barWidth / 2)}
        initialSpacing={0}
        endSpacing={0}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        yAxisExtraHeight={0}
        xAxisThickness={0}
        xAxisLabelsHeight={0}
        hideRules
        hideYAxisText
        disableScroll
        disablePress
      />
    </View>
  );
}
