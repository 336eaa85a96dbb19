import { attachMedia } from '#api/platform/media/media.service.js';
import { getUserOrder } from '#api/sales/orders/orders.service.js';
import { getTimestamp } from '#clock.js';
import type { Database } from '#database/database.js';
import { ApiError, requireFound } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import { findTicket, insertTicket, insertTicketReply, updateTicketStatus } from './tickets.repository.js';
import type { SupportTicket, TicketInput, TicketReply } from './tickets.schema.js';

export function getUserTicket(database: Database, userId: string, ticketId: string): SupportTicket {
  const ticket = findTicket(database, ticketId);
  return requireFound(ticket?.userId === userId ? ticket : undefined, `ticket ${ticketId}`);
}

export function createTicket(
  { database, clock }: StorageContext,
  userId: string,
  input: TicketInput,
): SupportTicket {
  return database.runTransaction(() => {
    const orderId = input.orderId === null ? null : getUserOrder(database, userId, input.orderId).id;
    for (const [position, url] of input.photos.entries()) {
      attachMedia(database, { url, ownerId: userId, purpose: 'support' }, `photos.${position}`);
    }
    const ticketId = insertTicket(database, { ...input, orderId, userId, createdAt: getTimestamp(clock) });
    return getUserTicket(database, userId, ticketId);
  });
}

/** An operator's reply answers the ticket, and a shopper's reopens it. */
export function appendReply(
  { database, clock }: StorageContext,
  { id, status }: SupportTicket,
  reply: Omit<TicketReply, 'at'>,
): void {
  database.assertInTransaction();
  if (status === 'closed') {
    throw new ApiError('ticket_closed', `ticket ${id} is closed`);
  }
  const at = getTimestamp(clock);
  insertTicketReply(database, id, { ...reply, at });
  updateTicketStatus(database, {
    id,
    status: reply.from === 'operator' ? 'answered' : 'open',
    updatedAt: at,
  });
}

export function replyToTicket(
  context: StorageContext,
  userId: string,
  ticketId: string,
  text: string,
): SupportTicket {
  const { database } = context;
  return database.runTransaction(() => {
    appendReply(context, getUserTicket(database, userId, ticketId), { from: 'shopper', text });
    return getUserTicket(database, userId, ticketId);
  });
}
