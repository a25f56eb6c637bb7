import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Row } from './layout/Stack';
import { Text } from './Text';

const kinds = {
  info: { tone: 'blue', icon: 'information-circle' },
  success: { tone: 'green', icon: 'checkmark-circle' },
  warning: { tone: 'orange', icon: 'warning' },
  error: { tone: 'red', icon: 'alert-circle' },
} as const;

interface Props {
  kind?: keyof typeof kinds;
  message: string;
  /** Buttons that answer the message. */
  children?: ReactNode;
}

export function Notice({ kind = 'info', message, children }: Props): ReactElement {
  const { tone, icon } = kinds[kind];
  const backgroundColor = useTheme()[tone].tint;
  return (
    <Row wrap role={kind === 'error' ? 'alert' : 'status'} style={[styles.notice, { backgroundColor }]}>
      <Row style={styles.message}>
        <Icon name={icon} size={18} color={tone} />
        <Text color={tone} style={styles.text}>
          {message}
        </Text>
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: radius.m,
    paddingHorizontal: space.m - space.xs,
    paddingVertical: space.xs,
    justifyContent: 'flex-end',
    rowGap: 0,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 190, paddingVertical: space.s },
  text: { flex: 1 },
});
