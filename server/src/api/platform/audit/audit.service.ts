import type { Database } from '#database/database.js';
import { ApiError } from '#http/api-error.js';
import type { NewAuditEntry } from '#http/route-services.js';
import { deleteAuditEntry, insertAuditEntry } from './audit.repository.js';

/** Commits write and its audit entry together, so a crash or a full disk leaves both or neither. */
export function runAuditedWrite(database: Database, entry: NewAuditEntry, write: () => unknown): unknown {
  return database.runTransaction(() => {
    const result = write();
    insertAuditEntry(database, entry);
    return result;
  });
}

/** write commits in several steps, so the entry goes first and an interrupted write is still recorded. */
export async function runAuditedMultiStepWrite(
  database: Database,
  entry: NewAuditEntry,
  write: () => unknown,
): Promise<unknown> {
  const entryId = insertAuditEntry(database, entry);
  try {
    return await write();
  } catch (error) {
    if (error instanceof ApiError) {
      deleteAuditEntry(database, entryId);
    }
    throw error;
  }
}
