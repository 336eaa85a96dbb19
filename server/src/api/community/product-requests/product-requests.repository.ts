import { listProductSummariesByIds } from '#api/catalog/products/product-summaries.repository.js';
import type { Database } from '#database/database.js';
import { createPage, getPageBounds, type Page } from '#database/pages.js';
import { joinConditions } from '#database/sql.js';
import type { ProductRequest, ProductRequestInput, RequestListQuery } from './product-requests.schema.js';

interface RequestRow extends Omit<ProductRequest, 'id' | 'shopper' | 'product'> {
  id: number;
  userId: string;
  displayName: string;
  productId: number | null;
}

export type RequestDecision =
  { status: 'answered'; productId: string } | { status: 'declined'; declineReason: string };

const SELECT_REQUEST_SQL = `
  SELECT requests.id, CAST(user_id AS TEXT) AS userId, display_name AS displayName, status, link,
    photo_url AS photoUrl, note, product_id AS productId, decline_reason AS declineReason, requests.created_at AS createdAt
  FROM product_requests AS requests CROSS JOIN users ON users.id = user_id`;

function loadRequest(
  database: Database,
  { userId, displayName, productId, ...row }: RequestRow,
): ProductRequest {
  const [product] = productId === null ? [] : listProductSummariesByIds(database, [productId]);
  return { ...row, id: String(row.id), shopper: { id: userId, displayName }, product };
}

export function findProductRequest(database: Database, requestId: string): ProductRequest | undefined {
  const row = database.findRow<RequestRow>(`${SELECT_REQUEST_SQL} WHERE requests.id = @requestId`, {
    requestId,
  });
  return row && loadRequest(database, row);
}

export function listProductRequests(
  database: Database,
  query: RequestListQuery & { userId?: string },
): Page<ProductRequest> {
  const { status, userId, cursor } = query;
  const conditions = joinConditions([
    status !== undefined && 'status = @status',
    userId !== undefined && 'user_id = @userId',
  ]);
  const rangeSql =
    status === 'open'
      ? 'requests.id > @afterId ORDER BY requests.id'
      : 'requests.id < @beforeId ORDER BY requests.id DESC';
  const rows = database.listRows<RequestRow>(
    `${SELECT_REQUEST_SQL} WHERE ${conditions} AND ${rangeSql} LIMIT @limit + 1`,
    {
      ...getPageBounds(query),
      afterId: cursor?.[0] ?? 0,
      status,
      userId,
    },
  );
  return createPage(rows, query.limit, (row) => loadRequest(database, row));
}

export function insertProductRequest(
  database: Database,
  request: ProductRequestInput & { userId: string; createdAt: string },
): string {
  return database.insertRow(
    `INSERT INTO product_requests (user_id, status, photo_url, created_at, link, note)
     VALUES (@userId, 'open', @photoUrl, @createdAt, @link, @note)`,
    request,
  );
}

export function updateRequestDecision(
  database: Database,
  requestId: string,
  decision: RequestDecision,
): void {
  database.runStatement(
    `UPDATE product_requests SET status = @status, product_id = @productId, decline_reason = @declineReason
     WHERE id = @requestId`,
    { productId: null, declineReason: null, ...decision, requestId },
  );
}

export function deleteRequestRow(database: Database, requestId: string): void {
  database.runStatement('DELETE FROM product_requests WHERE id = @requestId', { requestId });
}
