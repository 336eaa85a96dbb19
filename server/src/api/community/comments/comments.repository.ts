import type { Database } from '#database/database.js';
import { createPage, type Page, type PageQuery } from '#database/pages.js';
import { CONTENT_IS_VISIBLE_SQL } from '../posts/posts.repository.js';
import { WITH_BLOCKED_USERS_SQL } from '../profiles/blocks.repository.js';
import type { ViewerId } from '../profiles/profiles.schema.js';
import type { Comment } from './comments.schema.js';

interface CommentRow extends Omit<Comment, 'id' | 'author' | 'hidden'> {
  id: number;
  hidden: number;
  displayName: string;
}

const RECENT_COMMENT_COUNT = 20;

const SELECT_COMMENT_SQL = `
  SELECT comments.id, CAST(post_id AS TEXT) AS postId, CAST(author_id AS TEXT) AS authorId,
    public_name AS displayName, text, hidden, comments.created_at AS createdAt
  FROM comments CROSS JOIN users ON users.id = author_id`;

function mapCommentRow({ displayName, ...row }: CommentRow): Comment {
  return { ...row, id: String(row.id), hidden: row.hidden === 1, author: { id: row.authorId, displayName } };
}

export interface CommentParties extends Pick<Comment, 'postId' | 'authorId'> {
  postAuthorId: string;
}

export function findCommentParties(database: Database, commentId: string): CommentParties | undefined {
  return database.findRow(
    `SELECT CAST(post_id AS TEXT) AS postId, CAST(comments.author_id AS TEXT) AS authorId,
       CAST(posts.author_id AS TEXT) AS postAuthorId
     FROM comments JOIN posts ON posts.id = post_id WHERE comments.id = @commentId`,
    { commentId },
  );
}

export function findVisibleComment(
  database: Database,
  viewerId: string,
  commentId: string,
): Comment | undefined {
  const row = database.findRow<CommentRow>(
    `${WITH_BLOCKED_USERS_SQL} ${SELECT_COMMENT_SQL} WHERE comments.id = @commentId AND ${CONTENT_IS_VISIBLE_SQL}`,
    { viewerId, commentId },
  );
  return row && mapCommentRow(row);
}

export function listVisibleComments(
  database: Database,
  viewerId: ViewerId,
  postId: string,
  { cursor, limit }: PageQuery,
): Page<Comment> {
  const rows = database.listRows<CommentRow>(
    `${WITH_BLOCKED_USERS_SQL} ${SELECT_COMMENT_SQL}
     WHERE post_id = @postId AND comments.id > @afterId AND ${CONTENT_IS_VISIBLE_SQL}
     ORDER BY comments.id LIMIT @limit + 1`,
    { viewerId, postId, afterId: cursor?.[0] ?? 0, limit },
  );
  return createPage(rows, limit, mapCommentRow);
}

/** Returns each other shopper's latest comment, among the RECENT_COMMENT_COUNT newest that the viewer can see. */
export function listRecentCommenters(
  database: Database,
  viewerId: string,
  postId: string,
): { commenterId: string; commentId: string }[] {
  return database.listRows(
    `${WITH_BLOCKED_USERS_SQL}
     SELECT CAST(author_id AS TEXT) AS commenterId, CAST(max(id) AS TEXT) AS commentId
     FROM (
       SELECT id, author_id FROM comments
       WHERE post_id = @postId AND author_id <> @viewerId AND ${CONTENT_IS_VISIBLE_SQL}
       ORDER BY id DESC LIMIT ${RECENT_COMMENT_COUNT}
     ) GROUP BY author_id`,
    { viewerId, postId },
  );
}

export function insertComment(
  database: Database,
  comment: Omit<Comment, 'id' | 'author' | 'hidden'>,
): string {
  return database.insertRow(
    'INSERT INTO comments (post_id, author_id, text, created_at) VALUES (@postId, @authorId, @text, @createdAt)',
    comment,
  );
}

export function setCommentHidden(database: Database, commentId: string, isHidden: boolean): void {
  database.runStatement('UPDATE comments SET hidden = @hidden WHERE id = @commentId', {
    commentId,
    hidden: Number(isHidden),
  });
}

export function deleteCommentRow(database: Database, commentId: string): void {
  database.runStatement('DELETE FROM comments WHERE id = @commentId', { commentId });
}

export function getCommentText(database: Database, commentId: string): string {
  return database.getRow<{ text: string }>('SELECT text FROM comments WHERE id = @commentId', { commentId })
    .text;
}
