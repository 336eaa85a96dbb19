import { useInboxSubscription } from './useInboxSubscription';
import { useLocaleSync } from './useLocaleSync';
import { useOfflineCopies } from './useOfflineCopies';
import { useOrderRecovery } from './useOrderRecovery';
import { usePhotoRecovery } from './usePhotoRecovery';
import { useWelcomePrompt } from './useWelcomePrompt';

/** Runs the app-wide effects. It mounts once navigation is ready. */
export function AppLifecycle(): null {
  useWelcomePrompt();
  useInboxSubscription();
  useLocaleSync();
  useOfflineCopies();
  useOrderRecovery();
  usePhotoRecovery();
  return null;
}
