import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FieldFrame } from './FieldFrame';
import { Input, type InputProps } from './Input';
import { useField, type FieldProps } from './useField';

const kinds = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  lines: { multiline: true },
  phone: { inputMode: 'tel' },
  code: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false, autoComplete: 'email' },
  password: { secureTextEntry: true, autoCapitalize: 'none', autoComplete: 'current-password' },
  newPassword: { secureTextEntry: true, autoCapitalize: 'none', autoComplete: 'new-password' },
} satisfies Record<string, InputProps>;

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  kind?: keyof typeof kinds;
  autoFocus?: boolean;
}

export function TextField<Values extends FieldValues>({
  kind = 'text',
  autoFocus,
  ...props
}: Props<Values>): ReactElement {
  const { value, onChange, inputRef, frame } = useField<Values, string>(props, (text) => text);
  return (
    <FieldFrame {...frame}>
      <Input
        {...kinds[kind]}
        ref={inputRef}
        aria-label={props.label}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={kind === 'lines' ? undefined : props.form.submit}
        autoFocus={autoFocus}
        error={frame.error !== undefined}
      />
    </FieldFrame>
  );
}
