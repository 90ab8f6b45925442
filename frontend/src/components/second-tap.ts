import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_POINTS = 32;

let first = { x: 0, y: 0, at: -Infinity, repeats: false };

/**
 * The second half of a double tap does nothing, whatever lies under the finger by then. It counts only
 * if both halves are on controls that `repeat`. The times are the finger's, so a slow redraw changes nothing.
 */
export function isSecondTap(
  event: GestureResponderEvent | undefined,
  repeats = false,
): boolean {
  if (!event) return false;
  const touch = event.nativeEvent;
  const { pageX: x, pageY: y, timestamp: at = event.timeStamp } = touch;
  const isByKeyboard = x === undefined || ('detail' in touch && !touch.detail);
  if (isByKeyboard) return false;
  const isSecond =
    !(repeats && first.repeats) &&
    Math.abs(at - first.at) <= DOUBLE_TAP_MS &&
    Math.hypot(x - first.x, y - first.y) <= DOUBLE_TAP_POINTS;
  if (!isSecond) first = { x, y, at, repeats };
  return isSecond;
}
