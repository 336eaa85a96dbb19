import { useInboxSubscription } from './useInboxSubscription';
import { useLocaleSync } from './useLocaleSync';
import { useOfflineCopies } from './useOfflineCopies';
import { useOrderRecovery } from './useOrderRecovery';
import { usePhotoRecovery } from './usePhotoRecovery';
import { useSignOutCleanup } from './useSignOutCleanup';
import { useWelcomePrompt } from './useWelcomePrompt';

/** Runs the app-wide effects. It mounts once navigation is ready. */
export function AppLifecycle(): null {
  useWelcomePrompt();
  useSignOutCleanup();
  useInboxSubscription();
  useLocaleSync();
  useOfflineCopies();
  useOrderRecovery();
  usePhotoRecovery();
  return null;
}
