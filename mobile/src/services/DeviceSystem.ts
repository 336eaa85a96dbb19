import { reloadAppAsync } from 'expo';
import { openSettings, openURL } from 'expo-linking';
import { I18nManager } from 'react-native';
import type { Direction } from '../i18n/useLocale';
import { readDeviceSetting, writeDeviceSetting } from '../storage/deviceSettings';
import { deleteUserFiles } from './userFiles';

export interface DeviceSystem {
  /** Opens the app's page in the phone's settings. */
  openSettings(): Promise<void>;
  /** Opens a web page or a store listing outside the app. */
  openUrl(url: string): Promise<unknown>;
  /** Reloads the app at most once for each change of direction. */
  applyLayoutDirection(direction: Direction): Promise<void>;
  deleteUserFiles(): void;
}

export const expoDeviceSystem: DeviceSystem = {
  openSettings,
  openUrl: openURL,
  deleteUserFiles,
  async applyLayoutDirection(direction) {
    const isRtl = direction === 'rtl';
    // allowRTL(false) keeps English left-to-right on an Arabic phone.
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
    const previousDirection = await readDeviceSetting('layoutDirection');
    await writeDeviceSetting('layoutDirection', direction);
    // Expo Go ignores forceRTL, so comparing isRTL alone would reload it without end.
    if (I18nManager.isRTL !== isRtl && previousDirection !== direction) {
      await reloadAppAsync('layout direction changed');
    }
  },
};
