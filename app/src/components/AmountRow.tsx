import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NumberInput, type NumberInputProps } from '@/components/form/NumberInput';
import { Row } from '@/components/layout/Stack';
import { space } from '@/constants/theme';
import { CheckRow } from './CheckRow';
import { View } from './elements';

interface Props {
  name: string;
  caption: string;
  isTicked: boolean;
  onTick(isTicked: boolean): void;
  /** Left out, the row has no field. */
  amount: Pick<NumberInputProps, 'label' | 'value' | 'onChange' | 'error'> | false;
}

/** A person who can be ticked, with a figure that can be typed over. */
export function AmountRow({ name, caption, isTicked, onTick, amount }: Props): ReactElement {
  return (
    <Row style={styles.row}>
      <CheckRow grow label={name} caption={caption} checked={isTicked} onChange={onTick} />
      {amount && (
        <View style={styles.amount}>
          <NumberInput compact {...amount} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', minHeight: 64, paddingHorizontal: space.m, paddingVertical: space.s },
  amount: { width: '42%', minWidth: 124, maxWidth: 180 },
});
