import type { GestureResponderEvent } from 'react-native';
import { wasMousePress } from './keyboard';

const doubleTap = { milliseconds: 600, points: 20 };

let last: { control: unknown; at: number; x: number; y: number } | undefined;

export const wasTappedSince = (time: number): boolean => last !== undefined && last.at > time;

/**
 * Whether a tap is the second half of a double tap, and has landed on another control than the first half did: on a
 * toast's Undo, a question's answer or a tab that has come up under the finger.
 */
export function isStrayTap(control: unknown, event: GestureResponderEvent | undefined): boolean {
  const tap: { pageX?: number; pageY?: number; detail?: number; type?: string } = event?.nativeEvent ?? {};
  const { pageX: x, pageY: y, detail } = tap;
  // A key was pressed.
  if (x === undefined || y === undefined || (tap.type === 'click' && detail === 0)) return false;

  const [first, at] = [last, Date.now()];
  // A browser counts a mouse's clicks, by the user's own setting.
  const isSecond = wasMousePress()
    ? Number(detail) > 1
    : first !== undefined &&
      at - first.at < doubleTap.milliseconds &&
      Math.hypot(x - first.x, y - first.y) < doubleTap.points;
  const isStray = isSecond && first !== undefined && first.control !== control;
  if (!isStray) last = { control, at, x, y };
  return isStray;
}
