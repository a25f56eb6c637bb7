// What screens are made of by the hundred. The web has light versions of these, so they take only the props named here.
import type { ComponentType, ReactElement, ReactNode } from 'react';
import * as Native from 'react-native';

type Shared = 'role' | 'testID' | 'accessible' | Extract<keyof Native.AccessibilityProps, `aria-${string}`>;

/** One that is measured or takes gestures is React Native's own `View`. */
export type ViewProps = Pick<Native.ViewProps, Shared | 'style' | 'children'>;

export type BareTextProps = Pick<
  Native.TextProps,
  Shared | 'style' | 'children' | 'numberOfLines' | 'selectable' | 'allowFontScaling' | 'maxFontSizeMultiplier'
> & { 'aria-level'?: number; disabled?: boolean; onPress?(event: Native.GestureResponderEvent): void };

export interface PressableProps extends Omit<ViewProps, 'children'> {
  onPress(event: Native.GestureResponderEvent): void;
  disabled?: boolean;
  /** Shown under a resting mouse. */
  tooltip?: string;
  children?: ReactNode;
}

export const View: ComponentType<ViewProps> = Native.View;

export const BareText: ComponentType<BareTextProps> = Native.Text;

export function Pressable({ style, ...props }: PressableProps): ReactElement {
  return <Native.Pressable {...props} style={({ pressed }) => [style, pressed && styles.pressed]} />;
}

const styles = Native.StyleSheet.create({ pressed: { opacity: 0.6 } });
