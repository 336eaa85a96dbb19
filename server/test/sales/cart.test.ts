import { expect, it } from 'vitest';
import { createTestVariant, setVariantColumn } from '../support/catalog.js';
import { createTestServer } from '../support/test-server.js';
import { createShopper } from '../support/users.js';

async function createCartFixture(variantFields = {}) {
  const server = await createTestServer();
  const shopper = createShopper(server);
  const variant = createTestVariant(server, variantFields);
  const addLine = (quantity: number) => shopper.post('/cart/lines').send({ variantId: variant.id, quantity });
  return { server, shopper, variant, addLine };
}

it('merges two concurrent adds of one variant into one line', async () => {
  const { shopper, addLine } = await createCartFixture();

  await Promise.all([addLine(1), addLine(1)]);

  expect((await shopper.get('/cart')).body.lines).toMatchObject([{ quantity: 2 }]);
});

it('names the range and the value when quantity is 11', async () => {
  const { addLine } = await createCartFixture();

  const { body } = await addLine(11);

  expect(body.detail).toBe('quantity: must be an integer between 1 and 10, received 11');
});

it('returns 409 when an add would take the line past 10', async () => {
  const { addLine } = await createCartFixture();
  await addLine(10);

  expect((await addLine(1)).body).toMatchObject({ status: 409, code: 'quantity_limit_reached' });
});

it('returns 409 when quantity exceeds stock', async () => {
  const { addLine } = await createCartFixture({ stock: 2 });

  expect((await addLine(3)).body).toMatchObject({ status: 409, code: 'insufficient_stock' });
});

it('counts 500 g for a variant of unknown weight', async () => {
  const { addLine } = await createCartFixture({ weightGrams: null });

  expect((await addLine(3)).body.totalWeightGrams).toBe(1500);
});

it('flags a deactivated variant and leaves it out of the subtotal', async () => {
  const { server, shopper, variant, addLine } = await createCartFixture();
  await addLine(1);

  setVariantColumn(server, variant.id, 'active', 0);

  expect((await shopper.get('/cart')).body).toMatchObject({
    lines: [{ issue: 'unavailable' }],
    subtotalUsd: 0,
  });
});

it('removes the line of a deactivated variant', async () => {
  const { server, shopper, variant, addLine } = await createCartFixture();
  const { body: cart } = await addLine(1);
  setVariantColumn(server, variant.id, 'active', 0);

  const { body } = await shopper.delete(`/cart/lines/${cart.lines[0].id}`);

  expect(body.lines).toEqual([]);
});

it('shows both prices after a price change', async () => {
  const { server, shopper, variant, addLine } = await createCartFixture({ priceCents: 1000 });
  await addLine(1);

  setVariantColumn(server, variant.id, 'price_cents', 1200);

  expect((await shopper.get('/cart')).body.lines).toMatchObject([
    { issue: 'price_changed', addedPriceUsd: 10, unitPriceUsd: 12 },
  ]);
});

it('refuses to accept a price that has changed again', async () => {
  const { server, shopper, variant, addLine } = await createCartFixture({ priceCents: 1000 });
  const { body: cart } = await addLine(1);
  setVariantColumn(server, variant.id, 'price_cents', 1500);

  const { body } = await shopper.patch(`/cart/lines/${cart.lines[0].id}`).send({ acceptedPriceUsd: 12 });

  expect(body.code).toBe('price_changed');
});

it('lowers a quantity that is still above stock', async () => {
  const { server, shopper, variant, addLine } = await createCartFixture();
  const { body: cart } = await addLine(5);
  setVariantColumn(server, variant.id, 'stock', 2);

  const { body } = await shopper.patch(`/cart/lines/${cart.lines[0].id}`).send({ quantity: 4 });

  expect(body.lines).toMatchObject([{ quantity: 4, issue: 'insufficient_stock' }]);
});
