import type { Database } from '#database/database.js';
import { createPage, getPageBounds, type Page } from '#database/pages.js';
import type { Coupon, CouponListQuery } from './coupons.schema.js';

interface CouponRow extends Omit<Coupon, 'id' | 'active'> {
  id: number;
  active: number;
}

const SELECT_COUPON_SQL = `
  SELECT coupons.id, code, kind, value_hundredths / 100.0 AS value, min_subtotal_cents / 100.0 AS minSubtotalUsd,
    CAST(store_id AS TEXT) AS storeId, name AS storeName, starts_at AS startsAt, ends_at AS endsAt, active,
    max_use_count AS maxUseCount, use_count AS useCount,
    CASE
      WHEN NOT active OR ends_at < @now THEN 'ended'
      WHEN starts_at > @now THEN 'not_started'
      WHEN use_count >= max_use_count THEN 'used_up'
      ELSE 'running'
    END AS status
  FROM coupons LEFT JOIN stores ON stores.id = store_id`;

function mapCouponRow(row: CouponRow): Coupon {
  return { ...row, id: String(row.id), active: row.active === 1 };
}

export function findCouponById(database: Database, couponId: string, now: string): Coupon | undefined {
  const row = database.findRow<CouponRow>(`${SELECT_COUPON_SQL} WHERE coupons.id = @couponId`, {
    couponId,
    now,
  });
  return row && mapCouponRow(row);
}

export function findCouponByCode(database: Database, code: string, now: string): Coupon | undefined {
  const row = database.findRow<CouponRow>(`${SELECT_COUPON_SQL} WHERE code = @code`, { code, now });
  return row && mapCouponRow(row);
}

export function listCoupons(database: Database, query: CouponListQuery, now: string): Page<Coupon> {
  const rows = database.listRows<CouponRow>(
    `${SELECT_COUPON_SQL} WHERE coupons.id < @beforeId AND instr(code, @q) ORDER BY coupons.id DESC LIMIT @limit + 1`,
    { ...getPageBounds(query), q: query.q, now },
  );
  return createPage(rows, query.limit, mapCouponRow);
}

export function insertCoupon(
  database: Database,
  coupon: Omit<Coupon, 'id' | 'storeName' | 'status' | 'active' | 'useCount'>,
): string {
  return database.insertRow(
    `INSERT INTO coupons (code, kind, value_hundredths, min_subtotal_cents, store_id, max_use_count, starts_at, ends_at)
     VALUES (@code, @kind, round(100 * @value), round(100 * @minSubtotalUsd), @storeId, @maxUseCount, @startsAt, @endsAt)`,
    coupon,
  );
}

export function updateCouponLimits(database: Database, coupon: Coupon): void {
  database.runStatement(
    'UPDATE coupons SET active = @active, max_use_count = @maxUseCount, ends_at = @endsAt WHERE id = @id',
    {
      ...coupon,
      active: Number(coupon.active),
    },
  );
}

export function wasCouponOffered(database: Database, userId: string, couponId: string): boolean {
  const sql = "SELECT 1 FROM notifications WHERE user_id = @userId AND target = 'coupons/' || @couponId";
  return database.findRow(sql, { userId, couponId }) !== undefined;
}
