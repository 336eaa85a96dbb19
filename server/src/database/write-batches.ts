import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Database } from './database.js';

// Indexing and committing a batch take about as long again.
const BATCH_DURATION_MS = 5;

/**
 * Calls writeRecord once for each distinct id, and returns the sum of its results. Each batch has its own
 * transaction, and requests are served between batches.
 */
export async function writeInBatches(
  database: Database,
  ids: string[],
  writeRecord: (id: string) => number,
): Promise<number> {
  const remainingIds = new Set(ids);
  let changedCount = 0;
  while (remainingIds.size > 0) {
    await yieldToEventLoop();
    await database.waitUntilWritable();
    const deadlineMs = performance.now() + BATCH_DURATION_MS;
    database.runTransaction(() => {
      for (const id of remainingIds) {
        remainingIds.delete(id);
        changedCount += writeRecord(id);
        if (performance.now() >= deadlineMs) {
          break;
        }
      }
    });
  }
  // Otherwise the audit entry would be written in the same turn as the last batch.
  await yieldToEventLoop();
  return changedCount;
}
