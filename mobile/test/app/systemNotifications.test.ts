import { act, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { configureApiClient } from '../../src/api/configureApiClient';
import { SessionStore } from '../../src/api/SessionStore';
import { defineBackgroundPolling } from '../../src/services/backgroundPolling';
import { createExpoLocalNotifier } from '../../src/services/LocalNotifier';
import { pressControl, waitUntilTextIsGone } from '../support/actions';
import { API_URL, changeOrderStatus, createOrder, registerShopper, type TestShopper } from '../support/api';
import { createFakeDevice, resumeApp } from '../support/device';
import { renderApp } from '../support/renderApp';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({ BackgroundTaskResult: { Success: 1, Failed: 2 } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

function setPermission(permission: { granted: boolean; canAskAgain?: boolean }) {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(permission);
}

function createDevice(shopper: TestShopper) {
  return { ...createFakeDevice(shopper.tokens), localNotifier: createExpoLocalNotifier() };
}

describe('a tap on a notification from the background poll', () => {
  async function raiseOrderNotification() {
    setPermission({ granted: true });
    const { shopper, order } = await createOrder();
    const device = createDevice(shopper);
    const sessionStore = new SessionStore(device.tokenStorage);
    configureApiClient(API_URL, sessionStore);
    defineBackgroundPolling(sessionStore, device.localNotifier);
    const [, runTask] = jest.mocked(defineTask).mock.lastCall;
    await runTask();
    await changeOrderStatus(order, 'confirmed');
    await runTask();
    const [request] = jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall;
    return { device, response: { notification: { request } } };
  }

  it('starts the app at the order', async () => {
    const { device, response } = await raiseOrderNotification();
    jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce(response);

    await renderApp({ device });

    expect(await screen.findByRole('button', { name: 'Get help' })).toBeOnTheScreen();
  });

  it('opens the order in a running app', async () => {
    const { device, response } = await raiseOrderNotification();
    await renderApp({ device, path: 'profile' });
    const [listener] = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall;

    act(() => listener(response));

    expect(await screen.findByRole('button', { name: 'Get help' })).toBeOnTheScreen();
  });
});

describe('the permission', () => {
  beforeEach(() => setPermission({ granted: false, canAskAgain: true }));

  it('is requested by a ticket that awaits a reply', async () => {
    const shopper = await registerShopper();
    const ticket = await shopper.post('/tickets', { message: 'It is torn' });

    await renderApp({ device: createDevice(shopper), path: `tickets/${ticket.id}` });

    await waitFor(() => expect(Notifications.requestPermissionsAsync).toHaveBeenCalled());
  });

  it('is requested by an application that awaits a decision', async () => {
    const shopper = await registerShopper();
    await shopper.post('/seller-applications', {
      businessName: 'Test Workshop',
      category: 'home',
      governorate: 'north',
      phone: '+9611234567',
      description: 'Soap',
    });

    await renderApp({ device: createDevice(shopper), path: 'sell' });

    await waitFor(() => expect(Notifications.requestPermissionsAsync).toHaveBeenCalled());
  });

  it("is left to the phone's settings once it is refused in Profile", async () => {
    const { device } = await renderApp({ device: createDevice(await registerShopper()), path: 'profile' });

    await pressControl('Allow notifications');
    await pressControl('Open Settings');

    expect(device.deviceSystem.openSettings).toHaveBeenCalled();
  });

  it("is read again on a return from the phone's settings", async () => {
    setPermission({ granted: false, canAskAgain: false });
    await renderApp({ device: createDevice(await registerShopper()), path: 'profile' });
    await screen.findByText('Open Settings');

    setPermission({ granted: true });
    resumeApp();

    await waitUntilTextIsGone(/^This phone isn't showing/);
  });
});
