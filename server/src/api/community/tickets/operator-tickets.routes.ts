import { createPageSchema, pageQuerySchema } from '#http/pagination.js';
import { defineRoute } from '#http/route.js';
import { idParamsSchema } from '#http/schemas.js';
import {
  answerTicket,
  closeTicket,
  getOperatorTicket,
  listOperatorTickets,
  reopenTicket,
} from './operator-tickets.service.js';
import { listTicketReplies } from './ticket-replies.repository.js';
import {
  answerInputSchema,
  operatorTicketSchema,
  ticketPreconditionSchema,
  ticketQueueQuerySchema,
  ticketReplySchema,
} from './tickets.schema.js';

export const operatorTicketRoutes = [
  defineRoute({
    method: 'get',
    path: '/operator/tickets',
    operationId: 'listOperatorTickets',
    summary: 'List support tickets, oldest first',
    access: 'operator',
    query: ticketQueueQuerySchema,
    response: createPageSchema(operatorTicketSchema),
    handler: ({ context, query }) => listOperatorTickets(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/tickets/:id',
    operationId: 'getOperatorTicket',
    summary: 'Get a support ticket with its shopper and order',
    access: 'operator',
    params: idParamsSchema,
    response: operatorTicketSchema,
    handler: ({ context, params }) => getOperatorTicket(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/tickets/:id/replies',
    operationId: 'listOperatorTicketReplies',
    summary: "List any support ticket's replies, newest first",
    access: 'operator',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(ticketReplySchema),
    handler: ({ context, params, query }) =>
      listTicketReplies(context.database, getOperatorTicket(context, params.id).id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/operator/tickets/:id/replies',
    operationId: 'answerTicket',
    summary: 'Reply to a support ticket',
    access: 'operator',
    params: idParamsSchema,
    body: answerInputSchema,
    response: operatorTicketSchema,
    handler: ({ context, params, body }) => answerTicket(context, params.id, body),
    idempotency: { replayRequest: ({ context, params }) => getOperatorTicket(context, params.id) },
  }),
  defineRoute({
    method: 'post',
    path: '/operator/tickets/:id/close',
    operationId: 'closeTicket',
    summary: 'Close a support ticket',
    access: 'operator',
    params: idParamsSchema,
    body: ticketPreconditionSchema,
    response: operatorTicketSchema,
    handler: ({ context, params, body }) => closeTicket(context, params.id, body),
    idempotency: { replayRequest: ({ context, params }) => getOperatorTicket(context, params.id) },
  }),
  defineRoute({
    method: 'post',
    path: '/operator/tickets/:id/reopen',
    operationId: 'reopenTicket',
    summary: 'Reopen a support ticket',
    access: 'operator',
    params: idParamsSchema,
    response: operatorTicketSchema,
    handler: ({ context, params }) => reopenTicket(context, params.id),
    idempotency: { replayRequest: ({ context, params }) => getOperatorTicket(context, params.id) },
  }),
];
