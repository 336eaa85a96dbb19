import { expect, it } from 'vitest';
import { DAY_MS, HOUR_MS } from '#clock.js';
import { createTestProduct } from '../support/catalog.js';
import { readNotifications } from '../support/notifications.js';
import { listAllItems } from '../support/pages.js';
import { createTestServer } from '../support/test-server.js';
import { createOperator, createShopper, signInAs } from '../support/users.js';

/** Products 1 and 2 are saved, and cost $10. Product 1 has variant 1, and variant 2, which is sold out. */
async function createFixture(savedFields = {}) {
  const server = await createTestServer();
  const shopper = createShopper(server);
  createTestProduct(server, { variants: [{ options: { size: 'S' } }, { options: { size: 'M' }, stock: 0 }] });
  createTestProduct(server);
  await shopper.put('/wishlist/items/1').send(savedFields).expect(204);
  await shopper.put('/wishlist/items/2').send({}).expect(204);
  return {
    server,
    shopper,
    changeVariant: (change: object, productId = '1') =>
      createOperator(server)
        .patch(`/operator/products/${productId}`)
        .send({ variants: [change] })
        .expect(200),
    async listAlerts(delayMs = 0) {
      server.clock.advanceTime(delayMs);
      await server.runDueJobs();
      return readNotifications(signInAs(server, shopper.id));
    },
  };
}

it('alerts once small cuts add up to 10%', async () => {
  const { changeVariant, listAlerts } = await createFixture();
  await changeVariant({ id: '1', priceUsd: 9.01 });
  expect(await listAlerts()).toEqual([]);

  await changeVariant({ id: '1', priceUsd: 9 });

  expect(await listAlerts()).toMatchObject([
    { kind: 'offer', target: 'products/1', body: { en: 'Linen shirt is now $9.00, down from $10.00.' } },
  ]);
});

it('does not alert when a raised price returns to what it was', async () => {
  const { changeVariant, listAlerts } = await createFixture();

  await changeVariant({ id: '1', priceUsd: 20 });
  await changeVariant({ id: '1', priceUsd: 10 });

  expect(await listAlerts()).toEqual([]);
});

it('alerts when the saved size is back', async () => {
  const { changeVariant, listAlerts } = await createFixture({ variantId: '2' });

  await changeVariant({ id: '2', stock: 3, expectedStock: 0 });

  expect(await listAlerts()).toMatchObject([{ title: { en: 'A saved item is back in stock' } }]);
});

it('alerts when a product that sold out after it was saved is back', async () => {
  const { changeVariant, listAlerts } = await createFixture();

  await changeVariant({ id: '1', stock: 0, expectedStock: 100 });
  await changeVariant({ id: '1', stock: 5, expectedStock: 0 });

  expect(await listAlerts()).toHaveLength(1);
});

it('keeps a second alert for the next day', async () => {
  const { changeVariant, listAlerts } = await createFixture();
  await changeVariant({ id: '1', priceUsd: 5 });
  await changeVariant({ id: '3', priceUsd: 5 }, '2');
  await listAlerts();

  expect(await listAlerts(23 * HOUR_MS)).toHaveLength(1);
  expect(await listAlerts(HOUR_MS)).toHaveLength(2);
});

it('drops a waiting alert whose price has risen again', async () => {
  const { changeVariant, listAlerts } = await createFixture();
  await changeVariant({ id: '1', priceUsd: 5 });
  await changeVariant({ id: '3', priceUsd: 5 }, '2');
  await listAlerts();

  await changeVariant({ id: '3', priceUsd: 10 }, '2');

  expect(await listAlerts(DAY_MS)).toHaveLength(1);
});

it('sends nothing to a shopper who turned offers off', async () => {
  const { shopper, changeVariant, listAlerts } = await createFixture();
  await shopper.patch('/me').send({ notificationSettings: { offers: false } });

  await changeVariant({ id: '1', priceUsd: 5 });

  expect(await listAlerts()).toEqual([]);
});

it('lists recently viewed products, the latest first', async () => {
  const { server, shopper } = await createFixture();

  for (const productId of ['1', '2', '1']) {
    await shopper.post(`/products/${productId}/views`).expect(204);
    server.clock.advanceTime(1000);
  }

  expect(await listAllItems(shopper, '/recently-viewed')).toMatchObject([{ id: '1' }, { id: '2' }]);
});
