import { placeTestOrder } from '../support/orders.js';
import { createTestServer } from '../support/test-server.js';
import { createOperator } from '../support/users.js';

export async function createOrderFixture(address?: Record<string, string>) {
  const server = await createTestServer();
  return { server, operator: createOperator(server), ...(await placeTestOrder(server, { address })) };
}
