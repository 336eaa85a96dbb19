import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS, SECOND_MS } from 'wislet-client/time';

const PROBE_TIMEOUT_MS = 15 * SECOND_MS;
const ONLINE_PROBE_INTERVAL_MS = MINUTE_MS;
const OFFLINE_PROBE_INTERVAL_MS = 5 * SECOND_MS;

/** Requests `/health` repeatedly, until the returned function is called. */
function startProbing(apiUrl: string, onResult: (isReachable: boolean) => void): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function probeApi(): Promise<void> {
    const isReachable = await axios.head(`${apiUrl}/health`, { signal, timeout: PROBE_TIMEOUT_MS }).then(
      () => true,
      () => false,
    );
    if (!signal.aborted) {
      timer = setTimeout(
        () => void probeApi(),
        isReachable ? ONLINE_PROBE_INTERVAL_MS : OFFLINE_PROBE_INTERVAL_MS,
      );
      onResult(isReachable);
    }
  }

  void probeApi();
  return () => {
    controller.abort();
    clearTimeout(timer);
  };
}

/** Tells the query cache when the API is reachable and when the app is in the foreground. */
export function trackConnectivity(apiUrl: string): void {
  // NetInfo's isInternetReachable is unused: on Android it reports the OS's own probe whatever the
  // configuration, and that probe's host can be blocked on a network that still reaches the API.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) => {
    let stopProbing: (() => void) | undefined;
    const removeListener = NetInfo.addEventListener(({ isConnected }) => {
      // A network counts as online until a probe fails. null means that its state is not known yet.
      const hasNetwork = isConnected !== false;
      stopProbing?.();
      stopProbing = hasNetwork ? startProbing(apiUrl, setOnline) : undefined;
      setOnline(hasNetwork);
    });
    return () => {
      removeListener();
      stopProbing?.();
    };
  });
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      setFocused(state === 'active');
      if (state === 'active') {
        // A probe that the OS suspended with the app ends as a failure.
        recheckConnectivity();
      }
    });
    return () => subscription.remove();
  });
}

function subscribeToConnectivity(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, () => onlineManager.isOnline());
}

/** NetInfo notifies its listeners after a refresh, even of an unchanged state, which restarts the probe. */
export function recheckConnectivity(): void {
  void NetInfo.refresh();
}
