import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { Icon, type IconName } from '../Icon';
import { Row } from '../layout/Stack';
import { Text } from '../Text';
import { InPairContext } from './FieldPair';

interface Props {
  ref?: Ref<View>;
  label?: string;
  /** Stands on the label's line, so that it takes no room from the control and moves nothing. */
  aside?: string;
  hint?: string;
  error?: string;
  warning?: string;
  /** Answers to the error, under it. */
  answers?: ReactNode;
  children: ReactNode;
}

/** A control with its label above it, and its error or hint below. */
export function FieldFrame({ ref, label, aside, hint, error, warning, answers, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View ref={ref} style={styles.frame}>
      {!!label && (
        <Row gap="xs">
          <Text variant="label" color="muted" numberOfLines={aside ? 1 : undefined} style={styles.label}>
            {label}
          </Text>
          {!!aside && <Text variant="label">{aside}</Text>}
        </Row>
      )}
      {children}
      {!!(error ?? hint) && (
        <Text variant="caption" color={error ? 'red' : 'muted'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </Text>
      )}
      {answers}
      {!!warning && (
        <Text variant="caption" color="orange">
          {warning}
        </Text>
      )}
    </View>
  );
}

interface BoxProps {
  text: string;
  icon: IconName;
  isEmpty: boolean;
  hasError: boolean;
}

/** The look of a text input, for a value that is picked rather than typed. */
export function ValueBox({ text, icon, isEmpty, hasError }: BoxProps): ReactElement {
  const styles = useStyles();
  const isInPair = useContext(InPairContext);
  return (
    <View style={[styles.box, isInPair && styles.narrow, hasError && styles.wrong]}>
      <Text
        variant={isInPair ? 'body' : 'input'}
        color={isEmpty ? 'muted' : 'text'}
        numberOfLines={isInPair ? 2 : 1}
        style={styles.text}
      >
        {text}
      </Text>
      <Icon name={icon} size={18} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  frame: { gap: space.xs },
  label: { flexShrink: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: space.xxl,
    paddingHorizontal: space.m,
    borderRadius: radius.m,
    borderWidth: 1,
    borderColor: theme.outline,
    backgroundColor: theme.card,
  },
  narrow: { gap: space.xs, paddingRight: space.s },
  wrong: { borderColor: theme.red.text, borderWidth: 2 },
  text: { flex: 1 },
}));
