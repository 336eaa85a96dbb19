import { useId, useLayoutEffect, useRef } from 'react';
import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

const REACTION_TIME_MS = 500;
// About half a touch target, so a quick tap on a neighbouring control is outside it.
const SAME_POSITION_RADIUS = 24;

let previousTap = { controlId: '', x: Infinity, y: Infinity, timeMs: 0 };

/**
 * A tap can open or close a screen, sheet or dialog, and so put another control under the finger.
 * The returned function records a tap, and returns true if it hits this control at the position of a tap
 * on another one, within REACTION_TIME_MS of that tap or of this control becoming enabled.
 */
export function useStrayTapDetector(
  isDisabled: boolean,
  actionId: string | undefined,
): (event: GestureResponderEvent | undefined) => boolean {
  const instanceId = useId();
  const controlId = actionId ?? instanceId;
  const enabledAtMsRef = useRef(0);

  useLayoutEffect(() => {
    if (!isDisabled) {
      enabledAtMsRef.current = Date.now();
    }
  }, [isDisabled]);

  return (event) => {
    // The touch's own timestamp is exact while the JavaScript thread is busy. A click has only timeStamp.
    const {
      pageX: x,
      pageY: y,
      timestamp: timeMs = event?.timeStamp,
    }: Partial<NativeTouchEvent> = event?.nativeEvent ?? {};
    // A keyboard or an accessibility action activates a control without a position.
    if (x === undefined || y === undefined || timeMs === undefined) {
      return false;
    }
    const elapsedMs = Math.min(timeMs - previousTap.timeMs, Math.abs(Date.now() - enabledAtMsRef.current));
    const isRepeat =
      elapsedMs < REACTION_TIME_MS && Math.hypot(x - previousTap.x, y - previousTap.y) < SAME_POSITION_RADIUS;
    previousTap = { controlId: isRepeat ? previousTap.controlId : controlId, x, y, timeMs };
    return previousTap.controlId !== controlId;
  };
}
