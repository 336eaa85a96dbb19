import { joinProductSummaries } from '#api/catalog/products/product-summary-join.js';
import type { Database } from '#database/database.js';
import { createPage, type Page, type PageQuery } from '#database/pages.js';
import { mapPostRow, type PostRow, SELECT_POST_SQL } from '../posts/posts.repository.js';
import type { Report, ReportedPost } from './moderation.schema.js';

export type ModeratedPost = Pick<ReportedPost, 'id' | 'authorId' | 'hidden'>;

/** A shopper's second report of a post changes nothing. */
export function insertReport(database: Database, report: Omit<Report, 'id' | 'reporterName'>): void {
  database.runStatement(
    `INSERT INTO reports (post_id, reporter_id, reason, created_at)
     VALUES (@postId, @reporterId, @reason, @createdAt) ON CONFLICT DO NOTHING`,
    report,
  );
}

export function hasDismissedReport(database: Database, postId: string, reporterId: string): boolean {
  const row = database.findRow(
    'SELECT 1 FROM reports WHERE post_id = @postId AND reporter_id = @reporterId AND is_pending = 0',
    { postId, reporterId },
  );
  return row !== undefined;
}

export function listPendingReports(database: Database, postId: string): Report[] {
  return database.listRows<Report>(
    `SELECT CAST(reports.id AS TEXT) AS id, CAST(post_id AS TEXT) AS postId, CAST(reporter_id AS TEXT) AS reporterId,
       display_name AS reporterName, reason, reports.created_at AS createdAt
     FROM reports JOIN users ON users.id = reporter_id WHERE post_id = @postId AND is_pending = 1 ORDER BY reports.id`,
    { postId },
  );
}

export function listReportedPosts(database: Database, { cursor, limit }: PageQuery): Page<ReportedPost> {
  // A hidden post stays in the queue even if all its reporters have deleted their accounts.
  const rows = database.listRows<PostRow>(
    `${SELECT_POST_SQL}
     WHERE posts.id IN (
       SELECT post_id FROM reports CROSS JOIN posts ON posts.id = post_id
       WHERE is_pending = 1 AND post_id > @afterId AND author_id NOT IN hidden_users
       UNION SELECT id FROM posts WHERE hidden = 1 AND id > @afterId AND author_id NOT IN hidden_users
       ORDER BY post_id LIMIT @limit + 1
     ) ORDER BY posts.id`,
    { viewerId: null, afterId: cursor?.[0] ?? 0, limit },
  );
  return createPage(joinProductSummaries(database, rows), limit, (row) => ({
    ...mapPostRow(row),
    reports: listPendingReports(database, String(row.id)),
  }));
}

export function dismissReports(database: Database, postId: string): void {
  database.runStatement('UPDATE reports SET is_pending = 0 WHERE post_id = @postId', { postId });
}

/** Returns the ids of the posts that the reports were about. */
export function deletePendingReports(database: Database, reporterId: string): string[] {
  const rows = database.listRows<{ postId: number }>(
    'DELETE FROM reports WHERE reporter_id = @reporterId AND is_pending = 1 RETURNING post_id AS postId',
    { reporterId },
  );
  return rows.map((row) => String(row.postId));
}

export function findModeratedPost(database: Database, postId: string): ModeratedPost | undefined {
  const row = database.findRow<{ authorId: number; hidden: number }>(
    'SELECT author_id AS authorId, hidden FROM posts WHERE id = @postId',
    { postId },
  );
  return row && { id: postId, authorId: String(row.authorId), hidden: row.hidden === 1 };
}

export function setPostHidden(database: Database, postId: string, isHidden: boolean): void {
  database.runStatement('UPDATE posts SET hidden = @hidden WHERE id = @postId', {
    postId,
    hidden: Number(isHidden),
  });
}
