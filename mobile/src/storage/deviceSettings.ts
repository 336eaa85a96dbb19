import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

/** Values that belong to the installation and survive sign-out. */
type DeviceSettingName =
  | 'locale'
  | 'layoutDirection'
  | 'hasSeenWelcome'
  | 'hasAskedNotificationPermission'
  | 'installationId'
  | 'photoDestination';

export function readDeviceSetting(name: DeviceSettingName): Promise<string | null> {
  return AsyncStorage.getItem(`device:${name}`);
}

export function writeDeviceSetting(name: DeviceSettingName, value: string): Promise<void> {
  return AsyncStorage.setItem(`device:${name}`, value);
}

export async function ensureInstallationId(): Promise<string> {
  const installationId = (await readDeviceSetting('installationId')) ?? randomUUID();
  await writeDeviceSetting('installationId', installationId);
  return installationId;
}
