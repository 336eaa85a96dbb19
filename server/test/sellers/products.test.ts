import { describe, expect, it } from 'vitest';
import { DAY_MS } from '#clock.js';
import { createTestProduct, createTestStore } from '../support/catalog.js';
import { uploadTestImage } from '../support/images.js';
import { readNotifications } from '../support/notifications.js';
import { listAllItems } from '../support/pages.js';
import { createSeller, createSellerFixture } from '../support/sellers.js';

const NEW_PRODUCT = { categoryId: 'tops', title: { ar: 'قميص' }, variants: [{ priceUsd: 20, stock: 3 }] };

/** Product 1 is approved. A product that a test submits is product 2. */
async function createFixture() {
  const fixture = await createSellerFixture();
  const { server, seller, operator } = fixture;
  return {
    ...fixture,
    submitProduct: (fields = {}) => seller.post('/seller/products').send({ ...NEW_PRODUCT, ...fields }),
    editProduct: (update: object, id = '1') => seller.patch(`/seller/products/${id}`).send(update),
    approveProduct: (id = '1', body = {}) => operator.post(`/operator/products/${id}/approve`).send(body),
    rejectProduct: (id = '1') =>
      operator.post(`/operator/products/${id}/reject`).send({ note: 'Blurry' }).expect(200),
    readPublished: async () => (await server.guest.get('/products/1').expect(200)).body,
    listQueue: () => listAllItems(operator, '/operator/product-submissions'),
  };
}

describe('a new product', () => {
  it('is not for sale until it is approved', async () => {
    const { server, submitProduct, approveProduct } = await createFixture();
    await submitProduct().expect(200);
    await server.guest.get('/products/2').expect(404);

    await approveProduct('2').expect(200);

    await server.guest.get('/products/2').expect(200);
  });

  it('stays off sale when its seller edits or activates it', async () => {
    const { server, submitProduct, editProduct } = await createFixture();
    await submitProduct({ active: false });

    await editProduct({ active: true, title: { en: 'Shirt' } }, '2').expect(200);

    await server.guest.get('/products/2').expect(404);
  });

  it("goes to the seller's store, whatever the request names", async () => {
    const { server, seller, submitProduct } = await createFixture();

    const { body } = await submitProduct({ storeId: createTestStore(server) });

    expect(body.storeId).toBe(seller.storeId);
  });

  it('returns to the queue when it is edited after a rejection', async () => {
    const { submitProduct, rejectProduct, editProduct, listQueue } = await createFixture();
    await submitProduct();
    await rejectProduct('2');

    await editProduct({ variants: [{ id: '2', priceUsd: 15 }] }, '2').expect(200);

    expect(await listQueue()).toMatchObject([{ proposed: { id: '2' }, earlierRejectionNote: 'Blurry' }]);
  });

  it('stays rejected when only its stock changes', async () => {
    const { submitProduct, rejectProduct, editProduct, listQueue } = await createFixture();
    await submitProduct();
    await rejectProduct('2');

    await editProduct({ variants: [{ id: '2', stock: 9, expectedStock: 3 }] }, '2').expect(200);

    expect(await listQueue()).toEqual([]);
  });

  it("cannot use the photo of another store's product", async () => {
    const { server, operator, submitProduct } = await createFixture();
    const images = [await uploadTestImage(operator, 'product')];
    createTestProduct(server, { images });

    await submitProduct({ images }).expect(400);
  });

  it('is refused with more than 300 variants', async () => {
    const { submitProduct } = await createFixture();
    const variants = Array.from({ length: 301 }, (_, index) => ({
      options: { size: `${index}` },
      priceUsd: 1,
    }));

    await submitProduct({ variants }).expect(400);
  });
});

