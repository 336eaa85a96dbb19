import { ApiError } from '#http/api-error.js';

/** Bounds a worker thread's queue by refusing operations beyond maxPendingCount. */
export class LoadShedder {
  private pendingCount = 0;

  constructor(private readonly maxPendingCount: number) {}

  async runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (this.pendingCount >= this.maxPendingCount) {
      throw new ApiError(
        'server_busy',
        `${this.pendingCount} searches are already pending; retry the request`,
        { retryAfterSeconds: 2 },
      );
    }
    this.pendingCount++;
    try {
      return await operation();
    } finally {
      this.pendingCount--;
    }
  }
}
