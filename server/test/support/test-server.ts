import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import { onTestFinished, vi } from 'vitest';
import { jobDefinitions } from '#api/jobs.js';
import { createApp } from '#app.js';
import type { Clock } from '#clock.js';
import type { AppConfig, AppContext } from '#context.js';
import { Database } from '#database/database.js';
import { runMigrations } from '#database/migrations.js';
import { JobRunner } from '#jobs/job-runner.js';
import { createLogger } from '#logger.js';
import { closeStorage, DATABASE_FILE_NAME, openStorage } from '#storage.js';
import { executeWorkerCall } from '#workers/worker-call.js';
import { createDevContext } from '../../dev/dev-context.js';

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

// Running the migrations takes longer than most tests, so each test starts from a copy of their result.
const migratedDatabase = new Database(':memory:');
await runMigrations(migratedDatabase);

function createTestDataDirectory() {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'wislet-test-'));
  writeFileSync(path.join(dataDirectory, DATABASE_FILE_NAME), migratedDatabase.connection.serialize());
  return dataDirectory;
}

type Overrides = Partial<Omit<AppContext, 'config' | 'smsSender' | 'emailSender'>> & {
  config?: Partial<AppConfig>;
};

/** Starts the real app on a new database in a temporary directory; both end in registerCleanup's hook. */
export async function createTestServer(overrides: Overrides = {}, registerCleanup = onTestFinished) {
  const clock = new FakeClock();
  const dataDirectory = overrides.dataDirectory ?? createTestDataDirectory();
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

  registerCleanup(async () => {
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
      vi.spyOn(context.workerPools, 'runCall').mockImplementation((call) =>
        executeWorkerCall(context.database, call),
      );
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;
