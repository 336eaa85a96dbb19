import type { Database } from '#database/database.js';
import { createPage, type Page, type PageQuery } from '#database/pages.js';
import { WITH_HIDDEN_USERS_SQL } from '../profiles/blocks.repository.js';
import type { ViewerId } from '../profiles/profiles.schema.js';
import type { Comment } from './comments.schema.js';

interface CommentRow extends Omit<Comment, 'id' | 'author'> {
  id: number;
  displayName: string;
}

const RECENT_COMMENT_COUNT = 20;

const SELECT_COMMENT_SQL = `
  SELECT comments.id, CAST(post_id AS TEXT) AS postId, CAST(author_id AS TEXT) AS authorId,
    display_name AS displayName, text, comments.created_at AS createdAt
  FROM comments CROSS JOIN users ON users.id = author_id`;

function mapCommentRow({ displayName, ...row }: CommentRow): Comment {
  return { ...row, id: String(row.id), author: { id: row.authorId, displayName } };
}

export function findComment(database: Database, commentId: string): Comment | undefined {
  const row = database.findRow<CommentRow>(`${SELECT_COMMENT_SQL} WHERE comments.id = @commentId`, {
    commentId,
  });
  return row && mapCommentRow(row);
}

export function listVisibleComments(
  database: Database,
  viewerId: ViewerId,
  postId: string,
  { cursor, limit }: PageQuery,
): Page<Comment> {
  const rows = database.listRows<CommentRow>(
    `${WITH_HIDDEN_USERS_SQL} ${SELECT_COMMENT_SQL}
     WHERE post_id = @postId AND comments.id > @afterId AND author_id NOT IN hidden_users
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
    `${WITH_HIDDEN_USERS_SQL}
     SELECT CAST(author_id AS TEXT) AS commenterId, CAST(max(id) AS TEXT) AS commentId
     FROM (
       SELECT id, author_id FROM comments
       WHERE post_id = @postId AND author_id <> @viewerId AND author_id NOT IN hidden_users
       ORDER BY id DESC LIMIT ${RECENT_COMMENT_COUNT}
     ) GROUP BY author_id`,
    { viewerId, postId },
  );
}

export function insertComment(database: Database, comment: Omit<Comment, 'id' | 'author'>): string {
  return database.insertRow(
    'INSERT INTO comments (post_id, author_id, text, created_at) VALUES (@postId, @authorId, @text, @createdAt)',
    comment,
  );
}

/** Returns whether the author had that comment. */
export function deleteComment(database: Database, authorId: string, commentId: string): boolean {
  const changeCount = database.runStatement(
    'DELETE FROM comments WHERE id = @commentId AND author_id = @authorId',
    { authorId, commentId },
  );
  return changeCount === 1;
}
