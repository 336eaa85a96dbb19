import { joinProductSummaries } from '#api/catalog/products/product-summary-join.js';
import type { Database } from '#database/database.js';
import { createPage, getPageBounds, type Page } from '#database/pages.js';
import { joinConditions } from '#database/sql.js';
import { buildUserIsVisibleSql, WITH_BLOCKED_USERS_SQL } from '../profiles/blocks.repository.js';
import type { ViewerId } from '../profiles/profiles.schema.js';
import type { Post, PostInput, PostListQuery } from './posts.schema.js';

interface PostRow extends Pick<Post, 'photoUrl' | 'caption' | 'likeCount' | 'commentCount' | 'createdAt'> {
  id: number;
  authorId: number;
  authorName: string;
  productId: number;
  hidden: number;
  isLiked: number;
  isFollowed: number;
}

/** For a row of posts or of comments, in a query that defines blocked_users. */
export const CONTENT_IS_VISIBLE_SQL = `(hidden = 0 OR author_id = @viewerId) AND ${buildUserIsVisibleSql('author_id')}`;

const SELECT_POST_SQL = `${WITH_BLOCKED_USERS_SQL}
  SELECT posts.id, author_id AS authorId, public_name AS authorName, product_id AS productId,
    photo_url AS photoUrl, caption, like_count AS likeCount, hidden, posts.created_at AS createdAt,
    (SELECT count(*) FROM comments WHERE post_id = posts.id AND ${CONTENT_IS_VISIBLE_SQL}) AS commentCount,
    EXISTS (SELECT 1 FROM post_likes WHERE post_id = posts.id AND user_id = @viewerId) AS isLiked,
    EXISTS (SELECT 1 FROM shopper_follows WHERE follower_id = @viewerId AND followed_id = author_id) AS isFollowed
  FROM posts CROSS JOIN users ON users.id = author_id`;

function mapPostRow({ authorName, isFollowed, ...row }: PostRow & Pick<Post, 'product'>): Post {
  const authorId = String(row.authorId);
  return {
    ...row,
    id: String(row.id),
    authorId,
    productId: row.product.id,
    hidden: row.hidden === 1,
    isLiked: row.isLiked === 1,
    author: { id: authorId, displayName: authorName, isFollowed: isFollowed === 1 },
  };
}

export function listVisiblePosts(database: Database, viewerId: ViewerId, query: PostListQuery): Page<Post> {
  const conditions = joinConditions([
    `id < @beforeId AND ${CONTENT_IS_VISIBLE_SQL}`,
    query.authorId !== undefined && 'author_id = @authorId',
    // SQLite reads each author's posts newest first, and moves to the next author once one is too old for the page.
    query.feed === 'following' &&
      'author_id IN (SELECT followed_id FROM shopper_follows WHERE follower_id = @viewerId)',
  ]);
  const rows = database.listRows<PostRow>(
    `${SELECT_POST_SQL}
     WHERE posts.id IN (SELECT id FROM posts WHERE ${conditions} ORDER BY id DESC LIMIT @limit + 1)
     ORDER BY posts.id DESC`,
    { viewerId, authorId: query.authorId, ...getPageBounds(query) },
  );
  return createPage(joinProductSummaries(database, rows), query.limit, mapPostRow);
}

export function findVisiblePost(database: Database, viewerId: ViewerId, postId: string): Post | undefined {
  const rows = database.listRows<PostRow>(
    `${SELECT_POST_SQL} WHERE posts.id = @postId AND ${CONTENT_IS_VISIBLE_SQL}`,
    { viewerId, postId },
  );
  return joinProductSummaries(database, rows).map(mapPostRow)[0];
}

export function insertPost(
  database: Database,
  post: PostInput & Pick<Post, 'authorId' | 'createdAt'>,
): string {
  return database.insertRow(
    `INSERT INTO posts (author_id, product_id, photo_url, caption, created_at)
     VALUES (@authorId, @productId, @photoUrl, @caption, @createdAt)`,
    post,
  );
}

export function setPostHidden(database: Database, postId: string, isHidden: boolean): void {
  database.runStatement('UPDATE posts SET hidden = @hidden WHERE id = @postId', {
    postId,
    hidden: Number(isHidden),
  });
}

/** Returns undefined if there is no such post. */
export function deletePostRow(
  database: Database,
  postId: string,
): Pick<Post, 'authorId' | 'photoUrl'> | undefined {
  return database.findRow(
    'DELETE FROM posts WHERE id = @postId RETURNING CAST(author_id AS TEXT) AS authorId, photo_url AS photoUrl',
    { postId },
  );
}

export function insertLike(database: Database, userId: string, postId: string): void {
  database.runStatement(
    'INSERT INTO post_likes (post_id, user_id) VALUES (@postId, @userId) ON CONFLICT DO NOTHING',
    { userId, postId },
  );
}

export function deleteLike(database: Database, userId: string, postId: string): void {
  database.runStatement('DELETE FROM post_likes WHERE post_id = @postId AND user_id = @userId', {
    userId,
    postId,
  });
}
