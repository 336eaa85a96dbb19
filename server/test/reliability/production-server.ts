import { createInterface } from 'node:readline';
import supertest from 'supertest';
import { startLoopbackServer } from '../integrations/loopback-server.js';
import { spawnEntryPoint } from '../support/processes.js';
import { createTestServer } from '../support/test-server.js';
import type { TestUser } from '../support/users.js';

async function startServerProcess(environment: NodeJS.ProcessEnv) {
  const { stdout, exit, sendSignal } = spawnEntryPoint(['src/main.ts'], environment);
  const port = await new Promise<number>((resolve, reject) => {
    createInterface({ input: stdout }).on('line', (line) => {
      if (line.includes('server started')) {
        resolve(JSON.parse(line).port);
      }
    });
    exit.then(({ stderr }) => reject(new Error(`the server exited before it started: ${stderr}`)));
  });
  const url = `http://127.0.0.1:${port}`;
  const createClient = (user: TestUser) => supertest.agent(url).auth(user.accessToken, { type: 'bearer' });
  return { url, createClient, sendSignal };
}

/** startProcess runs src/main.ts on the data directory of `server`, which prepares and inspects the data. */
export async function createProductionFixture() {
  const server = await createTestServer();
  server.clock.setTime(new Date().toISOString());
  const gateway = await startLoopbackServer(202);
  const environment = {
    DATA_DIRECTORY: server.context.dataDirectory,
    SECRET_KEY: server.context.config.secretKey,
    SMS_GATEWAY_URL: `http://127.0.0.1:${gateway.port}`,
    SMTP_URL: `smtp://127.0.0.1:${gateway.port}`,
    EMAIL_FROM: 'shop@wislet.test',
    PORT: '0',
    RATE_LIMIT_PER_MINUTE: '1000000',
    IMAGE_DOWNLOAD_CONCURRENCY: '0',
  };
  const startProcess = (overrides: NodeJS.ProcessEnv = {}) =>
    startServerProcess({ ...environment, ...overrides });
  return { server, startProcess };
}
