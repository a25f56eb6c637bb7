import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { mostFontScale, typeScale, type Theme, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type TextColor = Tone | 'text' | 'muted' | 'onSolid' | 'onBright';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: TextColor;
  align?: 'center' | 'right';
  /** For a column of figures. */
  tabular?: boolean;
}

export function textColor(theme: Theme, color: TextColor): string {
  const shades = theme[color];
  return typeof shades === 'string' ? shades : shades.text;
}

export function Text({ variant = 'body', color = 'text', align, tabular, style, ...props }: Props): ReactElement {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={mostFontScale}
      {...props}
      style={[
        variants[variant],
        { color: textColor(theme, color), textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(typeScale);
const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
