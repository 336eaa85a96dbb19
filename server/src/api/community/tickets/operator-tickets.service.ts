import { getUser } from '#api/accounts/users/users.repository.js';
import { sendNotification } from '#api/platform/notifications/notifications.service.js';
import { mapOrder } from '#api/sales/orders/orders.mapper.js';
import { getOrder } from '#api/sales/orders/orders.service.js';
import { getTimestamp } from '#clock.js';
import { mapPage, type Page } from '#database/pages.js';
import { ApiError, requireFound } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import { TICKET_MESSAGES, type TicketEvent } from './tickets.messages.js';
import { findTicket, listTicketQueue, updateTicketStatus } from './tickets.repository.js';
import type {
  AnswerInput,
  OperatorTicket,
  SupportTicket,
  TicketPrecondition,
  TicketQueueQuery,
} from './tickets.schema.js';
import { appendReply } from './tickets.service.js';

function addTicketDetails({ database, clock }: StorageContext, ticket: SupportTicket): OperatorTicket {
  return {
    ...ticket,
    shopper: getUser(database, ticket.userId),
    order: ticket.orderId === null ? null : mapOrder(getOrder(database, ticket.orderId), clock),
  };
}

export function listOperatorTickets(context: StorageContext, query: TicketQueueQuery): Page<OperatorTicket> {
  return mapPage(listTicketQueue(context.database, query), (ticket) => addTicketDetails(context, ticket));
}

export function getOperatorTicket(context: StorageContext, ticketId: string): OperatorTicket {
  return addTicketDetails(
    context,
    requireFound(findTicket(context.database, ticketId), `ticket ${ticketId}`),
  );
}

function assertTicketUnchanged(
  { id, replyCount }: SupportTicket,
  { expectedReplyCount }: TicketPrecondition,
): void {
  if (expectedReplyCount !== undefined && expectedReplyCount !== replyCount) {
    throw new ApiError(
      'ticket_changed',
      `ticket ${id} has replyCount ${replyCount}, expected ${expectedReplyCount}`,
    );
  }
}

function notifyShopper(context: StorageContext, { id, userId }: SupportTicket, event: TicketEvent): void {
  sendNotification(context, { userId, kind: 'update', target: `tickets/${id}`, ...TICKET_MESSAGES[event] });
}

export function answerTicket(context: StorageContext, ticketId: string, answer: AnswerInput): OperatorTicket {
  const { database } = context;
  return database.runTransaction(() => {
    const ticket = getOperatorTicket(context, ticketId);
    assertTicketUnchanged(ticket, answer);
    appendReply(context, ticket, { from: 'operator', text: answer.text, photos: [] });
    notifyShopper(context, ticket, 'answered');
    return getOperatorTicket(context, ticketId);
  });
}

/** Closing a closed ticket changes nothing. */
export function closeTicket(
  context: StorageContext,
  ticketId: string,
  precondition: TicketPrecondition,
): OperatorTicket {
  const { database, clock } = context;
  return database.runTransaction(() => {
    const ticket = getOperatorTicket(context, ticketId);
    assertTicketUnchanged(ticket, precondition);
    if (ticket.status !== 'closed') {
      updateTicketStatus(database, { id: ticketId, status: 'closed', updatedAt: getTimestamp(clock) });
      notifyShopper(context, ticket, 'closed');
    }
    return getOperatorTicket(context, ticketId);
  });
}

/** Returns a closed ticket to the queue of open ones. Any other ticket stays as it is. */
export function reopenTicket(context: StorageContext, ticketId: string): OperatorTicket {
  const { database, clock } = context;
  return database.runTransaction(() => {
    const ticket = getOperatorTicket(context, ticketId);
    if (ticket.status === 'closed') {
      updateTicketStatus(database, { id: ticketId, status: 'open', updatedAt: getTimestamp(clock) });
      notifyShopper(context, ticket, 'reopened');
    }
    return getOperatorTicket(context, ticketId);
  });
}
