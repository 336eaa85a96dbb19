import { isDeepStrictEqual } from 'node:util';
import { listProductSummariesByIds } from '#api/catalog/products/product-summaries.repository.js';
import { discardMedia } from '#api/platform/media/media.jobs.js';
import { attachMedia } from '#api/platform/media/media.service.js';
import { getUserOrder } from '#api/sales/orders/orders.service.js';
import { deleteClosedCases, findOpenCase } from '#api/trust/cases/cases.repository.js';
import { REMOVAL_HOLD } from '#api/trust/screening/screening.schema.js';
import { getTimestamp } from '#clock.js';
import type { Database } from '#database/database.js';
import type { PageQuery } from '#database/pages.js';
import { ApiError, createValidationError, requireFound } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import { holdIfFlagged } from '../moderation-notices/moderation-notices.service.js';
import type { ViewerId } from '../profiles/profiles.schema.js';
import {
  findReviewedProduct,
  listReviewCounts,
  type ReviewCount,
  type ReviewedProduct,
} from './reviewed-products.repository.js';
import {
  deleteReviewRow,
  findOwnReview,
  findVisibleReview,
  hasReviewRemoval,
  insertReviewRemoval,
  listReviewPhotos,
  listVisibleReviews,
  replaceReviewPhotos,
  setReviewHidden,
  upsertReview,
} from './reviews.repository.js';
import type { Fit, Review, ReviewInput, ReviewList } from './reviews.schema.js';

const RATINGS = [1, 2, 3, 4, 5];

function getReviewedProduct(database: Database, viewerId: ViewerId, productId: string): ReviewedProduct {
  return requireFound(findReviewedProduct(database, viewerId, productId), `product ${productId}`);
}

export function getReview(database: Database, viewerId: string, reviewId: string): Review {
  return requireFound(findVisibleReview(database, viewerId, reviewId), `review ${reviewId}`);
}

function sumCounts(counts: ReviewCount[]): number {
  return counts.reduce((sum, { reviewCount }) => sum + reviewCount, 0);
}

/** The totals are the same for everyone, so they include the reviews that a block hides from the viewer. */
export function listReviews(
  database: Database,
  viewerId: ViewerId,
  productId: string,
  query: PageQuery,
): ReviewList {
  const product = requireFound(
    listProductSummariesByIds(database, [Number(productId)])[0],
    `product ${productId}`,
  );
  const counts = listReviewCounts(database, productId);
  const countFit = (fit: Fit): number => sumCounts(counts.filter((count) => count.fit === fit));
  return {
    ...listVisibleReviews(database, viewerId, productId, query),
    product,
    ratingAverage: product.ratingAverage,
    reviewCount: product.reviewCount,
    ratingCounts: RATINGS.map((rating) => sumCounts(counts.filter((count) => count.rating === rating))),
    fitCounts: {
      runs_small: countFit('runs_small'),
      true_to_size: countFit('true_to_size'),
      runs_large: countFit('runs_large'),
    },
    ...getReviewedProduct(database, viewerId, productId),
    ownReview: findOwnReview(database, viewerId, productId),
  };
}

export function listOrderReviews(database: Database, userId: string, orderId: string): Review[] {
  const productIds = new Set(getUserOrder(database, userId, orderId).lines.map(({ productId }) => productId));
  return [...productIds].flatMap((productId) => findOwnReview(database, userId, productId) ?? []);
}

function assertCanReview(
  database: Database,
  authorId: string,
  productId: string,
  { fit }: ReviewInput,
): void {
  const { canReview, acceptsFit } = getReviewedProduct(database, authorId, productId);
  if (!canReview) {
    throw new ApiError(
      'review_not_allowed',
      `product ${productId} was not delivered to you, or is from your own store`,
    );
  }
  if (fit !== null && !acceptsFit) {
    throw createValidationError('fit', 'is only for a product that comes in sizes');
  }
}

function writePhotos(context: StorageContext, reviewId: string, urls: string[]): void {
  const previousUrls = listReviewPhotos(context.database, reviewId);
  replaceReviewPhotos(context.database, reviewId, urls);
  previousUrls.forEach((url) => discardMedia(context, url));
}

/** Creates the author's review of the product, or replaces it. */
export function saveReview(
  context: StorageContext,
  authorId: string,
  productId: string,
  input: ReviewInput,
): Review {
  const { database, clock } = context;
  const { text, photos } = input;
  return database.runTransaction(() => {
    assertCanReview(database, authorId, productId, input);
    photos.forEach((url, index) =>
      attachMedia(database, { url, ownerId: authorId, purpose: 'post' }, `photos.${index}`),
    );
    const previous = findOwnReview(database, authorId, productId);
    const reviewId = upsertReview(database, {
      ...input,
      authorId,
      productId,
      createdAt: getTimestamp(clock),
    });
    writePhotos(context, reviewId, photos);

    if (text !== previous?.text || !isDeepStrictEqual(photos, previous.photos)) {
      const subject = { kind: 'review', contentId: reviewId, authorId } as const;
      // Those decisions were about other content, so their reporters can report this.
      deleteClosedCases(database, subject);
      const otherHold = hasReviewRemoval(database, authorId, productId) ? REMOVAL_HOLD : null;
      setReviewHidden(
        database,
        reviewId,
        holdIfFlagged(context, subject, { text, otherHold, target: `products/${productId}/reviews` }),
      );
    }
    return getReview(database, authorId, reviewId);
  });
}

function deleteReview(context: StorageContext, reviewId: string): void {
  context.database.assertInTransaction();
  writePhotos(context, reviewId, []);
  deleteReviewRow(context.database, reviewId);
}

/** Deletes a review, and holds its author's later reviews of the product for an operator. */
export function removeReview(context: StorageContext, reviewId: string): void {
  insertReviewRemoval(context.database, reviewId);
  deleteReview(context, reviewId);
}

export function deleteOwnReview(context: StorageContext, authorId: string, productId: string): void {
  const { database } = context;
  database.runTransaction(() => {
    const { id } = requireFound(
      findOwnReview(database, authorId, productId),
      `your review of product ${productId}`,
    );
    if (findOpenCase(database, { kind: 'review', contentId: id })?.reportCount) {
      removeReview(context, id);
    } else {
      deleteReview(context, id);
    }
  });
}
