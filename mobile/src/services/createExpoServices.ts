import { nativeApplicationVersion } from 'expo-application';
import { configureApiClient } from '../api/configureApiClient';
import { SessionStore } from '../api/SessionStore';
import { defineBackgroundPolling } from './backgroundPolling';
import { createSentryCrashReporter } from './CrashReporter';
import { expoDeviceSystem } from './DeviceSystem';
import { createExpoLocalNotifier } from './LocalNotifier';
import { expoPhotoPicker } from './PhotoPicker';
import { InboxPushGateway } from './PushGateway';
import type { Services } from './Services';
import { expoSharer } from './Sharer';
import { secureTokenStorage } from './TokenStorage';

/** Call it at module scope: the OS starts the background task without rendering the app. */
export function createExpoServices(settings: { apiUrl: string; sentryDsn?: string }): Services {
  const crashReporter = createSentryCrashReporter(settings.sentryDsn);
  const apiUrl = settings.apiUrl.replace(/\/$/, '');
  const sessionStore = new SessionStore(secureTokenStorage);
  configureApiClient(apiUrl, sessionStore);
  const localNotifier = createExpoLocalNotifier();
  return {
    apiUrl,
    // It is null only on the web.
    appVersion: nativeApplicationVersion ?? '',
    sessionStore,
    pushGateway: new InboxPushGateway(sessionStore, defineBackgroundPolling(sessionStore, localNotifier)),
    localNotifier,
    photoPicker: expoPhotoPicker,
    sharer: expoSharer,
    deviceSystem: expoDeviceSystem,
    crashReporter,
  };
}
