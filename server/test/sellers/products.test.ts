import { describe, expect, it } from 'vitest';
import { createTestProduct, createTestStore } from '../support/catalog.js';
import { uploadTestImage } from '../support/images.js';
import { listAllItems } from '../support/pages.js';
import { createSeller } from '../support/sellers.js';
import { createSubmissionFixture } from './submission-fixture.js';

describe('a new product', () => {
  it('is not for sale until it is approved', async () => {
    const { server, submitProduct, approveProduct } = await createSubmissionFixture();
    await submitProduct().expect(200);
    await server.guest.get('/products/2').expect(404);

    await approveProduct('2').expect(200);

    await server.guest.get('/products/2').expect(200);
  });

  it('stays off sale when its seller edits or activates it', async () => {
    const { server, submitProduct, editProduct } = await createSubmissionFixture();
    await submitProduct({ active: false });

    await editProduct({ active: true, title: { en: 'Shirt' } }, '2').expect(200);

    await server.guest.get('/products/2').expect(404);
  });

  it("goes to the seller's store, whatever the request names", async () => {
    const { server, seller, submitProduct } = await createSubmissionFixture();

    const { body } = await submitProduct({ storeId: createTestStore(server) });

    expect(body.storeId).toBe(seller.storeId);
  });

  it('returns to the queue when it is edited after a rejection', async () => {
    const { submitProduct, rejectProduct, editProduct, listQueue } = await createSubmissionFixture();
    await submitProduct();
    await rejectProduct('2');

    await editProduct({ variants: [{ id: '2', priceUsd: 15 }] }, '2').expect(200);

    expect(await listQueue()).toMatchObject([{ proposed: { id: '2' }, earlierRejectionNote: 'Blurry' }]);
  });

  it('stays rejected when only its stock changes', async () => {
    const { submitProduct, rejectProduct, editProduct, listQueue } = await createSubmissionFixture();
    await submitProduct();
    await rejectProduct('2');

    await editProduct({ variants: [{ id: '2', stock: 9, expectedStock: 3 }] }, '2').expect(200);

    expect(await listQueue()).toEqual([]);
  });

  it("cannot use the photo of another store's product", async () => {
    const { server, operator, submitProduct } = await createSubmissionFixture();
    const images = [await uploadTestImage(operator, 'product')];
    createTestProduct(server, { images });

    await submitProduct({ images }).expect(400);
  });

  it('is refused with more than 300 variants', async () => {
    const { submitProduct } = await createSubmissionFixture();
    const variants = Array.from({ length: 301 }, (_, index) => ({
      options: { size: `${index}` },
      priceUsd: 1,
    }));

    await submitProduct({ variants }).expect(400);
  });
});

describe('pausing', () => {
  it('applies at once, and so does resuming', async () => {
    const { server, editProduct } = await createSubmissionFixture();
    await editProduct({ active: false });
    await server.guest.get('/products/1').expect(404);

    await editProduct({ active: true });

    await server.guest.get('/products/1').expect(200);
  });

  it('by an operator is undone only with approval', async () => {
    const { server, operator, editProduct, listQueue } = await createSubmissionFixture();
    await operator.patch('/operator/products/1').send({ active: false });

    await editProduct({ active: true }).expect(200);

    await server.guest.get('/products/1').expect(404);
    expect(await listQueue()).toHaveLength(1);
  });
});

it("lists only the seller's own products", async () => {
  const { server } = await createSubmissionFixture();

  expect(await listAllItems(createSeller(server), '/seller/products')).toEqual([]);
});
