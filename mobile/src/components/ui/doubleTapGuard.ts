import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 500;
// About half a touch target, so a quick tap on a neighbouring control is outside it.
const DOUBLE_TAP_RADIUS = 24;

let previousTap = { controlId: '', x: 0, y: 0, timeMs: -Infinity };

/**
 * Records a tap, and returns whether it repeats one that was aimed at another control: the earlier tap
 * opened or closed a screen, sheet or dialog, which put controlId under the finger before it could be read.
 */
export function detectStrayTap(controlId: string, event: GestureResponderEvent | undefined): boolean {
  // The touch's own timestamp is exact while the JavaScript thread is busy. A click has only timeStamp.
  const {
    pageX: x,
    pageY: y,
    timestamp: timeMs = event?.timeStamp,
  }: Partial<NativeTouchEvent> = event?.nativeEvent ?? {};
  // A screen reader or keyboard activates a control without a position.
  if (x === undefined || y === undefined || timeMs === undefined) {
    return false;
  }
  const isRepeat =
    timeMs - previousTap.timeMs < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(x - previousTap.x, y - previousTap.y) < DOUBLE_TAP_RADIUS;
  previousTap = { controlId: isRepeat ? previousTap.controlId : controlId, x, y, timeMs };
  return previousTap.controlId !== controlId;
}
