import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { size } from '@/constants/theme';
import { rowEdge } from './row-edge';

/** A few blue words at the end of a row: far cheaper to draw than a button. */
export function RowAction({
  label,
  accessibleName,
  onPress,
}: {
  label: string;
  accessibleName?: string;
  onPress(): void;
}): ReactElement {
  return (
    <Touchable aria-label={accessibleName} onPress={onPress} style={styles.action}>
      <Text variant="label" color="blue">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: size.touch,
    maxWidth: '40%',
    minHeight: size.touch,
    justifyContent: 'center',
    paddingRight: rowEdge,
    outlineOffset: -2,
  },
});
