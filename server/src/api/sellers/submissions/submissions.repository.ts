import type { Database } from '#database/database.js';
import { createPage, type Page, type PageQuery } from '#database/pages.js';
import type { ProductChanges } from './product-changes.js';

export interface Submission {
  id: string;
  productId: string;
  /** The product has never been approved. It is stored as its seller wrote it, and changes is empty. */
  isNew: boolean;
  changes: ProductChanges;
  rejectionNote: string | null;
  earlierRejectionNote: string | null;
  submittedAt: string;
}

interface SubmissionRow extends Omit<Submission, 'id' | 'isNew' | 'changes'> {
  id: number;
  isNew: number;
  changes: string;
}

const SELECT_SUBMISSION_SQL = `
  SELECT id, CAST(product_id AS TEXT) AS productId, is_new AS isNew, changes, rejection_note AS rejectionNote,
    earlier_rejection_note AS earlierRejectionNote, submitted_at AS submittedAt
  FROM product_submissions`;

function mapSubmissionRow(row: SubmissionRow): Submission {
  return {
    ...row,
    id: String(row.id),
    isNew: row.isNew === 1,
    changes: JSON.parse(row.changes) as ProductChanges,
  };
}

export function findSubmission(database: Database, productId: string): Submission | undefined {
  const row = database.findRow<SubmissionRow>(`${SELECT_SUBMISSION_SQL} WHERE product_id = @productId`, {
    productId,
  });
  return row && mapSubmissionRow(row);
}

export function listPendingSubmissions(database: Database, { cursor, limit }: PageQuery): Page<Submission> {
  const rows = database.listRows<SubmissionRow>(
    `${SELECT_SUBMISSION_SQL} WHERE rejection_note IS NULL AND id > @afterId ORDER BY id LIMIT @limit + 1`,
    { afterId: cursor?.[0] ?? 0, limit },
  );
  return createPage(rows, limit, mapSubmissionRow);
}

export function countPendingSubmissions(database: Database): number {
  return database.countRows(
    'SELECT count(*) AS rowCount FROM product_submissions WHERE rejection_note IS NULL',
  );
}

export function countRejectedSubmissions(database: Database, storeId: string): number {
  return database.countRows(
    `SELECT count(*) AS rowCount FROM products CROSS JOIN product_submissions ON product_id = products.id
     WHERE store_id = @storeId AND rejection_note IS NOT NULL`,
    { storeId },
  );
}

export function insertSubmission(
  database: Database,
  submission: Omit<Submission, 'id' | 'rejectionNote'>,
): void {
  const submissionId = database.insertRow(
    `INSERT INTO product_submissions (product_id, is_new, submitted_at, earlier_rejection_note, changes)
     VALUES (@productId, @isNew, @submittedAt, @earlierRejectionNote, @changes)`,
    { ...submission, isNew: Number(submission.isNew), changes: JSON.stringify(submission.changes) },
  );
  for (const url of new Set(submission.changes.images)) {
    database.runStatement('INSERT INTO submission_images VALUES (@submissionId, @url)', {
      submissionId,
      url,
    });
  }
}

export function markSubmissionRejected(database: Database, submissionId: string, note: string): void {
  database.runStatement('UPDATE product_submissions SET rejection_note = @note WHERE id = @submissionId', {
    submissionId,
    note,
  });
}

export function deleteSubmission(database: Database, submissionId: string): void {
  database.runStatement('DELETE FROM product_submissions WHERE id = @submissionId', { submissionId });
}

/** Whether a product of the store has the image, published or submitted. */
export function isStoreImage(database: Database, storeId: string, url: string): boolean {
  const row = database.findRow(
    `SELECT 1 FROM products WHERE +store_id = CAST(@storeId AS INTEGER) AND id IN (
       SELECT product_id FROM product_images WHERE media_url = @url
       UNION ALL
       SELECT product_id FROM submission_images JOIN product_submissions ON id = submission_id WHERE media_url = @url)`,
    { storeId, url },
  );
  return row !== undefined;
}
