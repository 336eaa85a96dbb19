import { expect, it } from 'vitest';
import { spawnEntryPoint } from '../support/processes.js';
import { createTestServer, type TestServer } from '../support/test-server.js';
import { createShopper, signInAs } from '../support/users.js';

const EMAIL = 'staff@wislet.test';

function runRemoveOperator({ context }: TestServer) {
  return spawnEntryPoint(['src/cli/main.ts', 'remove-operator', EMAIL], {
    DATA_DIRECTORY: context.dataDirectory,
  }).exit;
}

it("ends the operator's access, in current and later sessions", async () => {
  const server = await createTestServer();
  const operator = createShopper(server, { role: 'operator', email: EMAIL });

  await runRemoveOperator(server);

  await operator.get('/operator/settings').expect(401);
  await signInAs(server, operator.id).get('/operator/settings').expect(403);
});

it("refuses a shopper's email", async () => {
  const server = await createTestServer();
  createShopper(server, { email: EMAIL });

  expect(await runRemoveOperator(server)).toEqual({
    exitCode: 1,
    stderr: `no operator has the email ${EMAIL}\n`,
  });
});
