import { expect, it } from 'vitest';
import { createSubmissionFixture } from './submission-fixture.js';

const TAKEDOWN_PATH = '/operator/products/1/takedown';

it('reports that a seller can resume a product that they paused', async () => {
  const { operator, editProduct } = await createSubmissionFixture();

  await editProduct({ active: false }).expect(200);

  await operator.get(TAKEDOWN_PATH).expect(200, { state: 'paused' });
});

it('reports no takedown for a product that is on', async () => {
  const { operator } = await createSubmissionFixture();

  await operator.get(TAKEDOWN_PATH).expect(200, { state: 'none' });
});

it('makes resuming a paused product wait for approval', async () => {
  const { server, operator, editProduct, listQueue } = await createSubmissionFixture();
  await editProduct({ active: false }).expect(200);
  await operator.put(TAKEDOWN_PATH).expect(200, { state: 'taken_down' });

  await editProduct({ active: true }).expect(200);

  await server.guest.get('/products/1').expect(404);
  expect(await listQueue()).toMatchObject([{ proposed: { active: true } }]);
});

it('takes a product off sale that its seller has just resumed', async () => {
  const { server, operator, editProduct } = await createSubmissionFixture();
  await editProduct({ active: false }).expect(200);
  await editProduct({ active: true }).expect(200);

  await operator.put(TAKEDOWN_PATH).expect(200, { state: 'taken_down' });

  await server.guest.get('/products/1').expect(404);
});
