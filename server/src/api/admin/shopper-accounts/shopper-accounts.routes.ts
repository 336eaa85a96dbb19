import { CONSOLE_READ_QUEUE } from '#http/limits/fair-queue.js';
import { createPageSchema } from '#http/pagination.js';
import { defineRoute } from '#http/route.js';
import { idParamsSchema } from '#http/schemas.js';
import { defineConsoleRead } from '#workers/console-read.js';
import { listOperatorShoppers } from './shopper-accounts.repository.js';
import {
  operatorShopperSchema,
  orderLimitEditSchema,
  shopperListQuerySchema,
} from './shopper-accounts.schema.js';
import {
  editOrderLimit,
  getOperatorShopper,
  getOrderLimit,
  reinstateShopper,
  suspendShopper,
} from './shopper-accounts.service.js';

const readShoppers = defineConsoleRead(
  new URL('./shopper-accounts.repository.js', import.meta.url),
  listOperatorShoppers,
);

export const shopperAccountRoutes = [
  defineRoute({
    method: 'get',
    path: '/operator/shoppers',
    operationId: 'listOperatorShoppers',
    summary: 'List or search shoppers, newest first',
    access: 'operator',
    queue: CONSOLE_READ_QUEUE,
    query: shopperListQuerySchema,
    response: createPageSchema(operatorShopperSchema),
    handler: ({ context, query }) => readShoppers(context.workerPools, query),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/shoppers/:id',
    operationId: 'getOperatorShopper',
    summary: "Get a shopper's account",
    access: 'operator',
    params: idParamsSchema,
    response: operatorShopperSchema,
    handler: ({ context, params }) => getOperatorShopper(context.database, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/operator/shoppers/:id/suspend',
    operationId: 'suspendShopper',
    summary: 'Suspend a shopper',
    access: 'operator',
    params: idParamsSchema,
    response: operatorShopperSchema,
    handler: ({ context, params }) => suspendShopper(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/operator/shoppers/:id/reinstate',
    operationId: 'reinstateShopper',
    summary: 'Reinstate a suspended shopper',
    access: 'operator',
    params: idParamsSchema,
    response: operatorShopperSchema,
    handler: ({ context, params }) => reinstateShopper(context.database, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/operator/shoppers/:id/order-limit',
    operationId: 'setShopperOrderLimit',
    summary: "Set the limit on a shopper's open orders",
    access: 'operator',
    params: idParamsSchema,
    body: orderLimitEditSchema,
    response: operatorShopperSchema,
    audit: { readParts: ({ context, params }) => [{ values: getOrderLimit(context.database, params.id) }] },
    handler: ({ context, params, body }) => editOrderLimit(context.database, params.id, body),
  }),
];
