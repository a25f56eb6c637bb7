import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '@/constants/theme';
import { Button } from './Button';
import { IconTile, type IconName } from './Icon';
import { Column } from './layout/Stack';
import { Text } from './Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  message: string;
  /** The next step, for those who may take it. */
  action?: { label: string; onPress(): void } | false;
}

export function EmptyState({ icon, tone, message, action }: Props): ReactElement {
  return (
    <Column gap="m" style={styles.state}>
      <IconTile name={icon} tone={tone} size={56} />
      <Text color="muted" align="center">
        {message}
      </Text>
      {action && <Button look="tinted" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingVertical: space.xl, paddingHorizontal: space.l },
});
