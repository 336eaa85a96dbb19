import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { SECOND_MS } from 'wislet-client/time';

// A short outage ends without a connectivity event, so the first retries also run on a timer.
const RETRY_DELAYS_MS = [3 * SECOND_MS, 15 * SECOND_MS];

/** expo-image never repeats a failed request. Use retryCount as the image's key, so that a retry remounts it. */
export function useImageRetry(): { retryCount: number; handleError: () => void } {
  const [retryCount, setRetryCount] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) {
      return undefined;
    }
    function retryIfPossible(): void {
      if (onlineManager.isOnline() && focusManager.isFocused()) {
        setHasFailed(false);
        setRetryCount(retryCount + 1);
      }
    }
    const delayMs = RETRY_DELAYS_MS[retryCount];
    const timer = delayMs === undefined ? undefined : setTimeout(retryIfPossible, delayMs);
    const subscriptions = [onlineManager.subscribe(retryIfPossible), focusManager.subscribe(retryIfPossible)];
    return () => {
      clearTimeout(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }, [hasFailed, retryCount]);

  return { retryCount, handleError: () => setHasFailed(true) };
}
