import type { Database } from '#database/database.js';
import { createPage, getPageBounds, type Page, type PageQuery } from '#database/pages.js';
import type { TicketReply } from './tickets.schema.js';

interface ReplyRow extends Omit<TicketReply, 'id' | 'photos'> {
  id: number;
  photosJson: string;
}

function mapReplyRow({ id, photosJson, ...fields }: ReplyRow): TicketReply {
  return { id: String(id), ...fields, photos: JSON.parse(photosJson) as string[] };
}

/** Newest first. */
export function listTicketReplies(database: Database, ticketId: string, query: PageQuery): Page<TicketReply> {
  const rows = database.listRows<ReplyRow>(
    `SELECT id, sender_role AS "from", text, created_at AS at,
       (SELECT json_group_array(media_url ORDER BY position) FROM ticket_reply_photos WHERE reply_id = id) AS photosJson
     FROM ticket_replies WHERE ticket_id = @ticketId AND id < @beforeId ORDER BY id DESC LIMIT @limit + 1`,
    { ticketId, ...getPageBounds(query) },
  );
  return createPage(rows, query.limit, mapReplyRow);
}

export function countTicketReplies(database: Database, ticketId: string): number {
  return database.countRows('SELECT count(*) AS rowCount FROM ticket_replies WHERE ticket_id = @ticketId', {
    ticketId,
  });
}

export function insertTicketReply(
  database: Database,
  ticketId: string,
  { photos, ...reply }: Omit<TicketReply, 'id'>,
): void {
  database.assertInTransaction();
  const replyId = database.insertRow(
    'INSERT INTO ticket_replies (ticket_id, sender_role, text, created_at) VALUES (@ticketId, @from, @text, @at)',
    { ticketId, ...reply },
  );
  for (const [position, url] of photos.entries()) {
    database.insertRow(
      'INSERT INTO ticket_reply_photos (reply_id, position, media_url) VALUES (@replyId, @position, @url)',
      { replyId, position, url },
    );
  }
}
