import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { View, type ViewProps } from './elements';
import { Row } from './layout/Stack';
import { Text } from './Text';

export interface Amount {
  label: string;
  value: string;
}

/** A few labelled amounts, up to three side by side. They wrap rather than being cut. */
export function Amounts({ amounts, ...view }: { amounts: readonly Amount[] } & ViewProps): ReactElement {
  return (
    <Row wrap {...view}>
      {amounts.map(({ label, value }) => (
        <View key={label} style={styles.amount}>
          <Text variant="small" color="muted">
            {label}
          </Text>
          <Text variant="label">{value}</Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ amount: { flexGrow: 1, minWidth: '30%' } });
