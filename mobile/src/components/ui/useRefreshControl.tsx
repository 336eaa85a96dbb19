import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { recheckConnectivity, useIsOnline } from '../../queries/core/connectivity';
import { colors } from '../../theme/tokens';

/** The spinner follows the pull only, not background refetches. */
export function useRefreshControl(
  refetch: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();

  function handleRefresh(): void {
    if (!isOnline) {
      recheckConnectivity();
    }
    setIsRefreshing(true);
    void refetch?.().finally(() => setIsRefreshing(false));
  }

  return (
    refetch && (
      // Offline, a refetch is paused and its promise stays pending, so the spinner is hidden.
      <RefreshControl
        refreshing={isRefreshing && isOnline}
        onRefresh={handleRefresh}
        tintColor={colors.primary}
        colors={[colors.primary]}
      />
    )
  );
}
