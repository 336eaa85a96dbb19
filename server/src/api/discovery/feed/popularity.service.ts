import { DAY_MS } from '#clock.js';
import type { StorageContext } from '#storage.js';
import { addPopularityScore } from './feed.repository.js';
import { WEIGHT_BY_SIGNAL_KIND } from './signal-weights.js';

// Changing either constant needs a migration that rescales the stored scores.
const DECAY_EPOCH_MS = Date.parse('2027-01-01T00:00:00Z');
const HALF_LIFE_MS = 30 * DAY_MS;

/** Uses forward decay: a new signal's weight doubles every HALF_LIFE_MS, so stored scores are never rewritten. */
export function recordPopularitySignal(
  { database, clock }: StorageContext,
  kind: 'view' | 'save' | 'order',
  productId: string,
): void {
  const recencyFactor = 2 ** ((clock.getTimeMs() - DECAY_EPOCH_MS) / HALF_LIFE_MS);
  addPopularityScore(database, productId, WEIGHT_BY_SIGNAL_KIND[kind] * recencyFactor);
}
