import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Tells the query cache when the API is reachable and when the app is in the foreground. */
export function trackConnectivity(apiUrl: string): void {
  NetInfo.configure({
    // The OS's own probe host can be blocked on a network that still reaches the API.
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });
  onlineManager.setEventListener((setOnline) =>
    // null means that the probe has not finished, which is not offline.
    NetInfo.addEventListener((state) =>
      setOnline(state.isConnected !== false && state.isInternetReachable !== false),
    ),
  );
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

export function recheckConnectivity(): void {
  void NetInfo.refresh();
}
