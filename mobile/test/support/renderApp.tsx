import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { hideAsync } from 'expo-splash-screen';
import type { Locale } from 'wislet-client/types';
import { FakePushGateway } from '../../dev/FakePushGateway';
import { configureApiClient } from '../../src/api/configureApiClient';
import { SessionStore } from '../../src/api/SessionStore';
import { App } from '../../src/App';
import { InboxPushGateway } from '../../src/services/PushGateway';
import { writeDeviceSetting } from '../../src/storage/deviceSettings';
import { API_URL, type TestShopper } from './api';
import { createFakeDevice, type FakeDevice } from './device';

interface AppOptions {
  shopper?: TestShopper;
  /** The path of the link that starts the app. */
  path?: string;
  linkPrefix?: string;
  locale?: Locale;
  isFirstLaunch?: boolean;
  device?: FakeDevice;
}

const pushGateways: FakePushGateway[] = [];
afterEach(() => Promise.all(pushGateways.splice(0).map((gateway) => gateway.unregister())));

export async function renderApp({
  shopper,
  path,
  linkPrefix = 'wislet://',
  locale,
  isFirstLaunch,
  device = createFakeDevice(shopper?.tokens ?? null),
}: AppOptions = {}) {
  if (!isFirstLaunch) {
    await writeDeviceSetting('hasSeenWelcome', 'true');
  }
  if (locale !== undefined) {
    await writeDeviceSetting('locale', locale);
  }
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path === undefined ? null : linkPrefix + path);

  const sessionStore = new SessionStore(device.tokenStorage);
  configureApiClient(API_URL, sessionStore);
  const pushGateway = new FakePushGateway(new InboxPushGateway(sessionStore, device.backgroundPolling));
  pushGateways.push(pushGateway);
  jest.mocked(hideAsync).mockClear();
  render(<App services={{ ...device, apiUrl: API_URL, sessionStore, pushGateway }} />);
  await waitFor(() => expect(hideAsync).toHaveBeenCalled());
  return { device, pushGateway };
}

export function restartApp(device: FakeDevice, path?: string) {
  screen.unmount();
  return renderApp({ device, path });
}

export async function listStoredValues() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => value);
}

/** The first poll only records the inbox's latest id, so a test creates its notification after it. */
export function waitForFirstPoll() {
  return waitFor(async () =>
    expect((await AsyncStorage.getAllKeys()).join()).toContain('latestNotificationId'),
  );
}

/** The offline cache is written at most once a second. */
export function waitUntilStored(text: string) {
  return waitFor(async () => expect((await listStoredValues()).join()).toContain(text));
}
