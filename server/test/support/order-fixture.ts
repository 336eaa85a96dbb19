import type { OrderStatus } from '#api/sales/orders/orders.schema.js';
import { advanceOrder, placeMultiLineOrder, placeTestOrder, type TestLine } from './orders.js';
import { createTestServer } from './test-server.js';
import { createOperator } from './users.js';

export async function createOrderFixture(address?: Record<string, string>) {
  const server = await createTestServer();
  return { server, operator: createOperator(server), ...(await placeTestOrder(server, { address })) };
}

/** An order of placeMultiLineOrder, moved to status. */
export async function createMultiLineFixture(lines: TestLine[], status: OrderStatus = 'confirmed') {
  const server = await createTestServer();
  const operator = createOperator(server);
  const { shopper, variants, order } = await placeMultiLineOrder(server, lines);
  await advanceOrder(operator, order.id, status);
  return {
    server,
    operator,
    shopper,
    variants,
    order,
    changeOrder: (action: string, body: object) =>
      operator.post(`/operator/orders/${order.id}/${action}`).send(body),
    readOrder: async (orderId = order.id) =>
      (await operator.get(`/operator/orders/${orderId}`).expect(200)).body,
  };
}