describe('a change to an approved product', () => {
  it('applies price and stock at once, and holds the text', async () => {
    const { editProduct, readPublished } = await createFixture();

    await editProduct({
      title: { en: 'New' },
      variants: [{ id: '1', priceUsd: 25, stock: 7, expectedStock: 100 }],
    }).expect(200);

    expect(await readPublished()).toMatchObject({
      title: { en: 'Linen shirt' },
      variants: [{ priceUsd: 25, stock: 7 }],
    });
  });

  it('is queued with the old value beside the new', async () => {
    const { editProduct, listQueue } = await createFixture();

    await editProduct({ title: { en: 'New' } });

    expect(await listQueue()).toMatchObject([
      { published: { title: { en: 'Linen shirt' } }, proposed: { title: { en: 'New' } } },
    ]);
  });

  it('is not queued for a price alone', async () => {
    const { product, editProduct, listQueue } = await createFixture();

    await editProduct({
      title: product.title,
      variants: [{ id: '1', options: { size: 'M' }, priceUsd: 25 }],
    }).expect(200);

    expect(await listQueue()).toEqual([]);
  });

  it('holds a new size, which the seller cannot put on sale alone', async () => {
    const { editProduct, approveProduct, readPublished } = await createFixture();
    await editProduct({ variants: [{ options: { size: 'L' }, priceUsd: 20, stock: 2 }] }).expect(200);
    await editProduct({ variants: [{ id: '2', active: true }] }).expect(200);
    expect((await readPublished()).variants).toHaveLength(1);

    await approveProduct().expect(200);

    expect((await readPublished()).variants[1]).toMatchObject({ options: { size: 'L' }, stock: 2 });
  });

  it('keeps a size on sale until its replacement is approved', async () => {
    const { editProduct, approveProduct, readPublished } = await createFixture();
    await editProduct({
      variants: [
        { options: { size: 'L' }, priceUsd: 20 },
        { id: '1', active: false },
      ],
    }).expect(200);
    expect((await readPublished()).variants).toMatchObject([{ options: { size: 'M' }, stock: 100 }]);

    await approveProduct().expect(200);

    expect((await readPublished()).variants).toMatchObject([{ options: { size: 'L' } }]);
  });

  it("holds a variant's new name", async () => {
    const { editProduct, readPublished } = await createFixture();

    await editProduct({ variants: [{ id: '1', options: { size: 'Call 03 123 456' } }] }).expect(200);

    expect((await readPublished()).variants[0].options).toEqual({ size: 'M' });
  });

  it('keeps a submitted photo through the clean-up of unused uploads', async () => {
    const { server, seller, editProduct } = await createFixture();
    const url = await uploadTestImage(seller, 'product');
    await editProduct({ images: [url] }).expect(200);
    await editProduct({ title: { en: 'New' } }).expect(200);

    server.clock.advanceTime(2 * DAY_MS);
    await server.runDueJobs();

    await server.guest.get(url).expect(200);
  });

  it("keeps an operator's translation that was made meanwhile", async () => {
    const { operator, editProduct, approveProduct, readPublished } = await createFixture();
    await editProduct({ title: { en: 'New', ar: 'قميص كتان' } });
    await operator
      .patch('/operator/products/1')
      .send({ title: { ar: 'قميص جديد' } })
      .expect(200);

    await approveProduct().expect(200);

    expect((await readPublished()).title).toEqual({ en: 'New', ar: 'قميص جديد' });
  });

  it('is not approved if the seller has edited it since the operator looked', async () => {
    const { editProduct, approveProduct } = await createFixture();
    const { body } = await editProduct({ title: { en: 'New' } });
    await editProduct({ title: { en: 'Unseen' } });

    await approveProduct('1', { expectedSubmissionId: body.submission.id }).expect(409);
  });

  it('tells the seller why it was rejected', async () => {
    const { seller, editProduct, rejectProduct } = await createFixture();
    await editProduct({ title: { en: 'New' } });

    await rejectProduct();

    expect(await readNotifications(seller)).toMatchObject([{ body: { en: 'Linen shirt: Blurry' } }]);
  });

  it('stays rejected when only the price changes', async () => {
    const { editProduct, rejectProduct, listQueue } = await createFixture();
    await editProduct({ title: { en: 'New' } });
    await rejectProduct();

    await editProduct({ variants: [{ id: '1', priceUsd: 25 }] }).expect(200);

    expect(await listQueue()).toEqual([]);
  });

  it('leaves the queue when the seller undoes it', async () => {
    const { editProduct, listQueue } = await createFixture();
    await editProduct({ title: { en: 'New' } });

    await editProduct({ title: { en: 'Linen shirt' } });

    expect(await listQueue()).toEqual([]);
  });

  it.each([{ title: { en: '', ar: '' } }, { categoryId: 'unknown' }])('refuses %o', async (update) => {
    await (await createFixture()).editProduct(update).expect(400);
  });

  it("cannot reach another store's variant", async () => {
    const { server, editProduct } = await createFixture();
    const [{ id }] = createTestProduct(server).variants;

    await editProduct({ variants: [{ id, priceUsd: 1 }] }).expect(404);
  });

  it('is audited', async () => {
    const { operator, editProduct } = await createFixture();

    await editProduct({ variants: [{ id: '1', priceUsd: 25 }] });

    expect(await listAllItems(operator, '/operator/audit-entries')).toMatchObject([
      { subject: 'Linen shirt', changes: [{ field: 'priceUsd', from: 19.99, to: 25 }] },
    ]);
  });
});

describe('pausing', () => {
  it('applies at once, and so does resuming', async () => {
    const { server, editProduct } = await createFixture();
    await editProduct({ active: false });
    await server.guest.get('/products/1').expect(404);

    await editProduct({ active: true });

    await server.guest.get('/products/1').expect(200);
  });

  it('by an operator is undone only with approval', async () => {
    const { server, operator, editProduct, listQueue } = await createFixture();
    await operator.patch('/operator/products/1').send({ active: false });

    await editProduct({ active: true }).expect(200);

    await server.guest.get('/products/1').expect(404);
    expect(await listQueue()).toHaveLength(1);
  });
});

it("lists only the seller's own products", async () => {
  const { server } = await createFixture();

  expect(await listAllItems(createSeller(server), '/seller/products')).toEqual([]);
});
