import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useLocale } from '@/hooks/useLocale';
import { NumberInput, type NumberInputProps } from './NumberInput';
import { useField, type FieldProps } from './useField';

type Props<Values extends FieldValues> = FieldProps<Values> & Pick<NumberInputProps, 'kind' | 'signed' | 'autoFocus'>;

/** Money, unless `kind` is `quantity`. Its value goes into a body as it is; read it for a preview with `decimalIn`. */
export function NumberField<Values extends FieldValues>({
  kind,
  signed,
  autoFocus,
  ...props
}: Props<Values>): ReactElement {
  const locale = useLocale();
  const show = kind === 'quantity' ? locale.quantity : locale.money;
  const { value, onChange, inputRef, frame } = useField<Values, string>(props, (decimal) => decimal && show(decimal));
  return (
    <NumberInput
      {...frame}
      {...{ kind, signed, autoFocus, value, onChange }}
      ref={inputRef}
      onSubmitEditing={props.form.submit}
    />
  );
}
