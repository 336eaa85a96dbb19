import { insertStoreMember } from '#api/catalog/stores/store-members.repository.js';
import type { OrderStatus } from '#api/sales/orders/orders.schema.js';
import { createTestProduct, createTestStore } from './catalog.js';
import { advanceOrder, placeTestOrder } from './orders.js';
import { createTestServer, type TestServer } from './test-server.js';
import { createOperator, createShopper } from './users.js';

export function createSeller(server: TestServer, storeId = createTestStore(server, { isLocal: true })) {
  const seller = createShopper(server, { displayName: 'Test Seller' });
  insertStoreMember(server.context.database, storeId, seller.id);
  return Object.assign(seller, { storeId });
}

/** A seller with one approved product: a $19.99 shirt in size M, with stock 100. */
export async function createSellerFixture() {
  const server = await createTestServer();
  const seller = createSeller(server);
  const product = createTestProduct(server, {
    storeId: seller.storeId,
    variants: [{ priceCents: 1999, options: { size: 'M' } }],
  });
  return { server, seller, product, variant: product.variants[0], operator: createOperator(server) };
}

/** Adds an order of three shirts, moved to status. */
export async function createSellerOrderFixture(status: OrderStatus = 'confirmed') {
  const fixture = await createSellerFixture();
  const { shopper, order } = await placeTestOrder(fixture.server, { variant: fixture.variant, quantity: 3 });
  await advanceOrder(fixture.operator, order.id, status);
  return { ...fixture, shopper, order, lineId: order.lines[0].id };
}
