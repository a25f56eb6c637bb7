import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import { radius, space, typeScale } from '@/constants/theme';
import { focusMark } from '../keyboard';

export type InputProps = ComponentProps<typeof TextInput>;

export function Input({ style, contentStyle, ...props }: InputProps): ReactElement {
  return (
    <TextInput
      mode="outlined"
      dense
      aria-invalid={props.error}
      outlineStyle={styles.outline}
      contentStyle={[props.multiline && styles.lines, contentStyle]}
      style={[styles.input, !props.multiline && styles.oneLine, style]}
      // A form that is refused keeps its focus, and its keyboard.
      blurOnSubmit={props.onSubmitEditing && false}
      {...(props.autoFocus && focusMark('autofocus'))}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontSize: typeScale.input.fontSize },
  oneLine: { height: space.xxl },
  lines: { minHeight: space.xxl, paddingTop: space.m - space.xs, paddingBottom: space.m - space.xs },
  outline: { borderRadius: radius.m },
});
