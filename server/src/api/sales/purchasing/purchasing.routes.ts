import { getTimestamp } from '#clock.js';
import type { Database } from '#database/database.js';
import { CONSOLE_READ_QUEUE } from '#http/limits/fair-queue.js';
import { createPageSchema } from '#http/pagination.js';
import { defineRoute, NO_CONTENT_IDEMPOTENCY } from '#http/route.js';
import { idParamsSchema } from '#http/schemas.js';
import { defineConsoleRead } from '#workers/console-read.js';
import { formatOrderNumber } from '../orders/order-numbers.js';
import { listStorePurchases } from './purchase-list.repository.js';
import { purchaseEditSchema, purchaseSchema, storePurchasesSchema } from './purchasing.schema.js';
import {
  editLinePurchase,
  getLineOrderId,
  getPurchaseDetails,
  recordPurchase,
  undoLinePurchase,
} from './purchasing.service.js';

const readPurchaseList = defineConsoleRead(
  new URL('./purchase-list.repository.js', import.meta.url),
  listStorePurchases,
);

function formatOrderNumbers(database: Database, lineIds: string[]): string {
  const orderIds = new Set(lineIds.map((lineId) => Number(getLineOrderId(database, lineId))));
  return [...orderIds].map(formatOrderNumber).join(', ');
}

export const purchasingRoutes = [
  defineRoute({
    method: 'get',
    path: '/operator/purchase-list',
    operationId: 'getPurchaseList',
    summary: 'List what is still to buy from each store for the confirmed orders',
    access: 'operator',
    queue: CONSOLE_READ_QUEUE,
    response: createPageSchema(storePurchasesSchema),
    handler: ({ context }) => readPurchaseList(context.workerPools, getTimestamp(context.clock)),
  }),
  defineRoute({
    method: 'post',
    path: '/operator/purchases',
    operationId: 'recordPurchase',
    summary: 'Mark order lines as purchased',
    access: 'operator',
    body: purchaseSchema,
    auditFields: ['supplierReference'],
    audit: {
      getSubject: (_result, { context, body }) =>
        formatOrderNumbers(
          context.database,
          body.lines.map(({ lineId }) => lineId),
        ),
    },
    handler: ({ context, body }) => recordPurchase(context, body),
    idempotency: NO_CONTENT_IDEMPOTENCY,
  }),
  defineRoute({
    method: 'patch',
    path: '/operator/order-lines/:id/purchase',
    operationId: 'editLinePurchase',
    summary: "Correct a purchased line's cost or supplier reference",
    access: 'operator',
    params: idParamsSchema,
    body: purchaseEditSchema,
    audit: {
      getSubject: (_result, { context, params }) => formatOrderNumbers(context.database, [params.id]),
      readParts: ({ context, params }) => [{ values: getPurchaseDetails(context.database, params.id) }],
    },
    handler: ({ context, params, body }) => editLinePurchase(context.database, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/operator/order-lines/:id/purchase',
    operationId: 'undoLinePurchase',
    summary: 'Mark an order line as not purchased',
    access: 'operator',
    params: idParamsSchema,
    audit: {
      getSubject: (_result, { context, params }) => formatOrderNumbers(context.database, [params.id]),
    },
    handler: ({ context, params }) => undoLinePurchase(context.database, params.id),
    idempotency: NO_CONTENT_IDEMPOTENCY,
  }),
];
