import { expect, it } from 'vitest';
import { readNotifications } from '../support/notifications.js';
import { cancelUnits, placeMultiLineOrder, type TestLine } from '../support/orders.js';
import { createTestServer } from '../support/test-server.js';
import { createOperator } from '../support/users.js';

const LOCAL_WINDOW = { earliestAt: '2027-01-09T08:00:00.000Z', latestAt: '2027-01-10T08:00:00.000Z' };

async function createFixture(lines: TestLine[]) {
  const server = await createTestServer();
  return { operator: createOperator(server), ...(await placeMultiLineOrder(server, lines)) };
}

it('gives a local item its own date once the import is cancelled', async () => {
  const { operator, order } = await createFixture([{}, { isLocal: true }]);

  const { body } = await cancelUnits(operator, order);

  expect(body.arrivalWindow).toEqual(LOCAL_WINDOW);
});

it('tells the shopper the earlier date once the import is split off', async () => {
  const { operator, shopper, order } = await createFixture([{}, { isLocal: true }]);

  await operator
    .post(`/operator/orders/${order.id}/split`)
    .send({ lineIds: [order.lines[0].id] })
    .expect(200);

  expect(JSON.stringify(await readNotifications(shopper))).toContain('between 9 January and 10 January');
});

it('keeps a revised date while an equally slow store remains', async () => {
  const { operator, order } = await createFixture([{}, {}]);
  const { body: revisedOrder } = await operator
    .post(`/operator/orders/${order.id}/arrival-revisions`)
    .send({ arrival: { earliestDate: '2027-03-01', latestDate: '2027-03-05' } });

  const { body } = await cancelUnits(operator, order);

  expect(body.arrivalWindow).toEqual(revisedOrder.arrivalWindow);
});
