import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createProgram } from '#cli/program.js';
import { createTestImage } from '../../support/images.js';
import { buildShopifyCsv, createImportFixture } from './import-helpers.js';

const REQUIRED_FLAGS = ['--store', 'Test Store', '--category', 'home', '--price-multiplier', '2'];

/** The command opens its own connection to the running server's database. */
async function createCommandFixture() {
  const fixture = await createImportFixture();
  const { dataDirectory } = fixture.server.context;
  const inputDirectory = path.join(dataDirectory, 'input');
  mkdirSync(inputDirectory);
  const log = vi.spyOn(console, 'log').mockReturnValue();
  vi.spyOn(console, 'error').mockReturnValue();

  async function runCommand(csv: string, ...flags: string[]) {
    const filePath = path.join(inputDirectory, 'products.csv');
    writeFileSync(filePath, csv);
    await createProgram(() => dataDirectory).parseAsync(
      ['import-catalog', filePath, ...REQUIRED_FLAGS, ...flags],
      { from: 'user' },
    );
    return log.mock.calls.join('\n');
  }

  return { ...fixture, inputDirectory, runCommand };
}

afterEach(() => vi.restoreAllMocks());

describe('import-catalog', () => {
  it('offers the products on a running server', async () => {
    const { runCommand, listProducts } = await createCommandFixture();

    await runCommand(buildShopifyCsv({}));

    expect(await listProducts()).toMatchObject([
      { priceUsd: 20, categoryId: 'home', store: { name: 'Test Store' } },
    ]);
  });

  it("prints each skipped row's number and cause", async () => {
    const { runCommand } = await createCommandFixture();

    expect(await runCommand(buildShopifyCsv({ Status: 'draft' }))).toContain('Unpublished or draft: row 2');
  });

  it('creates no store with --dry-run', async () => {
    const { operator, runCommand } = await createCommandFixture();

    await runCommand(buildShopifyCsv({}), '--dry-run');

    expect((await operator.get('/operator/stores')).body.items).toEqual([]);
  });

  it('copies an image beside the file', async () => {
    const { runCommand, listProducts, inputDirectory } = await createCommandFixture();
    await createTestImage().toFile(path.join(inputDirectory, 'shirt.jpg'));

    await runCommand(buildShopifyCsv({ 'Image Src': 'shirt.jpg' }));

    expect((await listProducts())[0].images).toHaveLength(1);
  });

  it("refuses an image outside the file's directory", async () => {
    const { runCommand, inputDirectory } = await createCommandFixture();
    await createTestImage().toFile(path.join(inputDirectory, '../other.jpg'));

    const output = await runCommand(buildShopifyCsv({ 'Image Src': '../other.jpg' }));

    expect(output).toContain('Image ../other.jpg was not copied: the path is outside');
  });
});
