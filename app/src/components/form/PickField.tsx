import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { radius } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { PickerSheet, type PickerProps } from '../overlays/PickerSheet';
import { Touchable } from '../Touchable';
import { FieldFrame, ValueBox } from './FieldFrame';
import { useField, type FieldProps } from './useField';
import { useReveal } from './useReveal';

type Value = string | null;
type Props<Values extends FieldValues> = FieldProps<Values> & Pick<PickerProps<Value>, 'options' | 'add'>;

/** One of many rows, picked from a sheet. For "none", give an option whose value is `null`. */
export function PickField<Values extends FieldValues>({ options, add, ...props }: Props<Values>): ReactElement {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const labelOf = (value: Value): string => options.find((option) => option.value === value)?.label ?? '';
  const { value, onChange, inputRef, frame } = useField<Values, Value>(props, labelOf);
  const text = labelOf(value) || t('common.choose');
  return (
    <FieldFrame ref={useReveal(inputRef)} {...frame}>
      <Touchable aria-label={`${props.label}: ${text}`} onPress={() => setIsOpen(true)} style={styles.box}>
        <ValueBox icon="chevron-down" text={text} isEmpty={!labelOf(value)} hasError={frame.error !== undefined} />
      </Touchable>
      {isOpen && (
        <PickerSheet
          title={props.label}
          {...{ options, value, add }}
          onPick={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ box: { borderRadius: radius.m, outlineOffset: 1 } });
