import { ORDER_IS_OPEN_SQL } from '#api/sales/orders/orders.repository.js';
import type { Database } from '#database/database.js';
import { createPage, getPageBounds, type Page } from '#database/pages.js';
import { joinConditions } from '#database/sql.js';
import { buildContainsWordsSql, getWordParameters } from '#database/text-functions.js';
import { normalizePhoneNumber } from '#phone-number.js';
import type { OperatorShopper, ShopperListQuery } from './shopper-accounts.schema.js';

interface ShopperRow extends Omit<OperatorShopper, 'id'> {
  id: number;
}

const SELECT_SHOPPER_SQL = `
  SELECT id, display_name AS displayName, email, phone, locale, suspended_at AS suspendedAt,
    deletion_requested_at AS deletionRequestedAt, created_at AS createdAt,
    (SELECT count(*) FROM orders WHERE user_id = users.id) AS orderCount,
    (SELECT count(*) FILTER (WHERE status = 'delivery_failed') FROM orders WHERE user_id = users.id)
      AS failedDeliveryCount,
    (SELECT total(total_cents) FILTER (WHERE ${ORDER_IS_OPEN_SQL}) / 100 FROM orders WHERE user_id = users.id)
      AS openOrderValueUsd,
    max_open_order_value_cents / 100.0 AS maxOpenOrderValueUsd,
    (SELECT max(version) FROM terms_acceptances WHERE user_id = users.id) AS acceptedTermsVersion,
    (SELECT max(accepted_at) FROM terms_acceptances WHERE user_id = users.id) AS termsAcceptedAt
  FROM users WHERE role = 'shopper'`;

function mapShopperRow(row: ShopperRow): OperatorShopper {
  return { ...row, id: String(row.id) };
}

export function findOperatorShopper(database: Database, shopperId: string): OperatorShopper | undefined {
  const row = database.findRow<ShopperRow>(`${SELECT_SHOPPER_SQL} AND id = @shopperId`, { shopperId });
  return row && mapShopperRow(row);
}

export function listOperatorShoppers(database: Database, query: ShopperListQuery): Page<OperatorShopper> {
  const { q, state } = query;
  const conditions = joinConditions([
    'id < @beforeId AND deletion_requested_at IS NULL',
    q !== '' &&
      `(${buildContainsWordsSql('display_name', q)} OR instr(email, lower(@q)) OR instr(phone, @phone))`,
    state === 'active' && 'suspended_at IS NULL',
    state === 'suspended' && 'suspended_at IS NOT NULL',
  ]);
  const rows = database.listRows<ShopperRow>(
    `${SELECT_SHOPPER_SQL} AND ${conditions} ORDER BY id DESC LIMIT @limit + 1`,
    {
      ...getWordParameters(q),
      // Without the country code, the last digits of a number match too.
      phone: normalizePhoneNumber(q).replace(/^\+961(?=\d)/, ''),
      ...getPageBounds(query),
    },
  );
  return createPage(rows, query.limit, mapShopperRow);
}

export function setSuspendedAt(database: Database, shopperId: string, suspendedAt: string | null): void {
  database.runStatement('UPDATE users SET suspended_at = @suspendedAt WHERE id = @shopperId', {
    shopperId,
    suspendedAt,
  });
}
