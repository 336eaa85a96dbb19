import { getUser } from '#api/accounts/users/users.repository.js';
import type { NotificationContent } from '#api/platform/notifications/notifications.schema.js';
import { sendNotification } from '#api/platform/notifications/notifications.service.js';
import { mapOrder } from '#api/sales/orders/orders.mapper.js';
import { getOrder } from '#api/sales/orders/orders.service.js';
import { getTimestamp } from '#clock.js';
import type { Database } from '#database/database.js';
import { mapPage, type Page } from '#database/pages.js';
import { requireFound } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import { findTicket, listTicketQueue, updateTicketStatus } from './tickets.repository.js';
import type { OperatorTicket, SupportTicket, TicketQueueQuery } from './tickets.schema.js';
import { appendReply } from './tickets.service.js';

const REPLY_MESSAGE: NotificationContent = {
  title: { en: 'Support replied', ar: 'ردّ عليك فريق الدعم' },
  body: { en: 'Open the conversation to read our answer.', ar: 'افتح المحادثة لقراءة الرد.' },
};

function addTicketDetails(database: Database, ticket: SupportTicket): OperatorTicket {
  return {
    ...ticket,
    shopper: getUser(database, ticket.userId),
    order: ticket.orderId === null ? null : mapOrder(getOrder(database, ticket.orderId)),
  };
}

export function listOperatorTickets(database: Database, query: TicketQueueQuery): Page<OperatorTicket> {
  return mapPage(listTicketQueue(database, query), (ticket) => addTicketDetails(database, ticket));
}

export function getOperatorTicket(database: Database, ticketId: string): OperatorTicket {
  return addTicketDetails(database, requireFound(findTicket(database, ticketId), `ticket ${ticketId}`));
}

export function answerTicket(context: StorageContext, ticketId: string, text: string): OperatorTicket {
  const { database } = context;
  return database.runTransaction(() => {
    const ticket = getOperatorTicket(database, ticketId);
    appendReply(context, ticket, { from: 'operator', text });
    sendNotification(context, {
      userId: ticket.userId,
      kind: 'update',
      target: `tickets/${ticketId}`,
      ...REPLY_MESSAGE,
    });
    return getOperatorTicket(database, ticketId);
  });
}

export function closeTicket({ database, clock }: StorageContext, ticketId: string): OperatorTicket {
  updateTicketStatus(database, { id: ticketId, status: 'closed', updatedAt: getTimestamp(clock) });
  return getOperatorTicket(database, ticketId);
}
