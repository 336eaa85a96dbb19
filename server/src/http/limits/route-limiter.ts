import { type Clock, DAY_MS } from '#clock.js';
import { DEFAULT_RATE_LIMIT_PER_MINUTE } from '#config.js';
import type { Route } from '#http/route.js';
import type { AuthenticatedUser } from '#roles.js';
import { FairQueue, type QueueLimits } from './fair-queue.js';
import { QuotaCounter } from './quota-counter.js';

/** Holds the state of the queues and quotas that routes declare. */
export class RouteLimiter {
  private readonly queuesByLimits = new Map<QueueLimits, FairQueue>();
  private readonly quotaCounter: QuotaCounter;
  /** A rate limit above the default, as in a load test, raises a client's other limits by the same factor. */
  private readonly scale: number;

  constructor(clock: Clock, rateLimitPerMinute: number) {
    this.quotaCounter = new QuotaCounter(clock);
    this.scale = Math.ceil(rateLimitPerMinute / DEFAULT_RATE_LIMIT_PER_MINUTE);
  }

  /** Throws a 429 if the route's quota is reached. Returns the function to call if the write fails. */
  reserveQuota(
    { operationId, quota }: Route,
    user: AuthenticatedUser | undefined,
    getClientAddress: () => string,
  ): (() => void) | undefined {
    if (quota === undefined || user?.role === 'operator') {
      return undefined;
    }
    const { perUser = Infinity, perAddress = Infinity, windowMs = DAY_MS } = quota;
    return this.quotaCounter.reserveWrite([
      { key: `${operationId} user ${user?.id ?? ''}`, maxCount: perUser * this.scale, windowMs },
      { key: `${operationId} address ${getClientAddress()}`, maxCount: perAddress * this.scale, windowMs },
    ]);
  }

  /** Routes that declare the same object share one queue. */
  getQueue(limits: QueueLimits): FairQueue {
    let queue = this.queuesByLimits.get(limits);
    if (queue === undefined) {
      queue = new FairQueue({
        concurrency: limits.concurrency,
        clientConcurrency: limits.clientConcurrency * this.scale,
        maxClientWaitingCount: limits.maxClientWaitingCount * this.scale,
      });
      this.queuesByLimits.set(limits, queue);
    }
    return queue;
  }
}
