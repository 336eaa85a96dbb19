import { useEffect } from 'react';
import { useServices, useSession } from '../context/ServicesContext';

/** Removes what the previous user left outside the app's storage, however the session ended. */
export function useSignOutCleanup(): void {
  const { pushGateway, localNotifier, sharer } = useServices();
  const { signOutCount } = useSession();

  useEffect(() => {
    if (signOutCount > 0) {
      void pushGateway.unregister();
      void localNotifier.dismissNotifications();
      sharer.deleteFiles();
    }
  }, [signOutCount, pushGateway, localNotifier, sharer]);
}
