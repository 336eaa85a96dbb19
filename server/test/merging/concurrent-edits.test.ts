import { describe, expect, it } from 'vitest';
import { createOrderFixture } from '../support/order-fixture.js';
import { TEST_ADDRESS } from '../support/orders.js';

const BEIRUT = { governorate: 'beirut', baseUsd: 3, perKgUsd: 0, available: true };
const SOUTH = { ...BEIRUT, governorate: 'south' };
const STORE = { name: 'Cedar', country: 'TR', minLeadTimeDays: 5, maxLeadTimeDays: 14 };

/** Stores base, and returns a function that sends a whole form that started from it. */
async function openForm(method: 'put' | 'patch', path: string, base: object) {
  const { operator } = await createOrderFixture();
  await operator[method](path).send(base).expect(200);
  return (edit: object) => operator[method](path).send({ ...base, base, ...edit });
}

describe.each([
  {
    method: 'put',
    path: '/operator/orders/1/address',
    base: { ...TEST_ADDRESS, phone: '+9613123456' },
    field: 'phone',
    values: ['+96170111222', '+96171333444'],
    otherEdit: { floor: '9' },
  },
  {
    method: 'put',
    path: '/operator/stores/1',
    base: STORE,
    field: 'maxLeadTimeDays',
    values: [20, 30],
    otherEdit: { country: 'CN' },
  },
  {
    method: 'put',
    path: '/operator/categories/tops',
    base: { name: { en: 'Tops', ar: 'بلوزات' }, sizeSupported: true },
    field: 'name',
    values: [
      { en: 'Tees', ar: 'بلوزات' },
      { en: 'Blouses', ar: 'بلوزات' },
    ],
    otherEdit: { sizeSupported: false },
  },
  {
    method: 'put',
    path: '/operator/delivery-rates/beirut',
    base: BEIRUT,
    field: 'baseUsd',
    values: [4, 5],
    otherEdit: { available: false },
  },
  {
    method: 'patch',
    path: '/operator/settings',
    base: { lbpPerUsd: 89_500, businessName: 'Wislet' },
    field: 'lbpPerUsd',
    values: [90_000, null],
    otherEdit: { businessName: 'Wislet SARL' },
  },
] as const)('two edits through $path', ({ method, path, base, field, values, otherEdit }) => {
  const [firstEdit, secondEdit] = values.map((value) => ({ [field]: value }));

  async function sendAfterFirstEdit(edit: object) {
    const sendEdit = await openForm(method, path, base);
    await sendEdit(firstEdit).expect(200);
    const { body } = await sendEdit(edit);
    return body.addressSnapshot ?? body;
  }

  it('both survive in different fields', async () => {
    expect(await sendAfterFirstEdit(otherEdit)).toMatchObject({ ...firstEdit, ...otherEdit });
  });

  it('conflict in one field', async () => {
    expect(await sendAfterFirstEdit(secondEdit)).toMatchObject({
      status: 409,
      code: 'edit_conflict',
      conflicts: [{ path: expect.stringContaining(field) }],
    });
  });

  it('do not conflict if the second repeats the first', async () => {
    expect(await sendAfterFirstEdit(firstEdit)).toMatchObject(firstEdit);
  });

  it('end with the second if it has no base', async () => {
    expect(await sendAfterFirstEdit({ ...secondEdit, base: undefined })).toMatchObject(secondEdit);
  });
});

it('reports both ends of a lead time that two edits would invert', async () => {
  const sendEdit = await openForm('put', '/operator/stores/1', STORE);
  await sendEdit({ minLeadTimeDays: 10 }).expect(200);

  const { body } = await sendEdit({ maxLeadTimeDays: 8 }).expect(409);

  expect(body.conflicts).toMatchObject([
    { path: 'minLeadTimeDays', submittedValue: 5, storedValue: 10 },
    { path: 'maxLeadTimeDays', submittedValue: 8, storedValue: 14 },
  ]);
});

describe('PATCH /operator/delivery-rates', () => {
  const openRates = () => openForm('patch', '/operator/delivery-rates', { rates: [BEIRUT, SOUTH] });

  it('keeps a governorate closed when another edit changes its charge', async () => {
    const sendEdit = await openRates();
    await sendEdit({ rates: [{ ...SOUTH, available: false }] }).expect(200);

    const { body } = await sendEdit({ rates: [BEIRUT, { ...SOUTH, baseUsd: 6 }] });

    expect(body.items).toContainEqual({ ...SOUTH, available: false, baseUsd: 6 });
  });

  it('writes no rate if one conflicts', async () => {
    const sendEdit = await openRates();
    await sendEdit({ rates: [{ ...SOUTH, baseUsd: 5 }] }).expect(200);

    const { body } = await sendEdit({ rates: [BEIRUT, SOUTH].map((rate) => ({ ...rate, baseUsd: 6 })) });

    expect(body.conflicts).toMatchObject([{ path: 'rates.south.baseUsd' }]);
    expect((await sendEdit({ rates: [] })).body.items).toContainEqual(BEIRUT);
  });
});
