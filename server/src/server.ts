import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Express } from 'express';
import { jobDefinitions } from './api/jobs.js';
import { SECOND_MS } from './clock.js';
import type { AppContext } from './context.js';
import { Checkpointer } from './database/checkpointer.js';
import { createHttpServer } from './http/create-http-server.js';
import { JobRunner } from './jobs/job-runner.js';
import { closeStorage } from './storage.js';

const SHUTDOWN_TIMEOUT_MS = 20 * SECOND_MS;
// Longer than Caddy's 2-minute upstream keep-alive, so the proxy never reuses a connection that is closing.
const KEEP_ALIVE_TIMEOUT_MS = 130 * SECOND_MS;
// Past Node's default of 511, one client's burst would make other clients' connections wait a second to be retried.
const CONNECTION_BACKLOG = 4096;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 50;

export interface RunningServer {
  port: number;
  /** Finishes the requests and jobs in progress, then closes the database. */
  stopServer: () => Promise<void>;
}

export async function startServer(
  context: AppContext,
  app: Express,
  address: { host: string; port: number },
): Promise<RunningServer> {
  const httpServer = createHttpServer(app, { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }).listen({
    ...address,
    backlog: CONNECTION_BACKLOG,
  });
  await once(httpServer, 'listening');
  const jobRunner = new JobRunner(context, jobDefinitions);
  jobRunner.startPolling();
  const checkpointer = new Checkpointer(context);
  checkpointer.startPolling();

  async function stopServer(): Promise<void> {
    // close() ends only the connections that are idle at that moment.
    const timer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_CHECK_INTERVAL_MS);
    await Promise.all([
      once(httpServer.close(), 'close'),
      jobRunner.stopPolling(),
      checkpointer.stopPolling(),
    ]);
    clearInterval(timer);
    await closeStorage(context);
  }

  return { port: (httpServer.address() as AddressInfo).port, stopServer };
}

export async function waitForShutdownSignal(): Promise<void> {
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  // An interrupted job stays queued, so exiting after the timeout loses nothing.
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
}
