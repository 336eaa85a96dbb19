import { screen, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';
import { expoDeviceSystem } from '../../src/services/DeviceSystem';
import { pressControl } from '../support/actions';
import { createFakeDevice } from '../support/device';
import { renderApp, restartApp } from '../support/renderApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

async function startApp(languageCode: string, isRtl: boolean) {
  jest.mocked(getLocales).mockReturnValue([{ languageCode }]);
  I18nManager.isRTL = isRtl;
  const device = { ...createFakeDevice(null), deviceSystem: expoDeviceSystem };
  await renderApp({ device, path: 'profile' });
  return device;
}

it('does not reload on an English phone', async () => {
  await startApp('en', false);

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

it('reloads right-to-left on an Arabic phone that started left-to-right', async () => {
  await startApp('ar', false);

  expect(forceRtl).toHaveBeenLastCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it('does not reload again where forceRTL has no effect', async () => {
  await restartApp(await startApp('ar', false), 'profile');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it.each([
  ['ar', 'English', 'ltr'],
  ['en', 'العربية', 'rtl'],
])('on a phone in %s, switching to %s reloads once, into %s', async (languageCode, label, direction) => {
  const device = await startApp(languageCode, languageCode === 'ar');

  await pressControl(label, 'radio');
  await waitFor(() => expect(reloadAppAsync).toHaveBeenCalled());
  [I18nManager.isRTL] = forceRtl.mock.lastCall;
  await restartApp(device, 'profile');

  expect(I18nManager.isRTL).toBe(direction === 'rtl');
  expect(screen.root).toHaveStyle({ direction });
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
