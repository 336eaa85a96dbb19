import AsyncStorage from '@react-native-async-storage/async-storage';
import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { expoSharer } from '../../src/services/Sharer';
import { secureTokenStorage } from '../../src/services/TokenStorage';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  setItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(() => ({ create: jest.fn() })),
  File: jest.fn((_directory, name) => ({ uri: `file:///${name}`, create: jest.fn(), write: jest.fn() })),
}));

describe('token storage', () => {
  const TOKENS = { userId: '1', accessToken: 'access', refreshToken: 'refresh' };
  beforeEach(() => jest.mocked(SecureStore.getItemAsync).mockResolvedValue(JSON.stringify(TOKENS)));

  it('stores tokens so that a locked iPhone can read them', async () => {
    await secureTokenStorage.writeTokens(TOKENS);

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('tokens', JSON.stringify(TOKENS), {
      keychainAccessible: 'after-first-unlock',
    });
  });

  it('reads back what it stored', async () => {
    await secureTokenStorage.writeTokens(TOKENS);

    expect(await secureTokenStorage.readTokens()).toEqual(TOKENS);
  });

  it('deletes the tokens that an earlier installation left in the keychain', async () => {
    expect(await secureTokenStorage.readTokens()).toBeNull();
    expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('tokens', expect.anything());
  });

  it('keeps the session of an upgraded installation', async () => {
    await AsyncStorage.setItem('device:installationId', 'written-by-an-earlier-release');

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
