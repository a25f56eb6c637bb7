import type { Money } from '@timesheet/domain/money/decimal';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { View } from '@/components/elements';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useLocale';

export interface Amount {
  label: string;
  amount: Money;
  /** Paid ahead, or otherwise worth a second look. */
  warns?: boolean;
}

/** A few labelled amounts in equal columns, the last against the right edge. They wrap rather than being cut. */
export function Amounts({ amounts }: { amounts: Amount[] }): ReactElement {
  const { money } = useLocale().brief;
  return (
    <Row wrap>
      {amounts.map(({ label, amount, warns }, index) => {
        const isLast = index === amounts.length - 1;
        const align = isLast ? 'right' : undefined;
        return (
          <View key={label} style={isLast ? styles.last : styles.amount}>
            <Text variant="small" color="muted" align={align}>
              {label}
            </Text>
            <Text variant="label" color={warns ? 'orange' : 'text'} align={align}>
              {money(amount)}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ amount: { minWidth: '32%' }, last: { flexGrow: 1 } });
