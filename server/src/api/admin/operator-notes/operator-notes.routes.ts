import { formatOrderNumber } from '#api/sales/orders/order-numbers.js';
import { createPageSchema, pageQuerySchema } from '#http/pagination.js';
import { defineRoute, NO_CONTENT_IDEMPOTENCY } from '#http/route.js';
import { idParamsSchema } from '#http/schemas.js';
import { deleteNote, listNotes } from './operator-notes.repository.js';
import { noteInputSchema, operatorNoteSchema } from './operator-notes.schema.js';
import { addOrderNote, addShopperNote } from './operator-notes.service.js';

export const operatorNoteRoutes = [
  defineRoute({
    method: 'get',
    path: '/operator/orders/:id/notes',
    operationId: 'listOrderNotes',
    summary: "List an order's private notes, newest first",
    access: 'operator',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(operatorNoteSchema),
    handler: ({ context, params, query }) => listNotes(context.database, { orderId: params.id }, query),
  }),
  defineRoute({
    method: 'post',
    path: '/operator/orders/:id/notes',
    operationId: 'addOrderNote',
    summary: 'Add a private note to an order',
    access: 'operator',
    params: idParamsSchema,
    body: noteInputSchema,
    audit: { getSubject: (_result, { params }) => formatOrderNumber(Number(params.id)) },
    handler: ({ context, user, params, body }) => addOrderNote(context, user.id, params.id, body.text),
    idempotency: NO_CONTENT_IDEMPOTENCY,
  }),
  defineRoute({
    method: 'get',
    path: '/operator/shoppers/:id/notes',
    operationId: 'listShopperNotes',
    summary: 'List the private notes about a shopper, newest first',
    access: 'operator',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(operatorNoteSchema),
    handler: ({ context, params, query }) => listNotes(context.database, { shopperId: params.id }, query),
  }),
  defineRoute({
    method: 'post',
    path: '/operator/shoppers/:id/notes',
    operationId: 'addShopperNote',
    summary: 'Add a private note about a shopper',
    access: 'operator',
    params: idParamsSchema,
    body: noteInputSchema,
    handler: ({ context, user, params, body }) => addShopperNote(context, user.id, params.id, body.text),
    idempotency: NO_CONTENT_IDEMPOTENCY,
  }),
  defineRoute({
    method: 'delete',
    path: '/operator/notes/:id',
    operationId: 'deleteOperatorNote',
    summary: 'Delete a private note',
    access: 'operator',
    params: idParamsSchema,
    handler: ({ context, params }) => deleteNote(context.database, params.id),
  }),
];
