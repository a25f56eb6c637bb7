import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useLocale } from '@/hooks/useLocale';
import { IconButton } from '../Button';
import { FieldFrame } from './FieldFrame';
import { Input, type InputProps } from './Input';
import { useField, type FieldProps } from './useField';

const kinds = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  lines: { multiline: true, style: { minHeight: 112 } },
  /** One line that wraps and grows. Enter still saves. */
  long: { multiline: true, blurOnSubmit: true },
  phone: { inputMode: 'tel' },
  code: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false, autoComplete: 'email' },
  address: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' },
  password: { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false, autoComplete: 'current-password' },
  newPassword: { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false, autoComplete: 'new-password' },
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
  const { t } = useLocale();
  const isSecret = 'secureTextEntry' in kinds[kind];
  const [isShown, setIsShown] = useState(false);
  return (
    <FieldFrame {...frame}>
      <Input
        {...kinds[kind]}
        secureTextEntry={isSecret && !isShown}
        ref={inputRef}
        aria-label={props.label}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={kind === 'lines' ? undefined : props.form.submit}
        autoFocus={autoFocus}
        error={frame.error !== undefined}
        affix={
          isSecret && (
            <IconButton
              look="plain"
              tone="grey"
              icon={isShown ? 'eye-off-outline' : 'eye-outline'}
              label={t(isShown ? 'auth.hidePassword' : 'auth.showPassword')}
              onPress={() => setIsShown(!isShown)}
            />
          )
        }
      />
    </FieldFrame>
  );
}
