import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { i18n, initializeI18n, parseLocale } from '../i18n/i18n';
import { getDirection } from '../i18n/useLocale';
import { trackConnectivity } from '../queries/core/connectivity';
import type { DeviceSystem } from '../services/DeviceSystem';
import type { Services } from '../services/Services';
import { fontSources } from '../theme/typography';

// It must be called at module scope. The first screen hides the splash screen.
void preventAutoHideAsync();

async function applyLanguage(deviceSystem: DeviceSystem): Promise<void> {
  await initializeI18n();
  // React Native starts left-to-right on Android, whatever the phone's language.
  await deviceSystem.applyLayoutDirection(getDirection(parseLocale(i18n.language)));
}

/** Loads what the first screen needs. A step that fails is reported, and the app starts without it. */
export async function prepareApp(services: Services): Promise<void> {
  const { apiUrl, sessionStore, deviceSystem, crashReporter } = services;
  trackConnectivity(apiUrl);
  const steps = [
    applyLanguage(deviceSystem),
    sessionStore.restoreSession(),
    loadAsync({ ...fontSources, ...MaterialCommunityIcons.font }),
  ];
  await Promise.all(steps.map((step) => step.catch((error: unknown) => crashReporter.reportError(error))));
}
