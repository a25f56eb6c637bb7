import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { mostFontScale, tones, typeScale } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { directedText } from './directed-text';
import { BareText, type BareTextProps } from './elements';

const textColors = [...tones, 'text', 'muted', 'onSolid', 'onBright'] as const;
export type TextColor = (typeof textColors)[number];

interface Props extends BareTextProps {
  variant?: keyof typeof typeScale;
  color?: TextColor;
  align?: 'center' | 'right';
  /** For a column of figures. */
  tabular?: boolean;
}

function directed(children: ReactNode, isSelectable?: boolean): ReactNode {
  if (typeof children === 'string') return directedText(children, isSelectable);
  // `{name}, {date}` arrives in pieces.
  const isPieces = Array.isArray(children) && children.every((child) => typeof child === 'string');
  return isPieces ? directedText(children.join(''), isSelectable) : children;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  tabular,
  style,
  children,
  ...props
}: Props): ReactElement {
  return (
    <BareText
      maxFontSizeMultiplier={mostFontScale}
      {...props}
      style={[variants[variant], useTextColors()[color], align && styles[align], tabular && styles.tabular, style]}
    >
      {directed(children, props.selectable)}
    </BareText>
  );
}

// A browser works out a style from a sheet once, and one that is written in place for each element.
export const useTextColors = themedStyles((theme) => {
  const styles = textColors.map((name) => {
    const shades = theme[name];
    return [name, { color: typeof shades === 'string' ? shades : shades.text }];
  });
  return Object.fromEntries(styles) as Record<TextColor, TextStyle>;
});

const variants = StyleSheet.create(typeScale);
const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});
