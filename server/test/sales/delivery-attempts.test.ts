import { describe, expect, it } from 'vitest';
import { DAY_MS } from '#clock.js';
import { getVariantStock } from '../support/catalog.js';
import { readNotifications } from '../support/notifications.js';
import { createMultiLineFixture } from '../support/order-fixture.js';
import { changeStatus } from '../support/orders.js';
import type { TestServer } from '../support/test-server.js';
import { createOperator } from '../support/users.js';

async function readDashboard(server: TestServer) {
  return (await createOperator(server).get('/operator/dashboard')).body;
}

describe('a delivery attempt', () => {
  async function createDispatchedFixture() {
    const fixture = await createMultiLineFixture([{}], 'out_for_delivery');
    const recordAttempt = (fields = {}) =>
      fixture.changeOrder('delivery-attempts', { outcome: 'absent', ...fields });
    return { ...fixture, recordAttempt };
  }

  it('returns the order to its previous status, with its invoice valid', async () => {
    const { recordAttempt } = await createDispatchedFixture();

    const { body } = await recordAttempt().expect(200);

    expect(body).toMatchObject({
      status: 'arrived_lebanon',
      deliveryAttemptCount: 1,
      invoice: { isVoid: false },
    });
    expect(body.statusHistory.at(-1)).toMatchObject({
      status: 'arrived_lebanon',
      reason: 'Nobody was at the address.',
    });
  });

  it('tells the shopper the next date', async () => {
    const { shopper, recordAttempt } = await createDispatchedFixture();

    await recordAttempt({ outcome: 'postponed', nextAttemptDate: '2027-01-11' });

    expect((await readNotifications(shopper))[0].body).toEqual({
      en: 'Order W-10001 was not delivered this time. You asked for another day. The order now arrives on 11 January.',
      ar: 'لم يُسلَّم الطلب W-10001 هذه المرة. طلبت التوصيل في يوم آخر. يصل الطلب في 11 كانون الثاني.',
    });
  });

  it('returns 400 for a next date in the past', async () => {
    const { recordAttempt } = await createDispatchedFixture();

    await recordAttempt({ nextAttemptDate: '2027-01-07' }).expect(400);
  });

  it('returns 409 the third time', async () => {
    const { operator, order, recordAttempt } = await createDispatchedFixture();
    for (let index = 0; index < 2; index++) {
      await recordAttempt().expect(200);
      await changeStatus(operator, order.id, 'arrived_lebanon', 'out_for_delivery').expect(200);
    }

    await recordAttempt().expect(409);
  });

  it('is counted as one to rebook while it has no next date', async () => {
    const { server, recordAttempt } = await createDispatchedFixture();

    await recordAttempt();

    expect(await readDashboard(server)).toMatchObject({ rebookOrderCount: 1, lateOrderCount: 0 });
  });

  it('is counted as one to rebook from its next date', async () => {
    const { server, recordAttempt } = await createDispatchedFixture();
    await recordAttempt({ nextAttemptDate: '2027-01-09' });
    expect((await readDashboard(server)).rebookOrderCount).toBe(0);

    server.clock.advanceTime(DAY_MS);

    expect((await readDashboard(server)).rebookOrderCount).toBe(1);
  });
});

describe('a failed delivery', () => {
  async function createFailedFixture() {
    const fixture = await createMultiLineFixture([{ quantity: 2 }, {}], 'out_for_delivery');
    const { operator, order, changeOrder } = fixture;
    await changeStatus(operator, order.id, 'out_for_delivery', 'delivery_failed', 'refused_at_door').expect(
      200,
    );
    const disposeLine = (index: number, disposition: string) =>
      changeOrder('dispositions', { lines: [{ lineId: order.lines[index].id, disposition }] });
    return { ...fixture, disposeLine };
  }

  it('gives its reason in both languages', async () => {
    const { readOrder } = await createFailedFixture();

    expect((await readOrder()).timeline.at(-1).reason).toEqual({
      en: 'It was refused at the door.',
      ar: 'رُفض استلامه عند الباب.',
    });
  });

  it.each([
    ['restocked', 100],
    ['written_off', 98],
  ])('leaves a line that is %s with stock %i', async (disposition, expectedStock) => {
    const { server, variants, disposeLine } = await createFailedFixture();

    await disposeLine(0, disposition).expect(200);

    expect(getVariantStock(server, variants[0].id)).toBe(expectedStock);
  });

  it('restocks a line only once', async () => {
    const { disposeLine } = await createFailedFixture();
    await disposeLine(0, 'restocked').expect(200);

    await disposeLine(0, 'restocked').expect(409);
  });

  it('is counted as one to restock until every line has a disposition', async () => {
    const { server, disposeLine } = await createFailedFixture();
    await disposeLine(0, 'restocked');
    expect((await readDashboard(server)).restockOrderCount).toBe(1);

    await disposeLine(1, 'written_off');

    expect((await readDashboard(server)).restockOrderCount).toBe(0);
  });
});
