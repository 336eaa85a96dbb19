import { type ReviewInput, reviewInputSchema } from '#api/community/reviews/reviews.schema.js';
import { findOwnReview } from '#api/community/reviews/reviews.repository.js';
import { saveReview } from '#api/community/reviews/reviews.service.js';
import type { Order, OrderLine } from '#api/sales/orders/order.js';
import type { DemoContext } from './context.js';
import type { OrderStep } from './fulfilment.js';
import type { ShopperPhotoName } from './shopper-photos.js';

type DemoReview = Pick<ReviewInput, 'rating'> & Partial<ReviewInput> & { photoNames?: ShopperPhotoName[] };

/** The shopper writes it on the evening after the delivery, unless they have already reviewed the product. */
export function scheduleReview(
  context: DemoContext,
  order: Order,
  { productId }: OrderLine,
  { photoNames = [], ...review }: DemoReview,
): void {
  const userId = order.userId ?? '';
  const photos = photoNames.map((name) => context.photoUrlsByName.get(name));
  context.clock.scheduleAfterDays(1, 20, () => {
    if (findOwnReview(context.database, userId, productId) === undefined) {
      saveReview(context, userId, productId, reviewInputSchema.parse({ ...review, photos }));
    }
  });
}

/** Takes one review for each of the order's lines, in order. */
export function createReviewStep(...reviews: DemoReview[]): OrderStep {
  return (context, order) => {
    for (const [index, line] of order.lines.entries()) {
      const review = reviews[index];
      if (review !== undefined) {
        scheduleReview(context, order, line, review);
      }
    }
  };
}
