import { describe, expect, it } from 'vitest';
import { createProductFixture } from '../catalog/operator-fixture.js';
import { createOrderFixture } from '../support/order-fixture.js';
import { advanceOrder, placeTestOrder, TEST_ADDRESS } from '../support/orders.js';
import { createTestPost } from '../support/posts.js';
import { createTestServer } from '../support/test-server.js';
import { createOperator, type TestUser } from '../support/users.js';

async function listEntries(operator: TestUser, query: object = {}) {
  return (await operator.get('/operator/audit-entries').query(query).expect(200)).body.items;
}

function cancelPlacedOrders(operator: TestUser, orderIds: string[]) {
  return operator
    .post('/operator/orders/status')
    .send({ orderIds, expectedStatus: 'placed', status: 'cancelled' })
    .expect(200);
}

describe('an audit entry', () => {
  it('names its order', async () => {
    const { operator, order } = await createOrderFixture();

    await advanceOrder(operator, order.id, 'confirmed');

    expect(await listEntries(operator)).toMatchObject([{ subject: order.number }]);
  });

  it('names its post', async () => {
    const server = await createTestServer();
    const operator = createOperator(server);
    const { post } = await createTestPost(server);

    await operator.delete(`/operator/posts/${post.id}`).expect(204);

    expect(await listEntries(operator)).toMatchObject([{ subject: `Post ${post.id}` }]);
  });

  it('names a variant, with only the values that changed', async () => {
    const { operator, variant, patchVariants } = await createProductFixture({
      variants: [{ options: { size: 'M', colour: 'Red' }, sku: 'A1' }],
    });

    await patchVariants({ id: variant.id, priceUsd: 12, sku: 'A1' }).expect(200);

    expect(await listEntries(operator)).toMatchObject([
      { subject: 'Linen shirt', changes: [{ part: 'M / Red', field: 'priceUsd', from: 10, to: 12 }] },
    ]);
  });

  it('names only the orders that a bulk change reached', async () => {
    const { server, operator, order } = await createOrderFixture();
    const { order: placedOrder } = await placeTestOrder(server);
    await advanceOrder(operator, order.id, 'confirmed');

    await cancelPlacedOrders(operator, [order.id, placedOrder.id]);

    expect((await listEntries(operator))[0].subject).toBe(placedOrder.number);
  });

  it("names an address's changed fields without their values", async () => {
    const { operator, order } = await createOrderFixture();

    await operator.put(`/operator/orders/${order.id}/address`).send({ ...TEST_ADDRESS, floor: '9' });

    expect((await listEntries(operator))[0].changes).toEqual([{ part: null, field: 'floor' }]);
  });

  it('is not kept for a bulk change that reached no order', async () => {
    const { operator, order } = await createOrderFixture();
    await advanceOrder(operator, order.id, 'confirmed');

    await cancelPlacedOrders(operator, [order.id]);

    expect(await listEntries(operator)).toMatchObject([{ details: { status: 'confirmed' } }]);
  });

  it('is not kept for an edit that changed no value', async () => {
    const { operator, product, patchProduct } = await createProductFixture();

    await patchProduct({ title: product.title }).expect(200);

    expect(await listEntries(operator)).toEqual([]);
  });
});

describe('the audit log', () => {
  it.each([
    [{ q: 'w-10001' }, ['changeOrderStatus']],
    [{ q: 'variant 1' }, ['changeVariants']],
    [{ q: '@wislet.test' }, ['changeVariants', 'changeOrderStatus']],
    [{ resource: 'products' }, ['changeVariants']],
    [{ toDate: '2027-01-08' }, ['changeOrderStatus']],
    [{ fromDate: '2027-01-09' }, ['changeVariants']],
  ])('filters by %o', async (query, expectedOperationIds) => {
    const { server, order, variant } = await createOrderFixture();
    await advanceOrder(createOperator(server), order.id, 'confirmed');
    server.clock.setTime('2027-01-08T22:00:00Z');
    const operator = createOperator(server);
    await operator
      .patch(`/operator/products/${variant.productId}/variants`)
      .send({ variants: [{ id: variant.id, priceUsd: 12 }] });

    expect(await listEntries(operator, query)).toMatchObject(
      expectedOperationIds.map((operationId) => ({ operationId })),
    );
  });
});
