import appConfig from '../app.json';
import { configureApiClient } from '../src/api/configureApiClient';
import { SessionStore } from '../src/api/SessionStore';
import { convertToPixels, type CropRegion } from '../src/domain/cropRegion';
import type { LocalNotifier } from '../src/services/LocalNotifier';
import type { PhotoPicker, PhotoResult } from '../src/services/PhotoPicker';
import { InboxPushGateway } from '../src/services/PushGateway';
import type { Services } from '../src/services/Services';
import type { PdfDocument, Sharer } from '../src/services/Sharer';
import type { StoredTokens, TokenStorage } from '../src/services/TokenStorage';
import { FakePushGateway } from './FakePushGateway';

const TOKENS_KEY = 'tokens';

function doNothing(): Promise<void> {
  return Promise.resolve();
}

function logAction(...details: unknown[]): Promise<void> {
  console.info(...details);
  return Promise.resolve();
}

const tokenStorage: TokenStorage = {
  readTokens: () =>
    Promise.resolve(JSON.parse(localStorage.getItem(TOKENS_KEY) ?? 'null') as StoredTokens | null),
  writeTokens(tokens) {
    localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
    return Promise.resolve();
  },
  deleteTokens() {
    localStorage.removeItem(TOKENS_KEY);
    return Promise.resolve();
  },
};

const localNotifier: LocalNotifier = {
  getPermissionStatus: () => Promise.resolve('granted'),
  requestPermission: doNothing,
  showNotification: (notification) => logAction('Notification', notification),
  dismissNotifications: doNothing,
  takeLaunchTarget: () => undefined,
  onTap: () => () => undefined,
};

function pickFile(): Promise<PhotoResult> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      resolve(file ? { status: 'picked', uri: URL.createObjectURL(file) } : { status: 'cancelled' });
    };
    input.click();
  });
}

async function cropPhoto(uri: string, region: CropRegion): Promise<string> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const { originX, originY, width, height } = convertToPixels(region, bitmap);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, -originX, -originY);
  return URL.createObjectURL(await canvas.convertToBlob());
}

/** The camera always reports a denied permission, to show that state. */
const photoPicker: PhotoPicker = {
  pickPhoto: (source) => (source === 'camera' ? Promise.resolve({ status: 'denied' }) : pickFile()),
  recoverPendingPhoto: () => Promise.resolve({ status: 'cancelled' }),
  cropPhoto,
  createFormPart: async (uri) => (await fetch(uri)).blob(),
};

function openPdf({ content }: PdfDocument): Promise<void> {
  window.open(URL.createObjectURL(new Blob([content], { type: 'application/pdf' })));
  return Promise.resolve();
}

const sharer: Sharer = {
  shareText: (message) => navigator.clipboard.writeText(message),
  sharePdf: openPdf,
  printPdf: openPdf,
};

/** Stand-ins for the device. In the browser's console, `pushGateway.emitTestMessage()` raises a message. */
export function createBrowserServices(apiUrl: string): Services {
  const sessionStore = new SessionStore(tokenStorage);
  configureApiClient(apiUrl, sessionStore);
  const pushGateway = new FakePushGateway(
    new InboxPushGateway(sessionStore, { startPolling: doNothing, stopPolling: doNothing }),
  );
  Object.assign(window, { pushGateway });
  return {
    apiUrl,
    appVersion: appConfig.expo.version,
    sessionStore,
    pushGateway,
    localNotifier,
    photoPicker,
    sharer,
    deviceSystem: {
      openSettings: () => logAction('Open settings'),
      openUrl: (url) => Promise.resolve(window.open(url)),
      applyLayoutDirection: doNothing,
      deleteUserFiles: () => undefined,
    },
    crashReporter: { reportError: console.error },
  };
}
