import type { InterestSignal } from './interests.repository.js';
import { WEIGHT_BY_SIGNAL_KIND } from './signal-weights.js';

// The least summed weight that gives affinity 1, so that a single view does not dominate the ranking.
const MIN_FULL_AFFINITY_WEIGHT = 3;

/** Returns the affinity, from 0 to 1, for each store or category that getKey names, strongest first. */
export function calculateAffinities<Key>(
  signals: InterestSignal[],
  getKey: (signal: InterestSignal) => Key | null,
): Map<Key, number> {
  const weightsByKey = new Map<Key, number>();
  for (const signal of signals) {
    const key = getKey(signal);
    if (key !== null) {
      weightsByKey.set(key, (weightsByKey.get(key) ?? 0) + WEIGHT_BY_SIGNAL_KIND[signal.kind]);
    }
  }
  const maxWeight = Math.max(MIN_FULL_AFFINITY_WEIGHT, ...weightsByKey.values());
  return new Map(
    [...weightsByKey]
      .sort(([, firstWeight], [, secondWeight]) => secondWeight - firstWeight)
      // The square root compresses the range, which raises the lower affinities.
      .map(([key, weight]) => [key, Math.sqrt(weight / maxWeight)]),
  );
}
