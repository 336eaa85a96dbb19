import type { Database } from '#database/database.js';

export interface CouponUse {
  couponId: string;
  userId: string;
  /** null while checkout has no address. */
  phoneHash: string | null;
}

export function hasCouponUse(database: Database, use: CouponUse): boolean {
  const sql =
    'SELECT 1 FROM coupon_uses WHERE (user_id = @userId AND coupon_id = @couponId) OR phone_hash = @phoneHash';
  return database.findRow(sql, use) !== undefined;
}

export function insertCouponUse(database: Database, use: CouponUse): string {
  return database.insertRow(
    'INSERT INTO coupon_uses (coupon_id, user_id, phone_hash) VALUES (@couponId, @userId, @phoneHash)',
    use,
  );
}

/** Gives the use back once every order of its checkout is cancelled. */
export function releaseCouponUse(database: Database, useId: string | null): void {
  database.runStatement(
    `DELETE FROM coupon_uses
     WHERE id = @useId AND NOT EXISTS (SELECT 1 FROM orders WHERE coupon_use_id = @useId AND status <> 'cancelled')`,
    { useId },
  );
}
