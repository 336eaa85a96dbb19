import { placeTestOrder } from './orders.js';
import { createTestServer } from './test-server.js';
import { createOperator } from './users.js';

export async function createOrderFixture(address?: Record<string, string>) {
  const server = await createTestServer();
  return { server, operator: createOperator(server), ...(await placeTestOrder(server, { address })) };
}
