import { reloadAppAsync } from 'expo';
import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { I18nManager } from 'react-native';
import { expoDeviceSystem } from '../../src/services/DeviceSystem';
import { expoSharer } from '../../src/services/Sharer';
import { secureTokenStorage } from '../../src/services/TokenStorage';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  setItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(() => ({ create: jest.fn() })),
  File: jest.fn((_directory, name) => ({ uri: `file:///${name}`, create: jest.fn(), write: jest.fn() })),
}));

describe('layout direction', () => {
  it('forces RTL and reloads when the app is left-to-right', async () => {
    const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

    await expoDeviceSystem.applyLayoutDirection('rtl');

    expect(forceRtl).toHaveBeenCalledWith(true);
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  it('does not reload when the direction already matches', async () => {
    await expoDeviceSystem.applyLayoutDirection('ltr');

    expect(reloadAppAsync).not.toHaveBeenCalled();
  });
});

describe('token storage', () => {
  const TOKENS = { userId: '1', accessToken: 'access', refreshToken: 'refresh' };

  it('stores tokens so that a locked iPhone can read them', async () => {
    await secureTokenStorage.writeTokens(TOKENS);

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('tokens', JSON.stringify(TOKENS), {
      keychainAccessible: 'after-first-unlock',
    });
  });

  it('reads back what it stored', async () => {
    jest.mocked(SecureStore.getItemAsync).mockResolvedValue(JSON.stringify(TOKENS));

    expect(await secureTokenStorage.readTokens()).toEqual(TOKENS);
  });
});

describe('PDFs', () => {
  const DOCUMENT = { fileName: 'INV-000001.pdf', content: new Uint8Array([1, 2]) };

  it('shares the written file as a PDF', async () => {
    await expoSharer.sharePdf(DOCUMENT);

    expect(jest.mocked(File).mock.results[0].value.write).toHaveBeenCalledWith(DOCUMENT.content);
    expect(shareAsync).toHaveBeenCalledWith(
      'file:///INV-000001.pdf',
      expect.objectContaining({ mimeType: 'application/pdf' }),
    );
  });

  it('does not treat a closed print dialog as a failure', async () => {
    jest.mocked(printAsync).mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

    await expect(expoSharer.printPdf(DOCUMENT)).resolves.toBeUndefined();
  });
});
