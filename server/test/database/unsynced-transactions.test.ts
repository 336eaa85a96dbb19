import { expect, it } from 'vitest';
import { createTestServer } from '../support/test-server.js';

const SYNCHRONOUS_FULL = 2;

it('syncs later commits again, even after an unsynced transaction fails', async () => {
  const { database } = (await createTestServer()).context;

  expect(() =>
    database.runUnsyncedTransaction(() => {
      throw new Error('refused');
    }),
  ).toThrow('refused');

  expect(database.getRow('PRAGMA synchronous')).toEqual({ synchronous: SYNCHRONOUS_FULL });
});
