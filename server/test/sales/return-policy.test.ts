import { describe, expect, it } from 'vitest';
import { DAY_MS } from '#clock.js';
import { advanceOrder, placeTestOrder } from '../support/orders.js';
import { createReturnFixture } from '../support/returns.js';
import { createShopper, signInAs } from '../support/users.js';

describe('a return is refused', () => {
  it('for a unit that is already in a return', async () => {
    const { requestReturn } = await createReturnFixture();
    await requestReturn([2]);

    expect((await requestReturn().expect(409)).body.code).toBe('return_quantity_exceeded');
  });

  it.each([
    [14 * DAY_MS - 1, undefined],
    [14 * DAY_MS, 'return_window_closed'],
  ])('%i ms after delivery with code %s', async (ageMs, code) => {
    const { server, shopper, requestReturn } = await createReturnFixture();
    server.clock.advanceTime(ageMs);

    expect((await requestReturn([1], {}, signInAs(server, shopper.id))).body.code).toBe(code);
  });

  it("on another shopper's order", async () => {
    const { server, requestReturn } = await createReturnFixture();

    await requestReturn([1], {}, createShopper(server)).expect(404);
  });

  it('on an order that is not delivered', async () => {
    const { changeOrder, requestReturn } = await createReturnFixture();
    await changeOrder('revert-status', { expectedStatus: 'delivered', reason: 'marked_by_mistake' }).expect(
      200,
    );

    await requestReturn().expect(409);
  });
});

describe('the policy', () => {
  async function createStrictFixture() {
    const fixture = await createReturnFixture();
    const category = { name: { en: 'Fashion', ar: 'أزياء' }, sizeSupported: true, returnsOnlyIfFaulty: true };
    await fixture.operator.put('/operator/categories/fashion').send(category).expect(200);
    await fixture.operator.patch('/operator/settings').send({ returnWindowDays: 3 }).expect(200);
    return fixture;
  }

  it("is stated on a product, with its root category's flag", async () => {
    const { server } = await createStrictFixture();

    expect((await server.guest.get('/products/1')).body).toMatchObject({
      returnWindowDays: 3,
      returnsOnlyIfFaulty: true,
    });
  });

  it('stays as it was on an earlier order', async () => {
    const { readOrder, requestReturn } = await createStrictFixture();

    expect((await readOrder()).returnWindowDays).toBe(14);
    await requestReturn().expect(200);
  });

  it.each([
    ['changed_mind', 'return_reason_not_accepted'],
    ['damaged', undefined],
  ])('answers reason %s with code %s', async (reason, code) => {
    const { server, operator } = await createStrictFixture();
    const { shopper, order } = await placeTestOrder(server);
    await advanceOrder(operator, order.id, 'delivered');

    const { body } = await shopper
      .post(`/orders/${order.id}/returns`)
      .send({ lines: [{ lineId: order.lines[0].id, quantity: 1 }], reason });

    expect(body.code).toBe(code);
  });
});
