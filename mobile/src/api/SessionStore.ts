import type { Session } from 'wislet-client/types';
import type { StoredTokens, TokenStorage } from '../services/TokenStorage';
import { UserStorage } from '../storage/UserStorage';

// The session can end during a background poll, in a process that never shows a screen.
const UNEXPLAINED_EXPIRY_KEY = 'hasUnexplainedExpiry';

export interface SessionState {
  userId: string | null;
  userStorage: UserStorage;
  /** The app remounts when it changes, which drops every screen and cached response of the previous user. */
  signOutCount: number;
  /** The server ended the last session, so the app asks for sign-in. */
  isExpired: boolean;
}

/** Holds the tokens outside React, because the API client and the background task need them too. */
export class SessionStore {
  private tokens: StoredTokens | null = null;
  private state: SessionState = {
    userId: null,
    userStorage: new UserStorage(null),
    signOutCount: 0,
    isExpired: false,
  };
  private readonly guestStorage = new UserStorage(null);
  private readonly listeners = new Set<() => void>();
  private revocationHandler: (() => Promise<void>) | undefined;

  constructor(private readonly tokenStorage: TokenStorage) {}

  readonly getState = (): SessionState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getTokens(): StoredTokens | null {
    return this.tokens;
  }

  /** A read can fail while the keychain is locked. The app then starts signed out, and deletes nothing. */
  async restoreSession(): Promise<void> {
    const [tokens, unexplainedExpiry] = await Promise.all([
      this.tokenStorage.readTokens().catch(() => null),
      this.guestStorage.getItem(UNEXPLAINED_EXPIRY_KEY).catch(() => null),
    ]);
    if (this.tokens !== null) {
      return;
    }
    if (tokens !== null) {
      this.applyTokens(tokens);
    } else if (unexplainedExpiry !== null) {
      this.setState({ ...this.state, isExpired: true });
    }
  }

  /** Stops later launches from reporting the expiry again. */
  markExpiryExplained(): Promise<void> {
    return this.guestStorage.removeItem(UNEXPLAINED_EXPIRY_KEY);
  }

  /** Stores the tokens before their first use, which revokes the previous pair on the server. */
  async saveSession({ accessToken, refreshToken, user }: Session): Promise<void> {
    const tokens = { accessToken, refreshToken, userId: user.id };
    await this.tokenStorage.writeTokens(tokens);
    this.applyTokens(tokens);
  }

  /** While handler is set, it ends a session that the server refuses, which is then not reported as expired. */
  setRevocationHandler(handler: (() => Promise<void>) | undefined): void {
    this.revocationHandler = handler;
  }

  endRefusedSession(): Promise<void> {
    return this.revocationHandler?.() ?? this.clearSession('expired');
  }

  async clearSession(reason: 'signed_out' | 'expired'): Promise<void> {
    const { userStorage, signOutCount } = this.state;
    this.tokens = null;
    this.revocationHandler = undefined;
    this.setState({
      userId: null,
      userStorage: new UserStorage(null),
      signOutCount: signOutCount + 1,
      isExpired: reason === 'expired',
    });
    await Promise.all([
      this.tokenStorage.deleteTokens(),
      userStorage.eraseItems(),
      reason === 'expired' && this.guestStorage.setItem(UNEXPLAINED_EXPIRY_KEY, 'true'),
    ]);
  }

  private applyTokens(tokens: StoredTokens): void {
    this.tokens = tokens;
    if (tokens.userId !== this.state.userId) {
      this.setState({
        ...this.state,
        userId: tokens.userId,
        userStorage: new UserStorage(tokens.userId),
        isExpired: false,
      });
    }
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }
}
