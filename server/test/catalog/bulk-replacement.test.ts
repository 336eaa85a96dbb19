import { expect, it } from 'vitest';
import { createTestProduct } from '../support/catalog.js';
import { createTestServer } from '../support/test-server.js';
import { createOperator } from '../support/users.js';

const DESCRIPTION = 'Soft linen.\nSee Supplier.com (sale).\nHand wash.';

async function createFixture() {
  const server = await createTestServer();
  const { id } = createTestProduct(server, { description: { en: DESCRIPTION, ar: '' } });
  const operator = createOperator(server);
  const sendBulkEdit = (name: string, body: object) =>
    operator
      .post(`/operator/products/${name}`)
      .send({ productIds: [id], ...body })
      .expect(200);
  return { sendBulkEdit, getProduct: () => server.guest.get(`/products/${id}`) };
}

it.each([
  [{ find: 'supplier.com (sale)', replacement: '$& us' }, 'Soft linen.\nSee $& us.\nHand wash.'],
  [{ find: 'supplier.com', replacement: '', replacesWholeLine: true }, 'Soft linen.\nHand wash.'],
])('replaces %o', async (request, expectedText) => {
  const { sendBulkEdit, getProduct } = await createFixture();

  await sendBulkEdit('description-replacement', request);

  expect((await getProduct()).body.description.en).toBe(expectedText);
});

it('previews a replacement without making it', async () => {
  const { sendBulkEdit, getProduct } = await createFixture();

  const { body } = await sendBulkEdit('description-replacement-preview', {
    find: 'linen',
    replacement: 'silk',
  });

  expect(body).toMatchObject({
    changedCount: 1,
    changes: [{ newValue: expect.stringContaining('Soft silk') }],
  });
  expect((await getProduct()).body.description.en).toBe(DESCRIPTION);
});

it('switches products off', async () => {
  const { sendBulkEdit, getProduct } = await createFixture();

  await sendBulkEdit('activation', { active: false });

  await getProduct().expect(404);
});
