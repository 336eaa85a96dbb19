import { describe, expect, it } from 'vitest';
import { DAY_MS } from '#clock.js';
import { createTestProduct } from '../support/catalog.js';
import { uploadTestImage } from '../support/images.js';
import { readNotifications } from '../support/notifications.js';
import { listAllItems } from '../support/pages.js';
import { createSubmissionFixture } from './submission-fixture.js';

describe('a change to an approved product', () => {
  it('applies price and stock at once, and holds the text', async () => {
    const { editProduct, readPublished } = await createSubmissionFixture();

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
    const { editProduct, listQueue } = await createSubmissionFixture();

    await editProduct({ title: { en: 'New' } });

    expect(await listQueue()).toMatchObject([
      { published: { title: { en: 'Linen shirt' } }, proposed: { title: { en: 'New' } } },
    ]);
  });

  it('is not queued for a price alone', async () => {
    const { product, editProduct, listQueue } = await createSubmissionFixture();

    await editProduct({
      title: product.title,
      variants: [{ id: '1', options: { size: 'M' }, priceUsd: 25 }],
    }).expect(200);

    expect(await listQueue()).toEqual([]);
  });

  it('holds a new size, which the seller cannot put on sale alone', async () => {
    const { editProduct, approveProduct, readPublished } = await createSubmissionFixture();
    await editProduct({ variants: [{ options: { size: 'L' }, priceUsd: 20, stock: 2 }] }).expect(200);
    await editProduct({ variants: [{ id: '2', active: true }] }).expect(200);
    expect((await readPublished()).variants).toHaveLength(1);

    await approveProduct().expect(200);

    expect((await readPublished()).variants[1]).toMatchObject({ options: { size: 'L' }, stock: 2 });
  });

  it('keeps a size on sale until its replacement is approved', async () => {
    const { editProduct, approveProduct, readPublished } = await createSubmissionFixture();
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
    const { editProduct, readPublished } = await createSubmissionFixture();

    await editProduct({ variants: [{ id: '1', options: { size: 'Call 03 123 456' } }] }).expect(200);

    expect((await readPublished()).variants[0].options).toEqual({ size: 'M' });
  });

  it('keeps a submitted photo through the clean-up of unused uploads', async () => {
    const { server, seller, editProduct } = await createSubmissionFixture();
    const url = await uploadTestImage(seller, 'product');
    await editProduct({ images: [url] }).expect(200);
    await editProduct({ title: { en: 'New' } }).expect(200);

    server.clock.advanceTime(2 * DAY_MS);
    await server.runDueJobs();

    await server.guest.get(url).expect(200);
  });

  it("keeps an operator's translation that was made meanwhile", async () => {
    const { operator, editProduct, approveProduct, readPublished } = await createSubmissionFixture();
    await editProduct({ title: { en: 'New', ar: 'قميص كتان' } });
    await operator
      .patch('/operator/products/1')
      .send({ title: { ar: 'قميص جديد' } })
      .expect(200);

    await approveProduct().expect(200);

    expect((await readPublished()).title).toEqual({ en: 'New', ar: 'قميص جديد' });
  });

  it('is not approved if the seller has edited it since the operator looked', async () => {
    const { editProduct, approveProduct } = await createSubmissionFixture();
    const { body } = await editProduct({ title: { en: 'New' } });
    await editProduct({ title: { en: 'Unseen' } });

    await approveProduct('1', { expectedSubmissionId: body.submission.id }).expect(409);
  });

  it('tells the seller why it was rejected', async () => {
    const { seller, editProduct, rejectProduct } = await createSubmissionFixture();
    await editProduct({ title: { en: 'New' } });

    await rejectProduct();

    expect(await readNotifications(seller)).toMatchObject([{ body: { en: 'Linen shirt: Blurry' } }]);
  });

  it('stays rejected when only the price changes', async () => {
    const { editProduct, rejectProduct, listQueue } = await createSubmissionFixture();
    await editProduct({ title: { en: 'New' } });
    await rejectProduct();

    await editProduct({ variants: [{ id: '1', priceUsd: 25 }] }).expect(200);

    expect(await listQueue()).toEqual([]);
  });

  it('leaves the queue when the seller undoes it', async () => {
    const { editProduct, listQueue } = await createSubmissionFixture();
    await editProduct({ title: { en: 'New' } });

    await editProduct({ title: { en: 'Linen shirt' } });

    expect(await listQueue()).toEqual([]);
  });

  it.each([{ title: { en: '', ar: '' } }, { categoryId: 'unknown' }])('refuses %o', async (update) => {
    await (await createSubmissionFixture()).editProduct(update).expect(400);
  });

  it("cannot reach another store's variant", async () => {
    const { server, editProduct } = await createSubmissionFixture();
    const [{ id }] = createTestProduct(server).variants;

    await editProduct({ variants: [{ id, priceUsd: 1 }] }).expect(404);
  });

  it('is audited', async () => {
    const { operator, editProduct } = await createSubmissionFixture();

    await editProduct({ variants: [{ id: '1', priceUsd: 25 }] });

    expect(await listAllItems(operator, '/operator/audit-entries')).toMatchObject([
      { subject: 'Linen shirt', changes: [{ field: 'priceUsd', from: 19.99, to: 25 }] },
    ]);
  });
});
