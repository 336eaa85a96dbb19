import { expect, it } from 'vitest';
import { TEST_ADDRESS } from '../support/orders.js';
import { createTestServer } from '../support/test-server.js';
import { createShopper, type TestUser } from '../support/users.js';

async function addAddress(shopper: TestUser, fields = {}) {
  return (await shopper.post('/addresses').send({ ...TEST_ADDRESS, ...fields })).body;
}

async function listDefaultAddressIds(shopper: TestUser) {
  const { body } = await shopper.get('/addresses');
  return body.items.filter((address) => address.isDefault).map((address) => address.id);
}

it.each([
  ['03 123 456', '+9613123456'],
  ['٠٣١٢٣٤٥٦', '+9613123456'],
  ['009613123456', '+9613123456'],
  ['+961 03 123456', '+9613123456'],
  ['03/123456', '+9613123456'],
  ['\u202a+961 3 123 456\u202c', '+9613123456'],
  ['96170123456', '+96170123456'],
  ['70-123456', '+96170123456'],
  ['01 234 567', '+9611234567'],
])('normalises the phone %s to %s', async (phone, expectedPhone) => {
  const shopper = createShopper(await createTestServer());

  expect(await addAddress(shopper, { phone })).toMatchObject({ phone: expectedPhone });
});

it.each(['12345', '+33612345678', '03 123 456 789', 'phone'])(
  'names the field when the phone is %s',
  async (phone) => {
    const shopper = createShopper(await createTestServer());

    expect(await addAddress(shopper, { phone })).toMatchObject({ status: 400, errors: [{ path: 'phone' }] });
  },
);

it('keeps the first address as the default', async () => {
  const shopper = createShopper(await createTestServer());
  const first = await addAddress(shopper);

  await addAddress(shopper);

  expect(await listDefaultAddressIds(shopper)).toEqual([first.id]);
});

it('moves the default to an address saved with isDefault', async () => {
  const shopper = createShopper(await createTestServer());
  await addAddress(shopper);

  const second = await addAddress(shopper, { isDefault: true });

  expect(await listDefaultAddressIds(shopper)).toEqual([second.id]);
});

it('promotes another address when the default is deleted', async () => {
  const shopper = createShopper(await createTestServer());
  const first = await addAddress(shopper);
  const second = await addAddress(shopper);

  await shopper.delete(`/addresses/${first.id}`);

  expect(await listDefaultAddressIds(shopper)).toEqual([second.id]);
});
