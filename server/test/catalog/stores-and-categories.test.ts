import { describe, expect, it } from 'vitest';
import { createTestProduct } from '../support/catalog.js';
import { uploadTestImage } from '../support/images.js';
import { createTestServer } from '../support/test-server.js';
import { createOperator } from '../support/users.js';

const BELTS = { name: { en: 'Belts & ties', ar: 'أحزمة' }, sizeSupported: false };

describe('a store', () => {
  it("cannot take another store's name", async () => {
    const operator = createOperator(await createTestServer());
    await operator.post('/operator/stores').send({ name: 'Northline' }).expect(200);

    const { body } = await operator.post('/operator/stores').send({ name: 'NORTHLINE' });

    expect(body.code).toBe('name_taken');
  });

  it.each([{ minLeadTimeDays: 5 }, { minLeadTimeDays: 5, maxLeadTimeDays: 4 }])(
    'cannot have lead time %j',
    async (leadTime) => {
      const operator = createOperator(await createTestServer());

      await operator
        .post('/operator/stores')
        .send({ name: 'Northline', ...leadTime })
        .expect(400);
    },
  );

  it('keeps its logo when another operator edits it', async () => {
    const server = await createTestServer();
    const operator = createOperator(server);
    const logoUrl = await uploadTestImage(operator, 'logo');
    const { body: store } = await operator.post('/operator/stores').send({ name: 'Northline', logoUrl });

    const { body } = await createOperator(server)
      .put(`/operator/stores/${store.id}`)
      .send({ ...store, country: 'TR' });

    expect(body).toMatchObject({ country: 'TR', logoUrl });
  });
});

describe('a category', () => {
  it('takes its id from its English name', async () => {
    const operator = createOperator(await createTestServer());

    const { body } = await operator.post('/operator/categories').send({ ...BELTS, parentId: 'accessories' });

    expect(body).toMatchObject({ id: 'belts-ties', parentId: 'accessories' });
  });

  it('cannot be a third level', async () => {
    const operator = createOperator(await createTestServer());

    await operator
      .post('/operator/categories')
      .send({ ...BELTS, parentId: 'bags' })
      .expect(400);
  });

  it('makes its products searchable by its new name', async () => {
    const server = await createTestServer();
    const product = createTestProduct(server, { categoryId: 'hats' });

    await createOperator(server)
      .put('/operator/categories/hats')
      .send({ name: { en: 'Millinery', ar: 'قبعات' }, sizeSupported: false })
      .expect(200);
    await server.runDueJobs();

    expect((await server.guest.get('/products?q=millinery')).body.items).toMatchObject([{ id: product.id }]);
  });

  it('keeps its id when it is renamed', async () => {
    const operator = createOperator(await createTestServer());

    const { body } = await operator.put('/operator/categories/hats').send(BELTS);

    expect(body).toMatchObject({ id: 'hats', name: BELTS.name });
  });
});
