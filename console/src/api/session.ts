import type { Session } from 'wislet-client/types';

const STORAGE_KEY = 'wislet.console.session';

/** Reads storage each time, so every open tab uses the newest token pair. */
export function findSession(): Session | undefined {
  const json = localStorage.getItem(STORAGE_KEY);
  return json === null ? undefined : (JSON.parse(json) as Session);
}

export function saveSession(session: Session): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(session));
}

export function clearSession(): void {
  localStorage.removeItem(STORAGE_KEY);
}
