import { isProductListed } from '#api/catalog/products/products.repository.js';
import { listChatMessages } from '#api/discovery/assistant/chats.repository.js';
import { attachSupportPhotos } from '#api/platform/media/media.service.js';
import { getUserOrder } from '#api/sales/orders/orders.service.js';
import { getTimestamp } from '#clock.js';
import type { Database } from '#database/database.js';
import { ApiError, assertFound, requireFound } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import { insertTicketReply } from './ticket-replies.repository.js';
import { findTicket, insertTicket, updateTicketStatus } from './tickets.repository.js';
import type { ReplyInput, SupportTicket, TicketInput, TicketReply } from './tickets.schema.js';

/** A shopper cannot add to a ticket that has this many replies. An operator still can. */
const MAX_REPLY_COUNT = 200;

/** A product can be withdrawn while its ticket is being typed, but one that the shopper never saw must stay hidden. */
function assertProductIsKnown(database: Database, userId: string, productId: string): void {
  const hasChat = listChatMessages(database, { userId, productId }, 1).length > 0;
  assertFound(hasChat || isProductListed(database, productId), `product ${productId}`);
}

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
    if (input.productId !== null) {
      assertProductIsKnown(database, userId, input.productId);
    }
    attachSupportPhotos(database, userId, input.photos);
    const ticketId = insertTicket(database, { ...input, orderId, userId, createdAt: getTimestamp(clock) });
    return getUserTicket(database, userId, ticketId);
  });
}

/** An operator's reply answers the ticket, and a shopper's reopens it. */
export function appendReply(
  { database, clock }: StorageContext,
  { id, status, replyCount }: SupportTicket,
  reply: Omit<TicketReply, 'id' | 'at'>,
): void {
  database.assertInTransaction();
  if (status === 'closed') {
    throw new ApiError('ticket_closed', `ticket ${id} is closed`);
  }
  if (reply.from === 'shopper' && replyCount >= MAX_REPLY_COUNT) {
    throw new ApiError(
      'reply_limit_reached',
      `ticket ${id} has reached the limit of ${MAX_REPLY_COUNT} replies`,
    );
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
  input: ReplyInput,
): SupportTicket {
  const { database } = context;
  return database.runTransaction(() => {
    const ticket = getUserTicket(database, userId, ticketId);
    attachSupportPhotos(database, userId, input.photos);
    appendReply(context, ticket, { from: 'shopper', ...input });
    return getUserTicket(database, userId, ticketId);
  });
}
