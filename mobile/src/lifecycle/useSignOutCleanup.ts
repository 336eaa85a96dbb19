import { useEffect, useEffectEvent } from 'react';
import { useServices, useSession } from '../context/ServicesContext';

/** Stops polling and dismisses notifications when a session ends. A sign-out also deletes the user's files. */
export function useSignOutCleanup(): void {
  const { pushGateway, localNotifier, deviceSystem } = useServices();
  const { signOutCount, isExpired } = useSession();

  const stopNotifications = useEffectEvent(() => {
    void pushGateway.unregister();
    void localNotifier.dismissNotifications();
  });

  useEffect(() => {
    if (isExpired) {
      stopNotifications();
    }
  }, [isExpired]);

  useEffect(() => {
    if (signOutCount > 0) {
      stopNotifications();
      deviceSystem.deleteUserFiles();
    }
  }, [signOutCount, deviceSystem]);
}
