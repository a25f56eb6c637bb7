import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NumberInput, type NumberInputProps } from '@/components/form/NumberInput';
import { Row } from '@/components/layout/Stack';
import { space } from '@/constants/theme';
import { CheckRow } from './CheckRow';
import { View } from './elements';
import { Text } from './Text';

interface Props {
  name: string;
  caption: string;
  /** These stand under the whole row, since the field leaves the caption little room on a phone. */
  note?: string | false;
  warning?: string;
  isTicked: boolean;
  onTick(isTicked: boolean): void;
  /** Left out, the row has no field. */
  amount: Pick<NumberInputProps, 'label' | 'value' | 'onChange' | 'error'> | false;
}

/** A person who can be ticked, with a figure that can be typed over. */
export function AmountRow({ name, caption, note, warning, isTicked, onTick, amount }: Props): ReactElement {
  return (
    <>
      <Row style={styles.row}>
        <CheckRow grow label={name} caption={caption} checked={isTicked} onChange={onTick} />
        {amount && (
          <View style={styles.amount}>
            <NumberInput compact {...amount} />
          </View>
        )}
      </Row>
      {!!note && (
        <Text variant="caption" color="muted" align="right" style={styles.under}>
          {note}
        </Text>
      )}
      {!!warning && (
        <Text variant="caption" color="orange" style={styles.under}>
          {warning}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', minHeight: 64, paddingHorizontal: space.m, paddingVertical: space.s },
  under: { paddingHorizontal: space.m, paddingBottom: space.s },
  amount: { width: '42%', minWidth: 124, maxWidth: 180 },
});
