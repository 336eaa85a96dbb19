import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import { onTestFinished, vi } from 'vitest';
import { createDevContext } from '../../dev/dev-context.js';
import { jobDefinitions } from '../../src/api/jobs.js';
import { createApp } from '../../src/app.js';
import type { Clock } from '../../src/clock.js';
import type { AppConfig, AppContext } from '../../src/context.js';
import { JobRunner } from '../../src/jobs/job-runner.js';
import { createLogger } from '../../src/logger.js';
import { closeStorage, openStorage } from '../../src/storage.js';
import { executeWorkerTask } from '../../src/workers/worker-task.js';

class FakeClock implements Clock {
  private timeMs = Date.parse('2027-01-08T08:00:00Z');

  getTimeMs() {
    return this.timeMs;
  }

  advanceTime(durationMs: number) {
    this.timeMs += durationMs;
  }

  setTime(timestamp: string) {
    this.timeMs = Date.parse(timestamp);
  }
}

type Overrides = Partial<Omit<AppContext, 'config' | 'smsSender' | 'emailSender'>> & {
  config?: Partial<AppConfig>;
};

/** Starts the real app on a new database in a temporary directory; both end with the test. */
export async function createTestServer(overrides: Overrides = {}) {
  const clock = new FakeClock();
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'wislet-test-'));
  const defaults = createDevContext(await openStorage({ dataDirectory, clock }), createLogger('fatal'));
  const logLines: string[] = [];
  const context = {
    ...defaults,
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    imageDownloader: {
      downloadImage: () => Promise.reject(new Error('the test supplied no imageDownloader')),
    },
    ...overrides,
    config: { ...defaults.config, imageDownloadConcurrency: 0, ...overrides.config },
  };
  const httpServer = createApp(context).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
  const jobRunner = new JobRunner(context, jobDefinitions);

  onTestFinished(async () => {
    httpServer.close().closeAllConnections();
    await closeStorage(context);
    rmSync(dataDirectory, { recursive: true });
  });

  return {
    url,
    context,
    clock,
    logLines,
    guest: supertest(url),
    createClient: (accessToken: string) => supertest.agent(url).auth(accessToken, { type: 'bearer' }),
    runDueJobs: () => jobRunner.runDueJobs(),
    /** Starting a worker thread costs most of a second. Use this where the thread is not what is tested. */
    runWorkerTasksInline() {
      vi.spyOn(context.workerPools, 'runTask').mockImplementation((moduleUrl, functionName, input) =>
        executeWorkerTask(context.database, { moduleUrl: moduleUrl.href, functionName, input }),
      );
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;
