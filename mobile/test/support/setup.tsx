import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { AppState, Platform, ReactNativeVersion } from 'react-native';
import { resetNetwork } from './network';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en' }]) }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hideAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(async () => null),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
  openSettings: jest.fn(),
}));
jest.mock('@gorhom/bottom-sheet', () => {
  const libraryMock = jest.requireActual('@gorhom/bottom-sheet/mock');
  const { Portal, PortalProvider } = jest.requireActual('@gorhom/portal');
  // The library's mock never reports that a sheet has opened or closed, and renders it without a portal.
  class BottomSheetModal extends libraryMock.BottomSheetModal {
    present() {
      this.props.onAnimate();
    }

    dismiss() {
      this.props.onDismiss();
    }

    render() {
      return <Portal>{super.render()}</Portal>;
    }
  }
  return { ...libraryMock, BottomSheetModal, BottomSheetModalProvider: PortalProvider };
});

// The preset reports version 1000, which makes React Navigation load a deprecated module.
Object.assign(Platform.constants, { reactNativeVersion: ReactNativeVersion });

configure({ asyncUtilTimeout: 30_000 });

// The query cache's garbage-collection timers would keep the test process alive for minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

beforeEach(async () => {
  // Responses from the real server arrive at any time, not only inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  AppState.currentState = 'active';
  jest.clearAllMocks();
  resetNetwork();
  await AsyncStorage.clear();
});
