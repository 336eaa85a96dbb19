// The same routes on an in-memory database, for the app's tests, the console's tests and screenshots.
// It prints its URL, and stops when its standard input closes. With --demo it loads the demo data.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express from 'express';
import { createEmailUser } from '#api/accounts/auth/passwords.service.js';
import { systemClock } from '#clock.js';
import { createLogger } from '#logger.js';
import { startServer } from '#server.js';
import { openStorage } from '#storage.js';
import { createTestOperator, loadDemoData } from './demo-data.js';
import { createDevApp } from './dev-app.js';
import { createDevContext } from './dev-context.js';
import { TEST_OPERATOR } from './test-logins.js';

const dataDirectory = mkdtempSync(path.join(tmpdir(), 'wislet-'));
const storage = await openStorage({ dataDirectory, clock: systemClock, databasePath: ':memory:' });
const context = createDevContext(storage, createLogger('error', process.stderr));
context.config.imageDownloadConcurrency = 0;
await (process.argv.includes('--demo') ? loadDemoData(context) : createTestOperator(context));

const app = express()
  .get('/dev/sent-messages', (_request, response) => {
    response.json([...context.smsSender.sentMessages, ...context.emailSender.sentMessages]);
  })
  .post('/dev/operators', async (_request, response) => {
    const operator = { ...TEST_OPERATOR, email: `${randomUUID()}@wislet.test` };
    await createEmailUser(context, 'operator', { ...operator, locale: 'en' });
    response.json(operator);
  })
  .use(createDevApp(context));
const server = await startServer(context, app, { host: '127.0.0.1', port: Number(process.env.PORT ?? 0) });
console.log(`http://127.0.0.1:${server.port}`);

await once(process.stdin.resume(), 'end');
await server.stopServer();
rmSync(dataDirectory, { recursive: true });
