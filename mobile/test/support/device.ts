import { Blob } from 'node:buffer';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import type { StoredTokens } from '../../src/services/TokenStorage';
import { TEST_PHOTO } from './api';

export const TEST_PHOTO_URI = 'file:///photo.jpg';
export const FULL_SIZE_PHOTO_URI = 'file:///full-size.heic';
export const CROPPED_PHOTO_URI = 'file:///cropped.jpg';

/** The fakes of one phone. They outlive a restart of the app. */
export function createFakeDevice(initialTokens: StoredTokens | null) {
  let storedTokens = initialTokens;
  return {
    appVersion: '1.0.0',
    tokenStorage: {
      readTokens: jest.fn(async () => storedTokens),
      writeTokens: jest.fn(async (tokens) => void (storedTokens = tokens)),
      deleteTokens: jest.fn(async () => void (storedTokens = null)),
    },
    backgroundPolling: { startPolling: jest.fn(), stopPolling: jest.fn() },
    localNotifier: {
      getPermissionStatus: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => undefined),
      showNotification: jest.fn(),
      dismissNotifications: jest.fn(),
      takeLaunchTarget: jest.fn(),
      onTap: jest.fn(() => jest.fn()),
    },
    photoPicker: {
      pickPhoto: jest.fn(async (_source, options) => ({
        status: 'picked',
        uri: TEST_PHOTO_URI,
        fullSizeUri: options?.keepsFullSize ? FULL_SIZE_PHOTO_URI : undefined,
      })),
      cropPhoto: jest.fn(async () => CROPPED_PHOTO_URI),
      recoverPendingPhoto: jest.fn(async () => ({ status: 'cancelled' })),
      createFormPart: jest.fn(async () =>
        Object.assign(new Blob([TEST_PHOTO], { type: 'image/png' }), { name: 'photo.png' }),
      ),
    },
    sharer: { shareText: jest.fn(), sharePdf: jest.fn(), printPdf: jest.fn() },
    deviceSystem: {
      openSettings: jest.fn(),
      openUrl: jest.fn(),
      applyLayoutDirection: jest.fn(),
      deleteUserFiles: jest.fn(),
    },
    crashReporter: { reportError: jest.fn() },
  };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;

export function resumeApp() {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.map(([, listener]) => listener);
  act(() => listeners.forEach((listener) => listener('active')));
}

/** target is a link's path, such as `orders/7`. */
export function tapNotification(device: FakeDevice, target: string) {
  const [handleTap] = device.localNotifier.onTap.mock.lastCall;
  act(() => handleTap(target));
}
