import { statSync } from 'node:fs';
import { expect, it, vi } from 'vitest';
import { Checkpointer } from '#database/checkpointer.js';
import { Database } from '#database/database.js';
import { createTestServer } from '../support/test-server.js';

const LARGE_WRITE_BYTES = 5_000_000;

async function createFixture() {
  const { context } = await createTestServer();
  const { connection } = context.database;
  connection.exec('PRAGMA wal_autocheckpoint = 0; CREATE TABLE blobs (content BLOB)');
  return {
    context,
    checkpointer: new Checkpointer(context),
    writeBytes: (byteCount: number) => connection.exec(`INSERT INTO blobs VALUES (zeroblob(${byteCount}))`),
    getFileSize: (suffix = '') => statSync(connection.name + suffix).size,
  };
}

it('leaves a short log as it is', async () => {
  const { checkpointer, writeBytes, getFileSize } = await createFixture();
  const initialSize = getFileSize();
  writeBytes(100_000);

  await checkpointer.checkpointIfDue();

  expect(getFileSize()).toBe(initialSize);
});

it('copies a long log, so that the next write reuses its file', async () => {
  const { checkpointer, writeBytes, getFileSize } = await createFixture();
  writeBytes(LARGE_WRITE_BYTES);
  const logSize = getFileSize('-wal');

  await checkpointer.checkpointIfDue();
  writeBytes(100_000);

  expect(getFileSize()).toBeGreaterThan(LARGE_WRITE_BYTES);
  expect(getFileSize('-wal')).toBe(logSize);
});

it('copies the log of the image features', async () => {
  const { context, checkpointer } = await createFixture();
  context.database.runStatement(
    `INSERT INTO image_features (media_url, descriptor, patches) VALUES ('', x'', zeroblob(${LARGE_WRITE_BYTES}))`,
  );

  await checkpointer.checkpointIfDue();

  const { file } = context.database.getRow<{ file: string }>(
    "SELECT file FROM pragma_database_list WHERE name = 'derived'",
  );
  expect(statSync(file).size).toBeGreaterThan(LARGE_WRITE_BYTES);
});

it('copies the log itself if the worker fails', async () => {
  const { context, checkpointer, writeBytes, getFileSize } = await createFixture();
  vi.spyOn(context.workerPools, 'runCall').mockRejectedValue(new Error('worker exited'));
  writeBytes(LARGE_WRITE_BYTES);

  await checkpointer.checkpointIfDue();

  expect(getFileSize()).toBeGreaterThan(LARGE_WRITE_BYTES);
});

it('gives up, and lets writes continue, while a reader needs the log', async () => {
  const { context, checkpointer, writeBytes } = await createFixture();
  const reader = new Database(context.database.connection.name, { readonly: true });
  reader.connection.exec('BEGIN; SELECT * FROM blobs');
  writeBytes(LARGE_WRITE_BYTES);

  const isCopied = await checkpointer.checkpointIfDue();
  reader.connection.close();

  expect(isCopied).toBe(false);
  expect(context.database.isWritable()).toBe(true);
});

it('holds a write back until a pause ends', async () => {
  const { database } = (await createFixture()).context;
  const events: string[] = [];

  await Promise.all([
    database.pauseWrites(async () => {
      await new Promise(setImmediate);
      events.push('pause ended');
    }),
    database.waitUntilWritable().then(() => events.push('writable')),
  ]);

  expect(events).toEqual(['pause ended', 'writable']);
});
