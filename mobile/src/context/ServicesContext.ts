import { createContext, useSyncExternalStore } from 'react';
import type { SessionState } from '../api/SessionStore';
import type { Services } from '../services/Services';
import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useSession(): SessionState {
  const { sessionStore } = useServices();
  return useSyncExternalStore(sessionStore.subscribe, sessionStore.getState);
}

/** It stays true while the session is expired, so that the user's screens stay mounted. */
export function useIsSignedIn(): boolean {
  return useSession().userId !== null;
}
