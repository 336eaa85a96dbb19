import { expect, it } from 'vitest';
import { DAY_MS } from '#clock.js';
import { createOrderFixture } from '../support/order-fixture.js';
import { createOperator } from '../support/users.js';

it("lists an order's notes apart from its shopper's, newest first", async () => {
  const { operator, shopper, order } = await createOrderFixture();
  await operator.post(`/operator/orders/${order.id}/notes`).send({ text: 'No answer' }).expect(204);
  await operator.post(`/operator/orders/${order.id}/notes`).send({ text: 'Call after 5' }).expect(204);
  await operator
    .post(`/operator/shoppers/${shopper.id}/notes`)
    .send({ text: 'Prefers WhatsApp' })
    .expect(204);

  expect((await operator.get(`/operator/orders/${order.id}/notes`)).body.items).toMatchObject([
    { text: 'Call after 5' },
    { text: 'No answer' },
  ]);
  expect((await operator.get(`/operator/shoppers/${shopper.id}/notes`)).body.items).toMatchObject([
    { text: 'Prefers WhatsApp' },
  ]);
});

it('never shows a note to the shopper', async () => {
  const { operator, shopper, order } = await createOrderFixture();

  await operator.post(`/operator/orders/${order.id}/notes`).send({ text: 'No answer' }).expect(204);

  expect((await shopper.get(`/orders/${order.id}`)).body).toEqual(order);
});

it('deletes a note', async () => {
  const { operator, order } = await createOrderFixture();
  await operator.post(`/operator/orders/${order.id}/notes`).send({ text: 'No answer' });

  await operator.delete('/operator/notes/1').expect(204);

  expect((await operator.get(`/operator/orders/${order.id}/notes`)).body.items).toEqual([]);
});

it('returns 409 for a note on an anonymised order', async () => {
  const { server, shopper, order } = await createOrderFixture();
  await shopper.delete('/me').expect(204);
  server.clock.advanceTime(DAY_MS);
  await server.runDueJobs();

  await createOperator(server)
    .post(`/operator/orders/${order.id}/notes`)
    .send({ text: 'Was rude' })
    .expect(409);
});
