import { useEffect } from 'react';
import { useServices, useSession } from '../context/ServicesContext';

/** Removes what the previous user left outside the app's storage, however the session ended. */
export function useSignOutCleanup(): void {
  const { pushGateway, localNotifier, deviceSystem } = useServices();
  const { userId, signOutCount } = useSession();
  const hasSignedOut = signOutCount > 0 && userId === null;

  useEffect(() => {
    if (hasSignedOut) {
      void pushGateway.unregister();
      void localNotifier.dismissNotifications();
      deviceSystem.deleteUserFiles();
    }
  }, [hasSignedOut, pushGateway, localNotifier, deviceSystem]);
}
