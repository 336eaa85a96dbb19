import { preloadSearchIndex } from './api/discovery/search/search.tasks.js';
import { SECOND_MS, systemClock } from './clock.js';
import { parseServerEnvironment } from './config.js';
import { createLogger } from './logger.js';
import { runEntryPoint } from './run-entry-point.js';
import { acquireLock } from './storage-locks.js';
import { createDataDirectory, openStorage } from './storage.js';

const EMAIL_DRAIN_TIMEOUT_MS = 2 * SECOND_MS;

await runEntryPoint(async () => {
  const environment = parseServerEnvironment(process.env);
  const logger = createLogger('info');
  createDataDirectory(environment.DATA_DIRECTORY);
  // A second server would run every job twice, and could migrate the database under the first.
  const lock = acquireLock(environment.DATA_DIRECTORY, 'server');
  const storage = await openStorage({ dataDirectory: environment.DATA_DIRECTORY, clock: systemClock });
  // Only search depends on the index, and each search retries a failed load.
  preloadSearchIndex(storage.workerPools).catch((error: unknown) =>
    logger.error({ error }, 'search index failed to load'),
  );

  // These take about as long to import as the index takes to load, so they are imported meanwhile.
  const { createApp } = await import('./app.js');
  const { createProductionContext } = await import('./production-context.js');
  const { startServer, waitForShutdownSignal } = await import('./server.js');

  const context = createProductionContext(environment, storage, logger);
  const server = await startServer(context, createApp(context), {
    host: environment.HOST,
    port: environment.PORT,
  });
  const shutdownSignal = waitForShutdownSignal();
  logger.info({ host: environment.HOST, port: server.port }, 'server started');

  await shutdownSignal;
  await server.stopServer();
  lock.releaseLock();
  logger.info('server stopped');
  // Only an email, which no request awaits, can still keep the process alive.
  setTimeout(() => process.exit(0), EMAIL_DRAIN_TIMEOUT_MS).unref();
});
