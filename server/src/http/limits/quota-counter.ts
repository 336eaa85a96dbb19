import { LRUCache } from 'lru-cache';
import { type Clock, HOUR_MS } from '#clock.js';
import { createLimitError } from '#http/api-error.js';

// About 20 MB. Beyond it, the least recently used count starts again.
const MAX_WINDOW_COUNT = 100_000;

export interface QuotaBucket {
  key: string;
  maxCount: number;
  windowMs: number;
}

interface QuotaWindow {
  count: number;
  startMs: number;
}

/** Counts successful writes in memory. A bucket's window starts with its first write. */
export class QuotaCounter {
  private readonly windowsByKey = new LRUCache<string, QuotaWindow>({ max: MAX_WINDOW_COUNT });

  constructor(private readonly clock: Clock) {}

  /** Counts a write before it runs, so that parallel writes cannot exceed a quota. Returns a function that undoes it. */
  reserveWrite(buckets: QuotaBucket[]): () => void {
    const windows = buckets.map((bucket) => this.getOpenWindow(bucket));
    windows.forEach((window) => window.count++);
    return () => windows.forEach((window) => window.count--);
  }

  /** Throws if the bucket is full. */
  private getOpenWindow({ key, maxCount, windowMs }: QuotaBucket): QuotaWindow {
    const nowMs = this.clock.getTimeMs();
    let window = this.windowsByKey.get(key);
    // The difference is negative after a clock correction.
    if (window === undefined || Math.abs(nowMs - window.startMs) >= windowMs) {
      window = { count: 0, startMs: nowMs };
      this.windowsByKey.set(key, window);
    }
    if (window.count >= maxCount) {
      const detail = `the quota of ${maxCount} in ${windowMs / HOUR_MS} h is reached`;
      throw createLimitError('quota_reached', detail, window.startMs + windowMs - nowMs);
    }
    return window;
  }
}
