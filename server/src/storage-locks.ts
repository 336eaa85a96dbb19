import path from 'node:path';
import { SECOND_MS } from './clock.js';
import { acquireFileLock, type FileLock } from './database/file-lock.js';

type LockName = 'server' | 'backup';

// isLockHeld takes the lock for an instant, so acquireLock must not fail at once.
const LOCK_TIMEOUT_MS = SECOND_MS;

function getLockPath(dataDirectory: string, lockName: LockName): string {
  return path.join(dataDirectory, `${lockName}.lock`);
}

/** One server and one backup at a time may use dataDirectory. */
export function acquireLock(dataDirectory: string, lockName: LockName): FileLock {
  const lock = acquireFileLock(getLockPath(dataDirectory, lockName), LOCK_TIMEOUT_MS);
  if (lock === undefined) {
    throw new Error(`another ${lockName} is running on DATA_DIRECTORY ${dataDirectory}`);
  }
  return lock;
}

export function isLockHeld(dataDirectory: string, lockName: LockName): boolean {
  const lock = acquireFileLock(getLockPath(dataDirectory, lockName), 0);
  lock?.releaseLock();
  return lock === undefined;
}
