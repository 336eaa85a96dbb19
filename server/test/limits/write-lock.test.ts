import Sqlite from 'better-sqlite3';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createTestServer } from '../support/test-server.js';
import { createShopper } from '../support/users.js';

it('serves reads while a write waits for another connection', async () => {
  const server = await createTestServer();
  const shopper = createShopper(server);
  const otherConnection = new Sqlite(server.context.database.connection.name);
  onTestFinished(() => void otherConnection.close());
  const waitUntilWritable = vi.spyOn(server.context.database, 'waitUntilWritable');
  otherConnection.exec('BEGIN IMMEDIATE');

  const write = Promise.resolve(shopper.patch('/me').send({ displayName: 'Rana' }));
  await vi.waitFor(() => expect(waitUntilWritable).toHaveBeenCalled());
  const read = await shopper.get('/me');
  otherConnection.exec('COMMIT');

  expect(read.body.displayName).toBe('Test Shopper');
  expect((await write).body.displayName).toBe('Rana');
});

it("serves a shopper's first wishlist while another connection holds the write lock", async () => {
  const server = await createTestServer();
  const shopper = createShopper(server);
  const otherConnection = new Sqlite(server.context.database.connection.name);
  onTestFinished(() => void otherConnection.close());
  otherConnection.exec('BEGIN IMMEDIATE');

  const { body } = await shopper.get('/wishlist');

  expect(body.collections).toMatchObject([{ name: 'Saved', isDefault: true }]);
});
