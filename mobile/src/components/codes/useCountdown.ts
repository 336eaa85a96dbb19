import { useEffect, useState } from 'react';
import { SECOND_MS } from 'wislet-client/time';

/** Returns the seconds that remain of initialSeconds, counted from the component's mount. */
export function useCountdown(initialSeconds: number): number {
  const [deadlineMs] = useState(() => Date.now() + initialSeconds * SECOND_MS);
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    // Timers are suspended in the background, so the countdown is derived from the system clock.
    const timer = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.round((deadlineMs - Date.now()) / SECOND_MS))),
      SECOND_MS,
    );
    return () => clearInterval(timer);
  }, [isRunning, deadlineMs]);

  return remainingSeconds;
}
