import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notification, NotificationKind } from 'wislet-client/types';
import { selectTranslation } from '../domain/localizedText';
import { i18n, parseLocale } from '../i18n/i18n';
import { readDeviceSetting, writeDeviceSetting } from '../storage/deviceSettings';

const CHANNEL_IDS: NotificationKind[] = ['order', 'offer', 'update', 'social'];

/** Only the phone's settings can change 'denied'; requestPermission prompts while it is 'undetermined'. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface LocalNotifier {
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Asks once per installation. */
  requestPermission(): Promise<void>;
  /** Does nothing for a silent notification, or without permission. */
  showNotification(notification: Notification): Promise<void>;
  dismissNotifications(): Promise<void>;
  /** Returns, once, the target of the notification whose tap started the app. */
  takeLaunchTarget(): string | undefined;
  /** Returns a function that removes handler. */
  onTap(handler: (target: string) => void): () => void;
}

/** Android shows the permission prompt only once a channel exists. Setting one again renames it. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  for (const kind of CHANNEL_IDS) {
    await Notifications.setNotificationChannelAsync(kind, {
      name: i18n.t(`notifications.kinds.${kind}`),
      importance:
        kind === 'order' ? Notifications.AndroidImportance.HIGH : Notifications.AndroidImportance.DEFAULT,
    });
  }
}

async function hasAskedPermission(): Promise<boolean> {
  return (await readDeviceSetting('hasAskedNotificationPermission')) !== null;
}

function takeTarget(response: Notifications.NotificationResponse): string {
  // Otherwise a reload of the app would open the same target again.
  Notifications.clearLastNotificationResponse();
  const target = response.notification.request.content.data?.target;
  return typeof target === 'string' && target !== '' ? target : 'notifications';
}

export function createExpoLocalNotifier(): LocalNotifier {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    async getPermissionStatus() {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) {
        return 'granted';
      }
      return canAskAgain && !(await hasAskedPermission()) ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      await createChannels();
      // Android would show its prompt a second time after a refusal.
      if (!(await hasAskedPermission())) {
        await Notifications.requestPermissionsAsync();
        await writeDeviceSetting('hasAskedNotificationPermission', 'true');
      }
    },
    async showNotification({ id, kind, title, body, target, isSilent }) {
      if (isSilent || !(await Notifications.getPermissionsAsync()).granted) {
        return;
      }
      const locale = parseLocale(i18n.language);
      await createChannels();
      await Notifications.scheduleNotificationAsync({
        // If the foreground and background polls both see an item, the second replaces the first.
        identifier: id,
        content: {
          title: selectTranslation(title, locale),
          body: selectTranslation(body, locale),
          data: { target },
          sound: true,
        },
        trigger: Platform.OS === 'android' ? { channelId: kind } : null,
      });
    },
    dismissNotifications: () => Notifications.dismissAllNotificationsAsync(),
    takeLaunchTarget() {
      const response = Notifications.getLastNotificationResponse();
      return response === null ? undefined : takeTarget(response);
    },
    onTap(handler) {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) =>
        handler(takeTarget(response)),
      );
      return () => subscription.remove();
    },
  };
}
