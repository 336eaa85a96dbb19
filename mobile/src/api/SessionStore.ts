import type { Session } from 'wislet-client/types';
import type { StoredTokens, TokenStorage } from '../services/TokenStorage';
import { OFFLINE_CACHE_KEY, UserStorage } from '../storage/UserStorage';

// The session can end during a background poll, in a process that never shows a screen.
const EXPIRED_USER_ID_KEY = 'expiredUserId';
const SIGN_IN_METHOD_KEY = 'signInMethod';

export type SignInMethod = 'phone' | 'email';

export interface SessionState {
  userId: string | null;
  userStorage: UserStorage;
  /** The app remounts when it changes, which drops every screen and cached response of the previous user. */
  signOutCount: number;
  /**
   * The server ended the session. userId stays, and with it that user's screens and drafts, until they sign in
   * again, someone else does, or they go on as a guest.
   */
  isExpired: boolean;
}

/** Holds the tokens outside React, because the API client and the background task need them too. */
export class SessionStore {
  private tokens: StoredTokens | null = null;
  private signInMethod: SignInMethod = 'phone';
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

  /** How the current user can sign in. It outlives an expired session, which erases their phone and email. */
  getSignInMethod(): SignInMethod {
    return this.signInMethod;
  }

  /** A read can fail while the keychain is locked. The app then starts signed out, and deletes nothing. */
  async restoreSession(): Promise<void> {
    const [tokens, expiredUserId] = await Promise.all([
      this.tokenStorage.readTokens().catch(() => null),
      this.guestStorage.getItem(EXPIRED_USER_ID_KEY).catch(() => null),
    ]);
    if (this.tokens !== null) {
      return;
    }
    if (tokens !== null) {
      this.applyTokens(tokens);
    } else if (expiredUserId !== null) {
      this.setUser(expiredUserId, true);
    }
    const signInMethod = await this.state.userStorage.getItem(SIGN_IN_METHOD_KEY).catch(() => null);
    this.signInMethod = signInMethod === 'email' ? 'email' : 'phone';
  }

  /** Stores the tokens before their first use, which revokes the previous pair on the server. */
  async saveSession({ accessToken, refreshToken, user }: Session): Promise<void> {
    const tokens = { accessToken, refreshToken, userId: user.id };
    if (this.state.isExpired) {
      await (user.id === this.state.userId
        ? this.guestStorage.removeItem(EXPIRED_USER_ID_KEY)
        : this.clearSession());
    }
    await this.tokenStorage.writeTokens(tokens);
    this.applyTokens(tokens);
    this.signInMethod = user.phone === null ? 'email' : 'phone';
    void this.state.userStorage.setItem(SIGN_IN_METHOD_KEY, this.signInMethod).catch(() => undefined);
  }

  /** While handler is set, it ends a session that the server refuses, which is then not reported as expired. */
  setRevocationHandler(handler: (() => Promise<void>) | undefined): void {
    this.revocationHandler = handler;
  }

  endRefusedSession(): Promise<void> {
    return this.revocationHandler?.() ?? this.expireSession();
  }

  async clearSession(): Promise<void> {
    const { userStorage, signOutCount } = this.state;
    this.tokens = null;
    this.revocationHandler = undefined;
    this.setState({
      userId: null,
      userStorage: new UserStorage(null),
      signOutCount: signOutCount + 1,
      isExpired: false,
    });
    await Promise.all([
      this.tokenStorage.deleteTokens(),
      userStorage.eraseItems(),
      this.guestStorage.removeItem(EXPIRED_USER_ID_KEY),
    ]);
  }

  /** The offline cache is erased at once, because the account may have been deleted or its phone stolen. */
  private async expireSession(): Promise<void> {
    const { userId, userStorage } = this.state;
    if (userId === null) {
      return;
    }
    this.tokens = null;
    this.setUser(userId, true);
    await Promise.all([
      this.tokenStorage.deleteTokens(),
      userStorage.removeItem(OFFLINE_CACHE_KEY),
      this.guestStorage.setItem(EXPIRED_USER_ID_KEY, userId),
    ]);
  }

  private applyTokens(tokens: StoredTokens): void {
    this.tokens = tokens;
    this.setUser(tokens.userId, false);
  }

  private setUser(userId: string, isExpired: boolean): void {
    if (userId !== this.state.userId) {
      this.setState({ ...this.state, userId, userStorage: new UserStorage(userId), isExpired });
    } else if (isExpired !== this.state.isExpired) {
      this.setState({ ...this.state, isExpired });
    }
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }
}
