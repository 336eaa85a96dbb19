import { ApiError } from '#http/api-error.js';

export interface QueueLimits {
  concurrency: number;
  clientConcurrency: number;
  maxClientWaitingCount: number;
}

/** For the console's search fields, which send a request at each pause in typing. */
export const OPERATOR_SEARCH_QUEUE: QueueLimits = {
  concurrency: 2,
  clientConcurrency: 1,
  maxClientWaitingCount: 16,
};

/** For the routes that call a function made by defineConsoleRead. */
export const CONSOLE_READ_QUEUE: QueueLimits = {
  concurrency: 2,
  clientConcurrency: 1,
  maxClientWaitingCount: 16,
};

// The whole queue holds as many operations as this many clients can add.
const FULL_CLIENT_COUNT = 8;

interface ClientState {
  runningCount: number;
  waiters: { resolve: () => void; reject: (error: ApiError) => void }[];
}

/** A bounded queue that serves its clients round-robin, so that one client's backlog delays only that client. */
export class FairQueue {
  /** The client that was served least recently is first. */
  private readonly clientsByKey = new Map<string, ClientState>();
  private runningCount = 0;
  private waitingCount = 0;

  constructor(private readonly limits: QueueLimits) {}

  async runOperation<Result>(clientKey: string, operation: () => Promise<Result>): Promise<Result> {
    const client = this.clientsByKey.get(clientKey) ?? { runningCount: 0, waiters: [] };
    this.clientsByKey.set(clientKey, client);
    await this.acquireSlot(client);
    try {
      return await operation();
    } finally {
      client.runningCount--;
      this.runningCount--;
      // Moves the client to the end.
      this.clientsByKey.delete(clientKey);
      this.clientsByKey.set(clientKey, client);
      this.startWaiters();
    }
  }

  private acquireSlot(client: ClientState): Promise<void> {
    const { maxClientWaitingCount } = this.limits;
    if (client.waiters.length >= maxClientWaitingCount) {
      throw new ApiError(
        'rate_limited',
        `${maxClientWaitingCount} requests of this client are already queued`,
      );
    }
    return new Promise((resolve, reject) => {
      client.waiters.push({ resolve, reject });
      this.waitingCount++;
      this.startWaiters();
      if (this.waitingCount > maxClientWaitingCount * FULL_CLIENT_COUNT) {
        this.rejectFromLongestBacklog();
      }
    });
  }

  /** Also removes the idle clients. */
  private startWaiters(): void {
    const { concurrency, clientConcurrency } = this.limits;
    for (const [clientKey, client] of this.clientsByKey) {
      const hasFreeSlot = this.runningCount < concurrency && client.runningCount < clientConcurrency;
      const waiter = hasFreeSlot ? client.waiters.shift() : undefined;
      if (waiter !== undefined) {
        this.waitingCount--;
        this.runningCount++;
        client.runningCount++;
        waiter.resolve();
      } else if (client.runningCount === 0 && client.waiters.length === 0) {
        this.clientsByKey.delete(clientKey);
      }
    }
  }

  private rejectFromLongestBacklog(): void {
    const { waiters } = [...this.clientsByKey.values()].reduce((longest, client) =>
      client.waiters.length >= longest.waiters.length ? client : longest,
    );
    this.waitingCount--;
    waiters.pop()?.reject(new ApiError('server_busy', `${this.waitingCount} requests are already queued`));
  }
}
