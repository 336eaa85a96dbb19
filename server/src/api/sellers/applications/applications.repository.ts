import { DAY_MS } from '#clock.js';
import type { Database } from '#database/database.js';
import { createPage, getPageBounds, type Page } from '#database/pages.js';
import { joinConditions } from '#database/sql.js';
import type {
  ApplicationListQuery,
  SellerApplication,
  SellerApplicationInput,
} from './applications.schema.js';

const REAPPLICATION_DELAY_MS = 30 * DAY_MS;

interface ApplicationRow extends Omit<SellerApplication, 'id' | 'reapplyAt'> {
  id: number;
}

export const IS_UNDECIDED_SQL = `status IN ('submitted', 'under_review')`;

const SELECT_APPLICATION_SQL = `
  SELECT id, CAST(user_id AS TEXT) AS userId, business_name AS businessName, category_id AS category, governorate,
    phone, social_link AS socialLink, description, logo_url AS logoUrl, status, reviewer_note AS reviewerNote,
    CAST(store_id AS TEXT) AS storeId, created_at AS createdAt, decided_at AS decidedAt
  FROM seller_applications`;

function mapApplicationRow(row: ApplicationRow): SellerApplication {
  const reapplyAt =
    row.status === 'rejected' && row.decidedAt !== null
      ? new Date(Date.parse(row.decidedAt) + REAPPLICATION_DELAY_MS).toISOString()
      : null;
  return { ...row, id: String(row.id), reapplyAt };
}

export function findApplication(database: Database, applicationId: string): SellerApplication | undefined {
  const row = database.findRow<ApplicationRow>(`${SELECT_APPLICATION_SQL} WHERE id = @applicationId`, {
    applicationId,
  });
  return row && mapApplicationRow(row);
}

export function listApplications(database: Database, query: ApplicationListQuery): Page<SellerApplication> {
  const { status, userId } = query;
  const conditions = joinConditions([
    'id < @beforeId',
    status !== undefined && (status === 'undecided' ? IS_UNDECIDED_SQL : 'status = @status'),
    userId !== undefined && 'user_id = @userId',
  ]);
  const rows = database.listRows<ApplicationRow>(
    `${SELECT_APPLICATION_SQL} WHERE ${conditions} ORDER BY id DESC LIMIT @limit + 1`,
    { status, userId, ...getPageBounds(query) },
  );
  return createPage(rows, query.limit, mapApplicationRow);
}

export function insertApplication(
  database: Database,
  application: SellerApplicationInput & Pick<SellerApplication, 'userId' | 'createdAt'>,
): string {
  return database.insertRow(
    `INSERT INTO seller_applications (user_id, status, business_name, category_id, governorate, phone, social_link,
       description, logo_url, created_at)
     VALUES (@userId, 'submitted', @businessName, @category, @governorate, @phone, @socialLink,
       @description, @logoUrl, @createdAt)`,
    application,
  );
}

export function updateApplicationReview(
  database: Database,
  review: Pick<SellerApplication, 'id' | 'status' | 'reviewerNote' | 'storeId' | 'decidedAt'>,
): void {
  database.runStatement(
    `UPDATE seller_applications
     SET status = @status, reviewer_note = @reviewerNote, store_id = @storeId, decided_at = @decidedAt WHERE id = @id`,
    review,
  );
}
