import type { AuthProvider } from 'react-admin';
import { endSession } from 'wislet-client/api';
import type { Session } from 'wislet-client/types';
import { convertToRequestError, RequestError } from './RequestError';
import { clearSession, findSession, saveSession } from './session';

export const authProvider: AuthProvider = {
  async login(session: Session) {
    if (session.user.role !== 'operator') {
      await endSession({ body: { refreshToken: session.refreshToken } });
      throw new RequestError('The console is for operators only.');
    }
    saveSession(session);
  },
  async logout() {
    const session = findSession();
    clearSession();
    if (session !== undefined) {
      // This browser is signed out even if the server cannot be reached.
      await Promise.allSettled([endSession({ body: { refreshToken: session.refreshToken } })]);
    }
  },
  checkAuth: () => (findSession() ? Promise.resolve() : Promise.reject(new Error('Sign in to continue.'))),
  checkError(error) {
    const requestError = convertToRequestError(error);
    return requestError.code === 'unauthenticated' ? Promise.reject(requestError) : Promise.resolve();
  },
  getIdentity() {
    const user = findSession()?.user;
    return Promise.resolve({ id: user?.id ?? '', fullName: user?.email ?? '' });
  },
};
