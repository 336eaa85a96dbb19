import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '#clock.js';
import { createTestProduct } from '../support/catalog.js';
import { uploadTestImage } from '../support/images.js';
import { advanceOrder, placeTestOrder } from '../support/orders.js';
import { listAllItems } from '../support/pages.js';
import { decideCase } from '../support/posts.js';
import { createSeller } from '../support/sellers.js';
import { createTestServer } from '../support/test-server.js';
import { createOperator, createShopper } from '../support/users.js';

async function createFixture() {
  const server = await createTestServer();
  const operator = createOperator(server);
  const firstProduct = createTestProduct(server);

  async function createBuyer({
    product = firstProduct,
    status = 'delivered',
    shopper = createShopper(server),
  } = {}) {
    const { order } = await placeTestOrder(server, { shopper, variant: product.variants[0] });
    await advanceOrder(operator, order.id, status);
    return Object.assign(shopper, {
      saveReview: (review: object) => shopper.put(`/products/${product.id}/review`).send(review),
    });
  }
  async function addReview(review: object, product = firstProduct) {
    const buyer = await createBuyer({ product });
    await buyer.saveReview(review).expect(200);
    return buyer;
  }
  const readReviews = async () => (await server.guest.get('/products/1/reviews').expect(200)).body;
  return { server, operator, createBuyer, addReview, readReviews };
}

describe('writing a review', () => {
  it('is refused before delivery', async () => {
    const buyer = await (await createFixture()).createBuyer({ status: 'out_for_delivery' });

    await buyer.saveReview({ rating: 5 }).expect(403);
  });

  it("is refused to the product's own seller", async () => {
    const { server, createBuyer } = await createFixture();

    await (await createBuyer({ shopper: createSeller(server, '1') })).saveReview({ rating: 5 }).expect(403);
  });

  it('a second time replaces the first', async () => {
    const { addReview, readReviews } = await createFixture();
    const buyer = await addReview({ rating: 5, fit: 'runs_small' });

    await buyer.saveReview({ rating: 2 }).expect(200);

    expect(await readReviews()).toMatchObject({
      reviewCount: 1,
      ratingAverage: 2,
      fitCounts: { runs_small: 0 },
    });
  });

  it("cannot use another shopper's photo", async () => {
    const { server, createBuyer } = await createFixture();
    const photos = [await uploadTestImage(createShopper(server), 'post')];

    await (await createBuyer()).saveReview({ rating: 5, photos }).expect(400);
  });
});

describe('the totals', () => {
  it('have no average without a review', async () => {
    const { server, addReview } = await createFixture();

    await (await addReview({ rating: 5 })).delete('/products/1/review').expect(204);

    expect((await server.guest.get('/products')).body.items).toMatchObject([
      { ratingAverage: null, reviewCount: 0 },
    ]);
  });

  it('count ratings and fit votes', async () => {
    const { addReview, readReviews } = await createFixture();

    for (const review of [
      { rating: 5, fit: 'runs_small' },
      { rating: 5 },
      { rating: 4, fit: 'runs_small' },
    ]) {
      await addReview(review);
    }

    expect(await readReviews()).toMatchObject({
      ratingAverage: 4.7,
      ratingCounts: [0, 0, 0, 1, 2],
      fitCounts: { runs_small: 2, true_to_size: 0 },
    });
  });

  it('leave out a held review until it is approved', async () => {
    const { operator, addReview, readReviews } = await createFixture();
    await addReview({ rating: 1, text: 'Cheaper on 03 123 456' });
    expect(await readReviews()).toMatchObject({ items: [], reviewCount: 0 });

    await decideCase(operator, 'approve').expect(204);

    expect((await readReviews()).reviewCount).toBe(1);
  });

  it("leave out a suspended shopper's review until reinstatement", async () => {
    const { operator, addReview, readReviews } = await createFixture();
    const buyer = await addReview({ rating: 1 });
    await operator.post(`/operator/shoppers/${buyer.id}/suspend`).expect(200);
    expect(await readReviews()).toMatchObject({ items: [], reviewCount: 0 });

    await operator.post(`/operator/shoppers/${buyer.id}/reinstate`).expect(200);

    expect((await readReviews()).reviewCount).toBe(1);
  });
});

it.each(['', '&q=linen'])('sorts by rating, then by number of reviews (%j)', async (search) => {
  const { server, addReview } = await createFixture();
  const [second, third] = Array.from({ length: 3 }, () => createTestProduct(server));
  const listIds = async () =>
    (await listAllItems(server.guest, `/products?sort=rating${search}`)).map(({ id }) => id);
  await listIds();

  await addReview({ rating: 5 });
  await addReview({ rating: 5 });
  await addReview({ rating: 3 }, third);
  await addReview({ rating: 5 }, second);

  expect(await listIds()).toEqual(['1', '2', '3', '4']);
});

it("hides a blocked shopper's review", async () => {
  const { server, addReview } = await createFixture();
  const [viewer, author] = [createShopper(server), await addReview({ rating: 5 })];

  await viewer.put(`/shoppers/${author.id}/block`).expect(204);

  expect(await listAllItems(viewer, '/products/1/reviews')).toEqual([]);
});

it('lets an operator remove a reported review', async () => {
  const { server, operator, addReview, readReviews } = await createFixture();
  await addReview({ rating: 1, text: 'Rude' });
  await createShopper(server).post('/reviews/1/reports').send({ reason: 'Abuse' }).expect(204);

  await decideCase(operator, 'remove').expect(204);

  expect(await readReviews()).toMatchObject({ items: [], reviewCount: 0 });
});

describe('a review written again', () => {
  async function createReportedReview() {
    const { server, operator, addReview } = await createFixture();
    const author = await addReview({ rating: 1, text: 'Rude' });
    await createShopper(server).post('/reviews/1/reports').send({ reason: 'Abuse' }).expect(204);
    return { operator, author };
  }

  it('is held after an operator removed it', async () => {
    const { operator, author } = await createReportedReview();
    await decideCase(operator, 'remove').expect(204);

    expect((await author.saveReview({ rating: 1, text: 'Rude' })).body.hidden).toBe(true);
  });

  it('is held after its author deleted it with an open report', async () => {
    const { author } = await createReportedReview();
    await author.delete('/products/1/review').expect(204);

    expect((await author.saveReview({ rating: 1, text: 'Rude' })).body.hidden).toBe(true);
  });

  it('is published if nobody had reported it', async () => {
    const author = await (await createFixture()).addReview({ rating: 1 });
    await author.delete('/products/1/review').expect(204);

    expect((await author.saveReview({ rating: 4 })).body.hidden).toBe(false);
  });
});

it('erases a review and its photo with the account', async () => {
  const { server, createBuyer, readReviews } = await createFixture();
  const buyer = await createBuyer();
  const photoUrl = await uploadTestImage(buyer, 'post');
  await buyer.saveReview({ rating: 5, photos: [photoUrl] }).expect(200);

  await buyer.delete('/me').expect(204);
  server.clock.advanceTime(HOUR_MS);
  await server.runDueJobs();

  expect((await readReviews()).ratingCounts).toEqual([0, 0, 0, 0, 0]);
  await server.guest.get(photoUrl).expect(404);
});
