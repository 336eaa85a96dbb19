import { isAxiosError } from 'axios';
import { AppState, Platform, type NativeEventSubscription } from 'react-native';
import { registerDeviceToken, unregisterDeviceToken } from 'wislet-client/api';
import { SECOND_MS } from 'wislet-client/time';
import type { Notification } from 'wislet-client/types';
import type { SessionStore } from '../api/SessionStore';
import type { BackgroundPolling } from './backgroundPolling';
import { fetchNewNotifications } from './fetchNewNotifications';

const POLL_INTERVAL_MS = 30 * SECOND_MS;
const UNREGISTER_TIMEOUT_MS = 3 * SECOND_MS;

export type MessageHandler = (notification: Notification) => void;

export interface PushGateway {
  register(token: string): Promise<void>;
  unregister(): Promise<void>;
  /** Returns a function that removes handler. */
  onMessage(handler: MessageHandler): () => void;
}

interface Registration {
  token: string;
  isStoredOnServer: boolean;
  pollTimer: ReturnType<typeof setInterval>;
  appStateSubscription: NativeEventSubscription;
}

/** There is no push vendor: messages come from polling the inbox while the app is open and when it resumes. */
export class InboxPushGateway implements PushGateway {
  private readonly handlers = new Set<MessageHandler>();
  private registration: Registration | undefined;

  constructor(
    private readonly sessionStore: SessionStore,
    private readonly backgroundPolling: BackgroundPolling,
  ) {}

  async register(token: string): Promise<void> {
    this.stopForegroundPolling();
    const pollIfActive = (): void => {
      if (AppState.currentState === 'active') {
        void this.pollInbox();
      }
    };
    this.registration = {
      token,
      isStoredOnServer: false,
      pollTimer: setInterval(pollIfActive, POLL_INTERVAL_MS),
      appStateSubscription: AppState.addEventListener('change', pollIfActive),
    };
    await Promise.all([this.pollInbox(), this.backgroundPolling.startPolling()]);
  }

  async unregister(): Promise<void> {
    const token = this.registration?.token;
    this.stopForegroundPolling();
    await this.backgroundPolling.stopPolling();
    if (token !== undefined && this.sessionStore.getTokens() !== null) {
      await unregisterDeviceToken({ path: { token }, timeout: UNREGISTER_TIMEOUT_MS, throwOnError: false });
    }
  }

  onMessage(handler: MessageHandler): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  private stopForegroundPolling(): void {
    clearInterval(this.registration?.pollTimer);
    this.registration?.appStateSubscription.remove();
    this.registration = undefined;
  }

  private async storeTokenOnServer(): Promise<void> {
    const { registration } = this;
    if (registration?.isStoredOnServer === false) {
      const platform = Platform.OS === 'ios' ? 'ios' : 'android';
      const { error } = await registerDeviceToken({
        body: { token: registration.token, platform },
        throwOnError: false,
      });
      registration.isStoredOnServer = error === undefined;
    }
  }

  private async pollInbox(): Promise<void> {
    try {
      const [notifications] = await Promise.all([
        fetchNewNotifications(this.sessionStore),
        this.storeTokenOnServer(),
      ]);
      for (const notification of notifications) {
        this.handlers.forEach((handler) => handler(notification));
      }
    } catch (error) {
      // The next poll repeats a failed request.
      if (!isAxiosError(error)) {
        throw error;
      }
    }
  }
}
