import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, it } from 'vitest';
import { DATABASE_FILE_NAME } from '#storage.js';
import { createReleasedDatabase } from '../../database/released-database.js';
import { placeTestOrder, prepareCheckout } from '../../support/orders.js';
import { createTestServer } from '../../support/test-server.js';
import { buildShopifyCsv, importIntoNewShop } from '../imports/import-helpers.js';

const DRESS_LABEL = 'فستان كتان أسود';

function importDress() {
  return importIntoNewShop(
    buildShopifyCsv({
      Title: 'Luna in Linen',
      Type: 'Dresses',
      'Option1 Name': 'Color',
      'Option1 Value': 'Black',
    }),
  );
}

it('labels an imported product in its detail and in lists', async () => {
  const { server, product } = await importDress();

  const { body } = await server.guest.get('/products');

  expect([product.labelAr, body.items[0].labelAr]).toEqual([DRESS_LABEL, DRESS_LABEL]);
});

it('drops the label when the product gets an Arabic title', async () => {
  const { editProduct, getProduct } = await importDress();

  await editProduct({ title: { en: 'Luna in Linen', ar: 'فستان لونا' } });

  expect((await getProduct()).labelAr).toBeNull();
});

it('labels a cart line', async () => {
  const { server, product } = await importDress();

  const { cart } = await prepareCheckout(server, { variant: product.variants[0] });

  expect(cart.lines[0].labelAr).toBe(DRESS_LABEL);
});

it("keeps an order line's label when the product changes", async () => {
  const { server, product, editProduct } = await importDress();
  const { shopper, order } = await placeTestOrder(server, { variant: product.variants[0] });

  await editProduct({ title: { en: 'Wool Coat', ar: '' } });

  expect((await shopper.get(`/orders/${order.id}`)).body.lines[0].labelAr).toBe(DRESS_LABEL);
});

it('labels the products of an upgraded database', async () => {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'wislet-test-'));
  const { connection } = await createReleasedDatabase(path.join(dataDirectory, DATABASE_FILE_NAME));
  connection.exec(`UPDATE products SET title_en = 'Linen shirt', title_ar = ''`).close();
  const server = await createTestServer({ dataDirectory });
  server.runWorkerTasksInline();

  await server.runDueJobs();

  expect((await server.guest.get('/products/1')).body.labelAr).toBe('قميص كتان');
});
