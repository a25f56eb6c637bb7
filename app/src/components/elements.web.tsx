// Bare DOM elements with react-native-web's styles. Its own components hold a dozen hooks each, for measuring and gestures.
// `index.html` has the classes that these start from.
import type { CSSProperties, PointerEvent } from 'react';
import { StyleSheet } from 'react-native';
import type * as phone from './elements';

const resolve = StyleSheet as unknown as (style: unknown) => [classNames: string, inline: CSSProperties | null];

/** What is no attribute. */
const leftOut = new Set([
  'style',
  'numberOfLines',
  'selectable',
  'accessible',
  'allowFontScaling',
  'maxFontSizeMultiplier',
]);
const renamed: Record<string, string | undefined> = { testID: 'data-testid', onPress: 'onClick', tooltip: 'title' };

function attributes(base: string, props: object, style: unknown): Record<string, unknown> {
  const [classNames, inline] = resolve(style);
  const result: Record<string, unknown> = { className: `${base} ${classNames}`, style: inline };
  for (const name in props) if (!leftOut.has(name)) result[renamed[name] ?? name] = props[name as never];
  return result;
}

export const View: typeof phone.View = function View(props) {
  return <div {...attributes('view', props, props.style)} />;
};

export const BareText: typeof phone.BareText = function BareText(props) {
  const { numberOfLines: lines = 0, style, onPress } = props;
  const Element = onPress ? 'button' : 'span';
  const base = ['text', 'text one-line'][lines] ?? 'text clamped';
  return <Element dir="auto" {...attributes(base, props, lines > 2 ? [style, { WebkitLineClamp: lines }] : style)} />;
};

// A touch screen holds `:active` back, in case the finger is about to scroll.
const showPress = ({ currentTarget, type, button }: PointerEvent): void =>
  void currentTarget.toggleAttribute('data-pressed', type === 'pointerdown' && button === 0);

/** Never `disabled` in the browser's sense, which would drop the keyboard's focus while a save is under way. */
export const Pressable: typeof phone.Pressable = function Pressable({ disabled, onPress, ...props }) {
  return (
    <button
      tabIndex={disabled ? -1 : 0}
      aria-disabled={disabled || undefined}
      onClick={disabled ? undefined : (onPress as never)}
      onPointerDown={showPress}
      onPointerUp={showPress}
      onPointerLeave={showPress}
      {...attributes('view pressable', props, props.style)}
    />
  );
};
