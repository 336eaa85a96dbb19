import { reloadAppAsync } from 'expo';
import { openSettings } from 'expo-linking';
import { I18nManager } from 'react-native';
import type { Direction } from '../i18n/useLocale';
import { deleteUserFiles } from './userFiles';

export interface DeviceSystem {
  /** Opens the app's page in the phone's settings. */
  openSettings(): Promise<void>;
  /** Called only when the shopper switches language, never at start-up, so it cannot loop. */
  applyLayoutDirection(direction: Direction): Promise<void>;
  deleteUserFiles(): void;
}

export const expoDeviceSystem: DeviceSystem = {
  openSettings,
  deleteUserFiles,
  async applyLayoutDirection(direction) {
    const isRtl = direction === 'rtl';
    // allowRTL(false) keeps English left-to-right on an Arabic phone.
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
    if (I18nManager.isRTL !== isRtl) {
      await reloadAppAsync('layout direction changed');
    }
  },
};
