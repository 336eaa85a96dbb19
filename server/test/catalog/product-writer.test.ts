import { expect, it } from 'vitest';
import { getOperatorScope } from '#api/catalog/operator-products/operator-products.service.js';
import { updateProduct } from '#api/catalog/product-writer/product-writer.service.js';
import { createTestStore } from '../support/catalog.js';
import { createProductFixture } from './operator-fixture.js';

it("refuses a product outside the scope's store", async () => {
  const { server, product } = await createProductFixture();
  const scope = { storeId: createTestStore(server), source: 'operator' as const };

  const writeChange = () => updateProduct(server.context, scope, product.id, { fields: { active: false } });

  expect(() => server.context.database.runTransaction(writeChange)).toThrow(
    `product ${product.id} was not found`,
  );
});

it('refuses to write outside a transaction', async () => {
  const { server, product } = await createProductFixture();

  const writeChange = () => updateProduct(server.context, getOperatorScope(product), product.id, {});

  expect(writeChange).toThrow('expected an open transaction');
});

it.each(['operator', 'import'] as const)('records a stock change with the reason %s', async (source) => {
  const { server, product, variant } = await createProductFixture();
  const { database } = server.context;

  database.runTransaction(() =>
    updateProduct(server.context, { storeId: product.storeId, source }, product.id, {
      variants: [{ id: variant.id, stock: 90, expectedStock: 100 }],
    }),
  );

  expect(
    database.getRow('SELECT reason, quantity_change AS change FROM stock_movements ORDER BY id DESC'),
  ).toEqual({ reason: source, change: -10 });
});
