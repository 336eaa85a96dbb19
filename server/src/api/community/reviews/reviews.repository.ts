import type { Database } from '#database/database.js';
import { createPage, getPageBounds, type Page, type PageQuery } from '#database/pages.js';
import { CONTENT_IS_VISIBLE_SQL } from '../posts/posts.repository.js';
import { WITH_BLOCKED_USERS_SQL } from '../profiles/blocks.repository.js';
import type { ViewerId } from '../profiles/profiles.schema.js';
import type { Review, ReviewInput } from './reviews.schema.js';

interface ReviewRow extends Omit<Review, 'id' | 'author' | 'photos' | 'hidden'> {
  id: number;
  authorId: string;
  displayName: string;
  photos: string;
  hidden: number;
}

const REVIEW_PHOTOS_SQL =
  '(SELECT json_group_array(url ORDER BY position) FROM review_photos WHERE review_id = reviews.id)';

const SELECT_REVIEW_SQL = `${WITH_BLOCKED_USERS_SQL}
  SELECT reviews.id, CAST(product_id AS TEXT) AS productId, CAST(author_id AS TEXT) AS authorId,
    public_name AS displayName, rating, text, ${REVIEW_PHOTOS_SQL} AS photos, nullif(fit, '') AS fit, hidden,
    reviews.created_at AS createdAt
  FROM reviews CROSS JOIN users ON users.id = author_id WHERE ${CONTENT_IS_VISIBLE_SQL}`;

function mapReviewRow({ authorId, displayName, ...row }: ReviewRow): Review {
  return {
    ...row,
    id: String(row.id),
    author: { id: authorId, displayName },
    photos: JSON.parse(row.photos) as string[],
    hidden: row.hidden === 1,
  };
}

export function findVisibleReview(
  database: Database,
  viewerId: string,
  reviewId: string,
): Review | undefined {
  const row = database.findRow<ReviewRow>(`${SELECT_REVIEW_SQL} AND reviews.id = @reviewId`, {
    viewerId,
    reviewId,
  });
  return row && mapReviewRow(row);
}

export function findOwnReview(database: Database, viewerId: ViewerId, productId: string): Review | undefined {
  const row = database.findRow<ReviewRow>(
    `${SELECT_REVIEW_SQL} AND author_id = @viewerId AND product_id = @productId`,
    {
      viewerId,
      productId,
    },
  );
  return row && mapReviewRow(row);
}

export function listVisibleReviews(
  database: Database,
  viewerId: ViewerId,
  productId: string,
  query: PageQuery,
): Page<Review> {
  const rows = database.listRows<ReviewRow>(
    `${SELECT_REVIEW_SQL} AND product_id = @productId AND reviews.id < @beforeId ORDER BY reviews.id DESC LIMIT @limit + 1`,
    { ...getPageBounds(query), viewerId, productId },
  );
  return createPage(rows, query.limit, mapReviewRow);
}

/** Returns the review's id. It does not write the photos. */
export function upsertReview(
  database: Database,
  review: ReviewInput & { authorId: string; productId: string; createdAt: string },
): string {
  return database.getRow<{ id: string }>(
    `INSERT INTO reviews (product_id, author_id, rating, fit, created_at, text)
     VALUES (@productId, @authorId, @rating, @fit, @createdAt, @text)
     ON CONFLICT DO UPDATE SET rating = @rating, fit = @fit, text = @text RETURNING CAST(id AS TEXT) AS id`,
    { ...review, fit: review.fit ?? '' },
  ).id;
}

export function listReviewPhotos(database: Database, reviewId: string): string[] {
  return database
    .listRows<{ url: string }>(
      'SELECT url FROM review_photos WHERE review_id = @reviewId ORDER BY position',
      { reviewId },
    )
    .map(({ url }) => url);
}

export function replaceReviewPhotos(database: Database, reviewId: string, urls: string[]): void {
  database.runStatement('DELETE FROM review_photos WHERE review_id = @reviewId', { reviewId });
  for (const [position, url] of urls.entries()) {
    database.runStatement('INSERT INTO review_photos VALUES (@reviewId, @position, @url)', {
      reviewId,
      position,
      url,
    });
  }
}

export function setReviewHidden(database: Database, reviewId: string, isHidden: boolean): void {
  database.runStatement('UPDATE reviews SET hidden = @hidden WHERE id = @reviewId AND hidden <> @hidden', {
    reviewId,
    hidden: Number(isHidden),
  });
}

export function deleteReviewRow(database: Database, reviewId: string): void {
  database.runStatement('DELETE FROM reviews WHERE id = @reviewId', { reviewId });
}

export function insertReviewRemoval(database: Database, reviewId: string): void {
  database.runStatement(
    'INSERT OR IGNORE INTO review_removals SELECT author_id, product_id FROM reviews WHERE id = @reviewId',
    { reviewId },
  );
}

export function hasReviewRemoval(database: Database, authorId: string, productId: string): boolean {
  return (
    database.findRow(
      'SELECT 1 FROM review_removals WHERE author_id = @authorId AND product_id = @productId',
      {
        authorId,
        productId,
      },
    ) !== undefined
  );
}
