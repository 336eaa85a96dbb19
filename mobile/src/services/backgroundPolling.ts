import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { SessionStore } from '../api/SessionStore';
import { initializeI18n } from '../i18n/i18n';
import { fetchNewNotifications } from './fetchNewNotifications';
import type { LocalNotifier } from './LocalNotifier';

const TASK_NAME = 'poll-inbox';
const MIN_INTERVAL_MINUTES = 15;

export interface BackgroundPolling {
  startPolling(): Promise<void>;
  stopPolling(): Promise<void>;
}

export function defineBackgroundPolling(
  sessionStore: SessionStore,
  localNotifier: LocalNotifier,
): BackgroundPolling {
  defineTask(TASK_NAME, async () => {
    try {
      await Promise.all([initializeI18n(), sessionStore.restoreSession()]);
      for (const notification of await fetchNewNotifications(sessionStore)) {
        await localNotifier.showNotification(notification);
      }
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch {
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });

  return {
    startPolling: () =>
      BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }),
    stopPolling: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),
  };
}
