import { createPageSchema } from '#http/pagination.js';
import { defineRoute } from '#http/route.js';
import { idParamsSchema } from '#http/schemas.js';
import {
  answerTicket,
  closeTicket,
  getOperatorTicket,
  listOperatorTickets,
} from './operator-tickets.service.js';
import { operatorTicketSchema, replyInputSchema, ticketQueueQuerySchema } from './tickets.schema.js';

export const operatorTicketRoutes = [
  defineRoute({
    method: 'get',
    path: '/operator/tickets',
    operationId: 'listOperatorTickets',
    summary: 'List support tickets, oldest first',
    access: 'operator',
    query: ticketQueueQuerySchema,
    response: createPageSchema(operatorTicketSchema),
    handler: ({ context, query }) => listOperatorTickets(context.database, query),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/tickets/:id',
    operationId: 'getOperatorTicket',
    summary: 'Get a support ticket with its shopper and order',
    access: 'operator',
    params: idParamsSchema,
    response: operatorTicketSchema,
    handler: ({ context, params }) => getOperatorTicket(context.database, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/operator/tickets/:id/replies',
    operationId: 'answerTicket',
    summary: 'Reply to a support ticket',
    access: 'operator',
    params: idParamsSchema,
    body: replyInputSchema,
    response: operatorTicketSchema,
    handler: ({ context, params, body }) => answerTicket(context, params.id, body.text),
    idempotency: { replayRequest: ({ context, params }) => getOperatorTicket(context.database, params.id) },
  }),
  defineRoute({
    method: 'post',
    path: '/operator/tickets/:id/close',
    operationId: 'closeTicket',
    summary: 'Close a support ticket',
    access: 'operator',
    params: idParamsSchema,
    response: operatorTicketSchema,
    handler: ({ context, params }) => closeTicket(context, params.id),
    idempotency: { replayRequest: ({ context, params }) => getOperatorTicket(context.database, params.id) },
  }),
];
