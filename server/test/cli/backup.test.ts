import { mkdtempSync, readdirSync, rmSync, truncateSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { MediaStore } from '#api/platform/media/media-store.js';
import { mapOrder } from '#api/sales/orders/orders.mapper.js';
import { getOrder } from '#api/sales/orders/orders.service.js';
import { createProgram } from '#cli/program.js';
import { MINUTE_MS } from '#clock.js';
import { closeStorage, DATABASE_FILE_NAME, MEDIA_DIRECTORY_NAME, openStorage } from '#storage.js';
import { uploadTestImage } from '../support/images.js';
import { placeTestOrder } from '../support/orders.js';
import { createTestPost } from '../support/posts.js';
import { createTestServer } from '../support/test-server.js';

function runCommand(dataDirectory: string, ...commandLine: string[]) {
  return createProgram(() => dataDirectory).parseAsync(commandLine, { from: 'user' });
}

async function createBackupFixture() {
  vi.spyOn(console, 'log').mockReturnValue();
  const server = await createTestServer();
  const { shopper, order } = await placeTestOrder(server);
  const photoUrl = await uploadTestImage(shopper, 'post');
  const parentDirectory = mkdtempSync(path.join(tmpdir(), 'wislet-test-'));
  onTestFinished(() => rmSync(parentDirectory, { recursive: true }));
  const backupDirectory = path.join(parentDirectory, 'backup');
  const createBackup = () => runCommand(server.context.dataDirectory, 'create-backup', backupDirectory);

  async function restoreBackup(dataDirectory = path.join(parentDirectory, 'restored')) {
    await runCommand(dataDirectory, 'restore-backup', backupDirectory);
    const storage = await openStorage({ dataDirectory, clock: server.clock });
    onTestFinished(() => closeStorage(storage));
    return storage;
  }

  return { server, shopper, order, photoUrl, parentDirectory, backupDirectory, createBackup, restoreBackup };
}

afterEach(() => vi.restoreAllMocks());

describe('create-backup', () => {
  it("copies a running server's orders and images", async () => {
    const { server, order, photoUrl, createBackup, restoreBackup } = await createBackupFixture();

    await createBackup();

    const { database, mediaStore } = await restoreBackup();
    expect(mapOrder(getOrder(database, order.id), server.clock)).toEqual(order);
    expect(await mediaStore.readImage(photoUrl, 'large')).toEqual((await server.guest.get(photoUrl)).body);
  });

  it('finishes while the server holds the write lock, without the uncommitted write', async () => {
    const { server, order, createBackup, restoreBackup } = await createBackupFixture();
    server.context.database.connection.exec(`BEGIN IMMEDIATE; UPDATE orders SET status = 'confirmed'`);

    await createBackup();

    expect(getOrder((await restoreBackup()).database, order.id).status).toBe('placed');
  });

  it('postpones the deletion of an image until it has been copied', async () => {
    const { server, shopper, photoUrl, createBackup, restoreBackup } = await createBackupFixture();
    const { post } = await createTestPost(server, shopper, { photoUrl });
    vi.spyOn(MediaStore.prototype, 'copyImage').mockImplementationOnce(async (url, outputStore) => {
      await shopper.delete(`/posts/${post.id}`).expect(204);
      await server.runDueJobs();
      return server.context.mediaStore.copyImage(url, outputStore);
    });

    await createBackup();
    server.clock.advanceTime(MINUTE_MS);
    await server.runDueJobs();

    expect(await (await restoreBackup()).mediaStore.readImage(photoUrl, 'large')).toBeDefined();
    await server.guest.get(photoUrl).expect(404);
  });

  it('leaves no directory when a copy fails', async () => {
    const { parentDirectory, createBackup } = await createBackupFixture();
    vi.spyOn(MediaStore.prototype, 'copyImage').mockRejectedValue(new Error('no space left on device'));

    await expect(createBackup()).rejects.toThrow('no space left on device');

    expect(readdirSync(parentDirectory)).toEqual([]);
  });

  it('fails when the media directory is missing', async () => {
    const { server, createBackup } = await createBackupFixture();
    rmSync(path.join(server.context.dataDirectory, MEDIA_DIRECTORY_NAME), { recursive: true });

    await expect(createBackup()).rejects.toThrow('is missing; no backup was created');
  });

  it('fails and keeps the backup when an image in use is missing', async () => {
    const { server, shopper, photoUrl, backupDirectory, createBackup } = await createBackupFixture();
    await createTestPost(server, shopper, { photoUrl });
    await server.context.mediaStore.deleteImage(photoUrl);

    await expect(createBackup()).rejects.toThrow(photoUrl);

    expect(readdirSync(backupDirectory)).toContain(DATABASE_FILE_NAME);
  });

  it('refuses to overwrite a backup', async () => {
    const { createBackup } = await createBackupFixture();
    await createBackup();

    await expect(createBackup()).rejects.toThrow('is not empty');
  });

  it('refuses a DATA_DIRECTORY without a database', async () => {
    const { parentDirectory, backupDirectory } = await createBackupFixture();

    await expect(runCommand(parentDirectory, 'create-backup', backupDirectory)).rejects.toThrow(
      'has no wislet.sqlite',
    );
  });
});

describe('restore-backup', () => {
  it('refuses to overwrite data', async () => {
    const { server, createBackup, restoreBackup } = await createBackupFixture();
    await createBackup();

    await expect(restoreBackup(server.context.dataDirectory)).rejects.toThrow('is not empty');
  });

  it('refuses a directory that is not a backup', async () => {
    const { restoreBackup } = await createBackupFixture();

    await expect(restoreBackup()).rejects.toThrow('is not a backup');
  });

  it.each([0, 100_000])(
    'leaves no directory when the database is truncated to %i bytes',
    async (byteCount) => {
      const { parentDirectory, backupDirectory, createBackup, restoreBackup } = await createBackupFixture();
      await createBackup();
      truncateSync(path.join(backupDirectory, DATABASE_FILE_NAME), byteCount);

      await expect(restoreBackup()).rejects.toThrow(/has no schema_versions|malformed/);

      expect(readdirSync(parentDirectory)).toEqual(['backup']);
    },
  );
});
