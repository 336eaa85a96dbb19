import pretty from 'pino-pretty';
import { systemClock } from '#clock.js';
import { createLogger } from '#logger.js';
import { runEntryPoint } from '#run-entry-point.js';
import { startServer, waitForShutdownSignal } from '#server.js';
import { acquireLock } from '#storage-locks.js';
import { openStorage } from '#storage.js';
import { loadDemoData } from './demo-data.js';
import { createDevApp } from './dev-app.js';
import { createDevContext, DEV_DATA_DIRECTORY } from './dev-context.js';
import { TEST_OPERATOR, TEST_SELLER, TEST_SHOPPER } from './test-logins.js';

await runEntryPoint(async () => {
  const storage = await openStorage({ dataDirectory: DEV_DATA_DIRECTORY, clock: systemClock });
  const context = createDevContext(storage, createLogger('info', pretty({ singleLine: true, sync: true })));
  const lock = acquireLock(DEV_DATA_DIRECTORY, 'server');
  await loadDemoData(context);

  // A phone on the same network must reach the server, so it listens on every interface.
  const server = await startServer(context, createDevApp(context), {
    host: '0.0.0.0',
    port: Number(process.env.PORT ?? 3000),
  });
  console.log(`
  API       http://localhost:${server.port}
  Console   http://localhost:${server.port}/console/
  Shopper   ${TEST_SHOPPER.email} / ${TEST_SHOPPER.password}
  Seller    ${TEST_SELLER.email} / ${TEST_SELLER.password}
  Operator  ${TEST_OPERATOR.email} / ${TEST_OPERATOR.password}
  SMS and email codes are printed here.
`);
  await waitForShutdownSignal();
  await server.stopServer();
  lock.releaseLock();
});
