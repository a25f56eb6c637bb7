import type { Money } from '@timesheet/domain/money/decimal';
import { readTypedNumber, writeTypedNumber, type NumberKind } from '@timesheet/domain/money/typed-number';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useLocale } from '@/hooks/useLocale';
import { Chip } from '../Chip';
import { selectOnFocus } from '../keyboard';
import { Row } from '../layout/Stack';
import { FieldFrame } from './FieldFrame';
import { Input, type InputProps } from './Input';

// Text that is not a number yet travels in the value behind this mark, so it is never lost and never saved.
const unreadable = '?';

/** The decimal that a number field's value holds, unless the field is empty or cannot be read. */
export const decimalIn = (value: string | undefined): Money | undefined =>
  value && !value.startsWith(unreadable) ? value : undefined;

export interface NumberInputProps extends Pick<InputProps, 'ref' | 'autoFocus' | 'onSubmitEditing'> {
  /** A decimal string, or `''`. Read it with `decimalIn`. */
  value: string;
  onChange(value: string): void;
  kind?: NumberKind;
  /** Offers a minus key on phones. */
  signed?: boolean;
  label: string;
  /** For a row of a list: the label is only the accessible name, and the figure stands on the right. */
  compact?: boolean;
  hint?: string;
  error?: string;
  warning?: string;
}

/** Takes a number however it is typed, shows back what it understood, and asks when there are two readings. */
export function NumberInput(props: NumberInputProps): ReactElement {
  const { value, onChange, kind = 'money', signed, label, compact, hint, error, warning, ...inputProps } = props;
  const locale = useLocale();
  const { language } = locale;
  const [typed, setTyped] = useState<{ text: string; value: string }>();

  const decimal = decimalIn(value);
  const isTyping = typed?.value === value;
  const settledText = decimal ? writeTypedNumber(decimal, kind, language) : value.slice(unreadable.length);
  const text = isTyping ? typed.text : settledText;
  const show = kind === 'money' ? locale.money : locale.quantity;

  const reading = decimal || value === '' ? undefined : readTypedNumber(text, kind, language);
  const problem = reading && 'problem' in reading && (!isTyping || error) ? reading : undefined;
  const understood = decimal && text !== settledText ? `= ${show(decimal)}` : undefined;

  function type(next: string): void {
    const read = readTypedNumber(next, kind, language);
    const nextValue = 'value' in read ? read.value : read.problem === 'required' ? '' : unreadable + next;
    setTyped({ text: next, value: nextValue });
    onChange(nextValue);
  }

  const readings = problem?.problem === 'ambiguous_number' && (
    <Row wrap>
      {problem.readings.map((meant) => (
        <Chip key={meant} label={show(meant)} onPress={() => onChange(meant)} />
      ))}
    </Row>
  );

  return (
    <FieldFrame
      answers={readings}
      label={compact ? undefined : label}
      aside={understood}
      hint={hint}
      warning={warning}
      error={problem ? locale.problem({ code: problem.problem }) : error}
    >
      <Input
        {...inputProps}
        aria-label={label}
        // The decimal pad on an iPhone has no minus key.
        keyboardType={signed && Platform.OS !== 'android' ? 'numbers-and-punctuation' : 'numeric'}
        inputMode={signed ? undefined : 'decimal'}
        {...selectOnFocus}
        value={text}
        onChangeText={type}
        onBlur={() => setTyped(undefined)}
        error={Boolean(problem ?? error)}
        style={compact && styles.compact}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ compact: { textAlign: 'right' } });
