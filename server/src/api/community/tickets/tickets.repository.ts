import { listProductSummariesByIds } from '#api/catalog/products/product-summaries.repository.js';
import { formatOrderNumber } from '#api/sales/orders/order-numbers.js';
import type { Database } from '#database/database.js';
import { createPage, getPageBounds, type Page, type PageQuery } from '#database/pages.js';
import { formatNullableId, joinConditions } from '#database/sql.js';
import { countTicketReplies, listTicketReplies } from './ticket-replies.repository.js';
import {
  EMBEDDED_REPLY_COUNTS,
  type SupportTicket,
  type TicketInput,
  type TicketQueueQuery,
} from './tickets.schema.js';

interface TicketRow extends Pick<SupportTicket, 'message' | 'status' | 'createdAt' | 'updatedAt'> {
  id: number;
  userId: number;
  orderId: number | null;
  productId: number | null;
}

const SELECT_TICKET_SQL = `
  SELECT id, user_id AS userId, order_id AS orderId, product_id AS productId, message, status,
    created_at AS createdAt, updated_at AS updatedAt
  FROM support_tickets`;

function loadTicket(
  database: Database,
  { productId, ...row }: TicketRow,
  embeddedReplyCount: number,
): SupportTicket {
  const photos = database.listRows<{ url: string }>(
    'SELECT media_url AS url FROM ticket_photos WHERE ticket_id = @id ORDER BY position',
    row,
  );
  const [product = null] = productId === null ? [] : listProductSummariesByIds(database, [productId]);
  const id = String(row.id);
  const latestReplies = listTicketReplies(database, id, { limit: embeddedReplyCount });
  return {
    ...row,
    id,
    userId: String(row.userId),
    orderId: formatNullableId(row.orderId),
    orderNumber: row.orderId === null ? null : formatOrderNumber(row.orderId),
    product,
    photos: photos.map((photo) => photo.url),
    replies: latestReplies.items.toReversed(),
    replyCount: countTicketReplies(database, id),
    earlierRepliesCursor: latestReplies.nextCursor,
  };
}

export function findTicket(database: Database, ticketId: string): SupportTicket | undefined {
  const row = database.findRow<TicketRow>(`${SELECT_TICKET_SQL} WHERE id = @ticketId`, { ticketId });
  return row && loadTicket(database, row, EMBEDDED_REPLY_COUNTS.single);
}

export function listUserTickets(database: Database, userId: string, query: PageQuery): Page<SupportTicket> {
  const rows = database.listRows<TicketRow>(
    `${SELECT_TICKET_SQL} WHERE user_id = @userId AND id < @beforeId ORDER BY id DESC LIMIT @limit + 1`,
    { userId, ...getPageBounds(query) },
  );
  return createPage(rows, query.limit, (row) => loadTicket(database, row, EMBEDDED_REPLY_COUNTS.listed));
}

export function listTicketQueue(
  database: Database,
  { status, userId, cursor, limit }: TicketQueueQuery,
): Page<SupportTicket> {
  const conditions = joinConditions([
    'id > @afterId',
    status !== undefined && 'status = @status',
    userId !== undefined && 'user_id = @userId',
  ]);
  const rows = database.listRows<TicketRow>(
    `${SELECT_TICKET_SQL} WHERE ${conditions} ORDER BY id LIMIT @limit + 1`,
    { status, userId, afterId: cursor?.[0] ?? 0, limit },
  );
  return createPage(rows, limit, (row) => loadTicket(database, row, EMBEDDED_REPLY_COUNTS.listed));
}

export function insertTicket(
  database: Database,
  { photos, ...ticket }: TicketInput & Pick<SupportTicket, 'userId' | 'createdAt'>,
): string {
  database.assertInTransaction();
  const ticketId = database.insertRow(
    `INSERT INTO support_tickets (user_id, order_id, product_id, status, message, created_at, updated_at)
     VALUES (@userId, @orderId, @productId, 'open', @message, @createdAt, @createdAt)`,
    ticket,
  );
  for (const [position, url] of photos.entries()) {
    database.insertRow(
      'INSERT INTO ticket_photos (ticket_id, position, media_url) VALUES (@ticketId, @position, @url)',
      { ticketId, position, url },
    );
  }
  return ticketId;
}

export function updateTicketStatus(
  database: Database,
  update: Pick<SupportTicket, 'id' | 'status' | 'updatedAt'>,
): void {
  database.runStatement(
    'UPDATE support_tickets SET status = @status, updated_at = @updatedAt WHERE id = @id',
    update,
  );
}
