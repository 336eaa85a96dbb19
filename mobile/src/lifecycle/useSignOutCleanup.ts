import { useEffect } from 'react';
import { useServices, useSession } from '../context/ServicesContext';

/** After a sign-out or expiry, stops polling, dismisses notifications and deletes the user's files. */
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
