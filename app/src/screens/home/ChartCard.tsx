import { useEffect, useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { useAfterQuiet } from '@/hooks/useAfterQuiet';
import { useLocale } from '@/hooks/useLocale';
import { useOnline } from '@/hooks/useOnline';
import { useTheme } from '@/hooks/useTheme';
import type { BarsProps } from './Bars';

interface Props extends Omit<BarsProps, 'width'> {
  title: string;
  /** Beside the title. */
  legend: ReactNode;
  /** The chart in words, for a screen reader. */
  description: string;
  /** Under the bars. */
  children: ReactNode;
}

export function ChartCard({ title, legend, description, groups, height, children }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const [chart, setChart] = useState<{ Bars: ComponentType<BarsProps> }>();
  const isOnline = useOnline();
  const isDue = useAfterQuiet(100);
  const { line } = useTheme();
  const { t } = useLocale();
  const isEmpty = groups.flat().every(({ value }) => value === 0);

  useEffect(() => {
    // Without a connection the browser cannot fetch it, and tries again when there is one.
    if (isDue) import('./Bars').then(setChart, () => undefined);
  }, [isDue, isOnline]);

  return (
    <Card>
      <Row wrap style={styles.heading}>
        <Text variant="strong" role="heading" aria-level={2}>
          {title}
        </Text>
        {legend}
      </Row>
      <View
        accessible
        role="img"
        aria-label={description}
        onLayout={({ nativeEvent }) => setWidth((known) => nativeEvent.layout.width || known)}
        style={[styles.plot, { height: height + 1, borderBottomColor: line }]}
      >
        {isEmpty && (
          <Text variant="caption" color="muted" align="center" style={styles.empty}>
            {t('statement.nothingInPeriod')}
          </Text>
        )}
        {!isEmpty && chart && width > 0 && <chart.Bars groups={groups} width={width} height={height} />}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
  empty: { marginVertical: 'auto' },
  plot: { overflow: 'hidden', pointerEvents: 'none', borderBottomWidth: 1 },
});
