import { expect, it } from 'vitest';
import { demoteOperator, getUser } from '#api/accounts/users/users.repository.js';
import { spawnEntryPoint } from '../support/processes.js';
import { createTestServer, type TestServer } from '../support/test-server.js';
import { createShopper } from '../support/users.js';

const EMAIL = 'staff@wislet.test';

function runCreateOperator({ context }: TestServer, pipedText: string) {
  const { stdin, exit } = spawnEntryPoint(['src/cli/main.ts', 'create-operator', EMAIL], {
    DATA_DIRECTORY: context.dataDirectory,
  });
  stdin.end(pipedText);
  return exit;
}

it('creates an operator with the piped password, without its line break', async () => {
  const server = await createTestServer();

  await runCreateOperator(server, 'a long password\n');

  const { body } = await server.guest
    .post('/auth/password')
    .send({ email: EMAIL, password: 'a long password' });
  await server.createClient(body.accessToken).get('/operator/settings').expect(200);
});

it('refuses an email that has an account', async () => {
  const server = await createTestServer();
  createShopper(server, { email: EMAIL });

  expect(await runCreateOperator(server, 'a long password')).toEqual({
    exitCode: 1,
    stderr: 'an account with this email already exists\n',
  });
});

async function createRemovedOperator() {
  const server = await createTestServer();
  const user = createShopper(server, { role: 'operator', email: EMAIL });
  demoteOperator(server.context.database, EMAIL);
  return { server, user };
}

it("restores a removed operator's account, with the new password", async () => {
  const { server, user } = await createRemovedOperator();

  await runCreateOperator(server, 'a new password');

  const { body } = await server.guest
    .post('/auth/password')
    .send({ email: EMAIL, password: 'a new password' });
  expect(body.user).toMatchObject({ id: user.id, role: 'operator' });
});

it("ends a restored operator's earlier sessions", async () => {
  const { server, user } = await createRemovedOperator();

  await runCreateOperator(server, 'a new password');

  await user.get('/operator/settings').expect(401);
});

it('does not restore a removed operator who deleted the account', async () => {
  const { server, user } = await createRemovedOperator();
  await user.delete('/me').expect(204);

  await runCreateOperator(server, 'a new password');

  expect(getUser(server.context.database, user.id).role).toBe('shopper');
});

it('refuses a password of fewer than 8 characters', async () => {
  expect(await runCreateOperator(await createTestServer(), '1234567\n')).toEqual({
    exitCode: 1,
    stderr: expect.stringMatching(/^password: .*8 characters/),
  });
});
