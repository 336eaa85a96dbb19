import { formatOrderNumber } from '#api/sales/orders/order-numbers.js';
import { getLineOrderId } from '#api/sales/purchasing/purchasing.service.js';
import { CONSOLE_READ_QUEUE } from '#http/limits/fair-queue.js';
import { createPageSchema, pageQuerySchema } from '#http/pagination.js';
import { defineRoute, NO_CONTENT_IDEMPOTENCY } from '#http/route.js';
import { idParamsSchema } from '#http/schemas.js';
import { defineConsoleRead } from '#workers/console-read.js';
import { listSellerLines, listStorePickups } from './seller-lines.repository.js';
import {
  readinessSchema,
  sellerLineQuerySchema,
  sellerLineSchema,
  shortageSchema,
  storePickupSchema,
} from './seller-lines.schema.js';
import { getSellerLine, reportShortage, setLineReadiness } from './seller-lines.service.js';

const readPickupList = defineConsoleRead(
  new URL('./seller-lines.repository.js', import.meta.url),
  listStorePickups,
);

export const sellerLineRoutes = [
  defineRoute({
    method: 'get',
    path: '/seller/order-lines',
    operationId: 'listSellerLines',
    summary: "List your store's lines of confirmed orders, newest first",
    access: 'seller',
    query: sellerLineQuerySchema,
    response: createPageSchema(sellerLineSchema),
    handler: ({ context, user, query }) => listSellerLines(context.database, user.storeId, query),
  }),
  defineRoute({
    method: 'put',
    path: '/seller/order-lines/:id/readiness',
    operationId: 'setLineReadiness',
    summary: 'Mark a line as ready for pickup, or not',
    access: 'seller',
    quota: { perUser: 2000 },
    params: idParamsSchema,
    body: readinessSchema,
    response: sellerLineSchema,
    audit: {
      getSubject: ({ orderNumber }) => orderNumber,
      readParts: ({ context, user, params }) => [
        { values: getSellerLine(context.database, user.storeId, params.id) },
      ],
    },
    handler: ({ context, user, params, body }) =>
      setLineReadiness(context.database, user.storeId, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/seller/order-lines/:id/unavailable',
    operationId: 'markLineUnavailable',
    summary: 'Cancel units that the seller does not have',
    access: 'seller',
    params: idParamsSchema,
    body: shortageSchema,
    auditFields: ['quantity'],
    audit: {
      getSubject: (_result, { context, params }) =>
        formatOrderNumber(Number(getLineOrderId(context.database, params.id))),
    },
    handler: ({ context, user, params, body }) => reportShortage(context, user.storeId, params.id, body),
    idempotency: NO_CONTENT_IDEMPOTENCY,
  }),
  defineRoute({
    method: 'get',
    path: '/operator/pickup-list',
    operationId: 'getPickupList',
    summary: 'List what is still to collect from each seller',
    access: 'operator',
    queue: CONSOLE_READ_QUEUE,
    query: pageQuerySchema,
    response: createPageSchema(storePickupSchema),
    handler: ({ context, query }) => readPickupList(context.workerPools, query),
  }),
];
