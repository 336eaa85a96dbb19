import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '#clock.js';
import type { TestServer } from '../../support/test-server.js';
import { buildShopifyCsv, createImportFixture } from './import-helpers.js';

function getStagingRoot(server: TestServer) {
  return path.join(server.context.dataDirectory, 'imports');
}

/** Runs the due jobs while the database refuses to insert the product with handle. */
async function runJobsWithWriteFailure(server: TestServer, handle: string) {
  const { connection } = server.context.database;
  connection.exec(`CREATE TRIGGER write_failure BEFORE INSERT ON products WHEN new.handle = '${handle}'
    BEGIN SELECT raise(ABORT, 'write failure'); END`);
  await server.runDueJobs();
  connection.exec('DROP TRIGGER write_failure');
}

describe('a preview', () => {
  it('forecasts the changes', async () => {
    const { previewCsv } = await createImportFixture();

    const { body } = await previewCsv(buildShopifyCsv({}));

    expect(body).toMatchObject({ status: 'previewed', changes: { createdProductCount: 1 } });
  });

  it('creates no store or product', async () => {
    const { server, operator, previewCsv } = await createImportFixture();

    await previewCsv(buildShopifyCsv({})).expect(200);
    await server.runDueJobs();

    expect((await operator.get('/operator/stores')).body.items).toEqual([]);
    expect((await operator.get('/operator/products')).body.items).toEqual([]);
  });

  it('is discarded after a day', async () => {
    const { server, previewCsv } = await createImportFixture();
    await previewCsv(buildShopifyCsv({})).expect(200);

    server.clock.advanceTime(DAY_MS);
    await server.runDueJobs();

    expect(readdirSync(getStagingRoot(server))).toEqual([]);
  });

  it('leaves no staged file after a day when it was interrupted', async () => {
    const { server, previewCsv } = await createImportFixture();
    server.context.database.connection.exec(`CREATE TRIGGER write_failure BEFORE INSERT ON catalog_imports
      BEGIN SELECT raise(ABORT, 'write failure'); END`);
    await previewCsv(buildShopifyCsv({})).expect(500);

    server.clock.advanceTime(DAY_MS);
    await server.runDueJobs();

    expect(readdirSync(getStagingRoot(server))).toEqual([]);
  });

  it.each([
    ['priceMultiplier', '0'],
    ['priceMultiplier', ''],
    ['categoryId', 'unknown'],
  ])('returns 400 for %s "%s"', async (field, value) => {
    const { previewCsv } = await createImportFixture();

    const { body } = await previewCsv(buildShopifyCsv({}), { [field]: value });

    expect(body).toMatchObject({ status: 400, errors: [{ path: field }] });
  });
});

describe('an import', () => {
  it('starts only once', async () => {
    const { operator, startImport } = await createImportFixture();
    const importPath = await startImport(buildShopifyCsv({}));

    await operator.post(`${importPath}/start`).expect(409);
  });

  it('resumes after an interruption and counts each product once', async () => {
    const { server, operator, startImport } = await createImportFixture();
    const rows = Array.from({ length: 300 }, (_, index) => ({ Handle: `shirt-${index}` }));
    const importPath = await startImport(buildShopifyCsv(...rows));
    await runJobsWithWriteFailure(server, 'shirt-250');

    server.clock.advanceTime(MINUTE_MS);
    await server.runDueJobs();

    expect((await operator.get(importPath)).body).toMatchObject({
      status: 'completed',
      changes: { createdProductCount: 300, unchangedProductCount: 0 },
    });
  });

  it('fails once its retries are spent', async () => {
    const { server, operator, startImport } = await createImportFixture();
    const importPath = await startImport(buildShopifyCsv({}));
    rmSync(getStagingRoot(server), { recursive: true });

    for (let attemptCount = 0; attemptCount < 4; attemptCount++) {
      await server.runDueJobs();
      server.clock.advanceTime(5 * MINUTE_MS);
    }

    expect((await operator.get(importPath)).body.status).toBe('failed');
  });
});
