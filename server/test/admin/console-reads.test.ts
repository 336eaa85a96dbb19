import { expect, it } from 'vitest';
import { placeTestOrder } from '../support/orders.js';
import { createTestServer } from '../support/test-server.js';
import { createOperator } from '../support/users.js';

it('lists an order from the worker thread exactly as the request thread returns it', async () => {
  const server = await createTestServer();
  const operator = createOperator(server);
  const { order } = await placeTestOrder(server);
  await operator
    .put('/operator/phone-blocks')
    .send({ phone: order.addressSnapshot.phone, isBlocked: true })
    .expect(200);
  const expected = await operator.get(`/operator/orders/${order.id}`);

  const { body, headers } = await operator.get('/operator/orders');

  expect(body).toEqual({ items: [expected.body], nextCursor: null });
  expect(headers).toMatchObject({
    'content-type': expected.headers['content-type'],
    'cache-control': 'private, no-store',
  });
});
