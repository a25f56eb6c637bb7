import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues, type Path } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { radius, size, space } from '@/constants/theme';
import type { SaveForm } from '@/hooks/useSaveForm';
import { Icon } from '../Icon';
import { Column } from '../layout/Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props<Values extends FieldValues> {
  form: SaveForm<Values>;
  label: string;
  /** The fields inside. */
  names: readonly Path<Values>[];
  /** One of them holds a value that nobody would assume. */
  isUnusual: boolean;
  children: ReactNode;
}

/** Fields that are seldom needed. It never hides an unusual value, an error or someone else's change. */
export function Fold<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { form, label, names, isUnusual, children } = props;
  const { errors } = useFormState({ control: form.control });
  const mustShow = isUnusual || names.some((name) => name in errors || name in (form.theirs ?? {}));
  const [isOpen, setIsOpen] = useState(mustShow);
  if (mustShow && !isOpen) setIsOpen(true);
  return (
    <Column gap="xs">
      <Touchable
        aria-label={label}
        aria-expanded={isOpen}
        disabled={mustShow}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.toggle}
      >
        <Text variant="strong" color="blue">
          {label}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="blue" />
      </Touchable>
      {/* Hidden rather than dropped, so that a refusal still finds its field. */}
      <Column gap="m" style={!isOpen && styles.closed}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  toggle: {
    alignSelf: 'flex-start',
    minWidth: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.touch,
    borderRadius: radius.s,
  },
  closed: { display: 'none' },
});
