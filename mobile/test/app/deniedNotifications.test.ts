import { screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { createExpoLocalNotifier } from '../../src/services/LocalNotifier';
import { changeOrderStatus, createOrder } from '../support/api';
import { createFakeDevice, resumeApp } from '../support/device';
import { renderApp, waitForFirstPoll } from '../support/renderApp';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  getPermissionsAsync: jest.fn(async () => ({ granted: false, status: 'denied' })),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));

async function confirmOrderWithPermissionDenied() {
  const { shopper, order } = await createOrder();
  const device = { ...createFakeDevice(shopper.tokens), localNotifier: createExpoLocalNotifier() };
  await renderApp({ device, path: 'notifications' });
  await waitForFirstPoll();
  await changeOrderStatus(order, 'confirmed');
  resumeApp();
}

it('fills the inbox with the permission denied', async () => {
  await confirmOrderWithPermissionDenied();

  expect(await screen.findByText('Order confirmed')).toBeOnTheScreen();
});

it('schedules no system notification with the permission denied', async () => {
  await confirmOrderWithPermissionDenied();

  await screen.findByText('Order confirmed');

  expect(Notifications.getPermissionsAsync).toHaveBeenCalled();
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});
