import { useImperativeHandle, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { View } from '@/components/elements';
import { useAutoFocus } from '@/components/keyboard';
import { fonts, mostFontScale, radius, size, space, typeScale } from '@/constants/theme';
import { themedStyles, useTheme } from '@/hooks/useTheme';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  error?: boolean;
  /** Stands at the right, inside the box. */
  affix?: ReactNode;
}

/** The platform's input in an outlined box. A list of people holds one a row, so it is kept light. */
export function Input({ ref, autoFocus, style, error, affix, onFocus, onBlur, ...props }: InputProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const [hasFocus, setHasFocus] = useState(false);
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput, []);
  return (
    <View style={[styles.box, (hasFocus || error) && styles.marked, hasFocus && styles.focused, error && styles.wrong]}>
      <TextInput
        aria-invalid={error}
        maxFontSizeMultiplier={mostFontScale}
        placeholderTextColor={theme.muted}
        // A form that is refused keeps its focus, and its keyboard.
        blurOnSubmit={props.onSubmitEditing && false}
        ref={input}
        {...useAutoFocus(input, autoFocus)}
        {...props}
        onFocus={(event) => {
          setHasFocus(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setHasFocus(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.lines, style]}
      />
      {affix}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.m,
    borderWidth: 1,
    padding: 1,
    borderColor: theme.outline,
    backgroundColor: theme.card,
  },
  marked: { borderWidth: 2, padding: 0 },
  focused: { borderColor: theme.blue.text },
  wrong: { borderColor: theme.red.text },
  input: {
    fontSize: typeScale.input.fontSize,
    fontFamily: fonts.regular,
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingHorizontal: space.m - 2,
    color: theme.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  lines: { paddingTop: space.s + 3, paddingBottom: space.s + 3, textAlignVertical: 'top' },
}));
