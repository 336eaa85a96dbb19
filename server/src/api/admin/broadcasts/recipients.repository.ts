import type { Database } from '#database/database.js';
import type { Audience, Broadcast } from './broadcasts.schema.js';

/** Selects the audience's user ids above @afterId, in ascending order. */
function buildRecipientsSql({ storeId }: Audience): string {
  const [userIdSql, candidatesSql] =
    storeId === null
      ? ['users.id', 'users']
      : ['user_id', 'store_follows CROSS JOIN users ON users.id = user_id AND store_id = @storeId'];
  return `
    SELECT ${userIdSql} AS user_id FROM ${candidatesSql}
    WHERE user_id > @afterId AND role = 'shopper' AND suspended_at IS NULL AND deletion_requested_at IS NULL
      AND (@kind = 'update' OR notify_offers = 1)
    ORDER BY user_id`;
}

export function countRecipients(database: Database, audience: Audience): { recipientCount: number } {
  return database.getRow(`SELECT count(*) AS recipientCount FROM (${buildRecipientsSql(audience)})`, {
    ...audience,
    afterId: 0,
  });
}

/** Continues after the broadcast's last recipient, and returns the number of notifications inserted. */
export function notifyNextRecipients(
  database: Database,
  broadcast: Broadcast,
  batch: { sentAt: string; limit: number },
): number {
  database.assertInTransaction();
  const { afterId } = database.getRow<{ afterId: number }>(
    'SELECT last_recipient_id AS afterId FROM broadcasts WHERE id = @id',
    broadcast,
  );
  const rows = database.listRows<{ userId: number }>(
    `INSERT INTO notifications (user_id, kind, target, is_silent, sent_at, broadcast_id)
     SELECT user_id, @kind, @target, 0, @sentAt, @id FROM (${buildRecipientsSql(broadcast)} LIMIT @limit)
     RETURNING user_id AS userId`,
    { ...broadcast, ...batch, afterId },
  );
  database.runStatement(
    'UPDATE broadcasts SET recipient_count = recipient_count + @rowCount, last_recipient_id = @lastId WHERE id = @id',
    { id: broadcast.id, rowCount: rows.length, lastId: Math.max(afterId, ...rows.map((row) => row.userId)) },
  );
  return rows.length;
}
