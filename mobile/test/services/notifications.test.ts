import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { configureApiClient } from '../../src/api/configureApiClient';
import { SessionStore } from '../../src/api/SessionStore';
import { initializeI18n } from '../../src/i18n/i18n';
import { defineBackgroundPolling } from '../../src/services/backgroundPolling';
import { createExpoLocalNotifier } from '../../src/services/LocalNotifier';
import { writeDeviceSetting } from '../../src/storage/deviceSettings';
import { API_URL, changeOrderStatus, createOrder } from '../support/api';
import { createFakeDevice } from '../support/device';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({ BackgroundTaskResult: { Success: 1, Failed: 2 } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const NOTIFICATION = {
  id: '7',
  kind: 'order',
  title: { ar: 'عنوان', en: 'Title' },
  body: { ar: 'نص', en: 'Body' },
  target: 'orders/3',
  isSilent: false,
};

beforeEach(async () => {
  await writeDeviceSetting('locale', 'ar');
  await initializeI18n();
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue({ granted: true });
});

it("shows a notification in the reader's language, on its kind's Android channel", async () => {
  await createExpoLocalNotifier().showNotification(NOTIFICATION);

  expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall).toMatchObject([
    {
      content: { title: 'عنوان', data: { target: 'orders/3' } },
      trigger: Platform.OS === 'android' ? { channelId: 'order' } : null,
    },
  ]);
});

it('does not show a silent notification', async () => {
  await createExpoLocalNotifier().showNotification({ ...NOTIFICATION, isSilent: true });

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('shows nothing when the permission is denied', async () => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue({ granted: false });

  await createExpoLocalNotifier().showNotification(NOTIFICATION);

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('asks for the permission once', async () => {
  const notifier = createExpoLocalNotifier();

  await notifier.requestPermission();
  await notifier.requestPermission();

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

it('clears the launch response when it returns its target', () => {
  jest
    .mocked(Notifications.getLastNotificationResponse)
    .mockReturnValue({ notification: { request: { content: { data: { target: 'orders/3' } } } } });

  expect(createExpoLocalNotifier().takeLaunchTarget()).toBe('orders/3');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('raises a new notification from the background task, with no app rendered', async () => {
  const { shopper, order } = await createOrder();
  const { tokenStorage, localNotifier } = createFakeDevice(shopper.tokens);
  const sessionStore = new SessionStore(tokenStorage);
  configureApiClient(API_URL, sessionStore);
  defineBackgroundPolling(sessionStore, localNotifier);
  const [, runTask] = jest.mocked(defineTask).mock.lastCall;
  await runTask();
  await changeOrderStatus(order, 'confirmed');

  await runTask();

  expect(localNotifier.showNotification.mock.calls).toMatchObject([[{ title: { en: 'Order confirmed' } }]]);
});
