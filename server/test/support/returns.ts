import { createMultiLineFixture } from './order-fixture.js';
import type { TestLine } from './orders.js';
import type { TestUser } from './users.js';

/** Takes a return through statuses, in order, and returns it. fields go with every step. */
export async function advanceReturn(
  operator: TestUser,
  returnId: string,
  statuses: string[],
  fields: object = {},
) {
  let { body } = await operator.get(`/operator/returns/${returnId}`).expect(200);
  for (const status of statuses) {
    ({ body } = await operator
      .post(`/operator/returns/${returnId}/status`)
      .send({ status, expectedStatus: body.status, refundMethod: 'cash', ...fields })
      .expect(200));
  }
  return body;
}

export function completeReturn(operator: TestUser, returnId: string, fields: object = {}) {
  return advanceReturn(operator, returnId, ['approved', 'received', 'completed'], fields);
}

/** A delivered order. By default it has two $10 units and one of $30, and $6 of delivery. */
export async function createReturnFixture(lines: TestLine[] = [{ quantity: 2 }, { priceCents: 3000 }]) {
  const fixture = await createMultiLineFixture(lines, 'delivered');
  const { order } = fixture;

  /** quantities has one entry for each line, from the first. */
  function requestReturn(quantities = [1], fields: object = {}, shopper = fixture.shopper) {
    const units = quantities.map((quantity, index) => ({ lineId: order.lines[index].id, quantity }));
    return shopper
      .post(`/orders/${order.id}/returns`)
      .send({ lines: units.filter(({ quantity }) => quantity > 0), reason: 'wrong_size', ...fields });
  }

  return { ...fixture, requestReturn };
}
