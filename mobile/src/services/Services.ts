import type { SessionStore } from '../api/SessionStore';
import type { CrashReporter } from './CrashReporter';
import type { DeviceSystem } from './DeviceSystem';
import type { LocalNotifier } from './LocalNotifier';
import type { PhotoPicker } from './PhotoPicker';
import type { PushGateway } from './PushGateway';
import type { Sharer } from './Sharer';

/** Everything that an entry point hands to the app. */
export interface Services {
  /** The API's origin, without a trailing slash. */
  apiUrl: string;
  /** The build's version, such as `1.2.0`. */
  appVersion: string;
  sessionStore: SessionStore;
  pushGateway: PushGateway;
  localNotifier: LocalNotifier;
  photoPicker: PhotoPicker;
  sharer: Sharer;
  deviceSystem: DeviceSystem;
  crashReporter: CrashReporter;
}
