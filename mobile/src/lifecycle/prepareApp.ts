import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { initializeI18n } from '../i18n/i18n';
import { trackConnectivity } from '../queries/core/connectivity';
import type { Services } from '../services/Services';
import { fontSources } from '../theme/typography';

// It must be called at module scope. The first screen hides the splash screen.
void preventAutoHideAsync();

/** Loads what the first screen needs. A step that fails is reported, and the app starts without it. */
export async function prepareApp({ apiUrl, sessionStore, crashReporter }: Services): Promise<void> {
  trackConnectivity(apiUrl);
  const steps = [
    initializeI18n(),
    sessionStore.restoreSession(),
    loadAsync({ ...fontSources, ...MaterialCommunityIcons.font }),
  ];
  await Promise.all(steps.map((step) => step.catch((error: unknown) => crashReporter.reportError(error))));
}
