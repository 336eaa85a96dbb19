import { getStore } from '#api/catalog/stores/stores.service.js';
import { getTimestamp } from '#clock.js';
import { createPageSchema, pageQuerySchema } from '#http/pagination.js';
import { defineRoute } from '#http/route.js';
import { idParamsSchema } from '#http/schemas.js';
import { listSellerBalances, listStoreEarningEntries } from './earnings.repository.js';
import {
  earningEntrySchema,
  payoutInputSchema,
  payoutSchema,
  sellerBalanceSchema,
} from './earnings.schema.js';
import { listPayouts } from './payouts.repository.js';
import { getPayout, recordPayout, reversePayout } from './payouts.service.js';

export const payoutRoutes = [
  defineRoute({
    method: 'get',
    path: '/operator/seller-balances',
    operationId: 'listSellerBalances',
    summary: "List sellers' stores with their earnings, newest first",
    access: 'operator',
    query: pageQuerySchema,
    response: createPageSchema(sellerBalanceSchema),
    handler: ({ context, query }) => listSellerBalances(context.database, query, getTimestamp(context.clock)),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/stores/:id/earning-entries',
    operationId: 'listStoreEarningEntries',
    summary: "List a seller's delivered and returned lines, newest first",
    access: 'operator',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(earningEntrySchema),
    handler: ({ context, params, query }) =>
      listStoreEarningEntries(context.database, params.id, query, getTimestamp(context.clock)),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/stores/:id/payouts',
    operationId: 'listStorePayouts',
    summary: "List a seller's payouts, newest first",
    access: 'operator',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(payoutSchema),
    handler: ({ context, params, query }) => listPayouts(context.database, params.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/operator/stores/:id/payouts',
    operationId: 'recordPayout',
    summary: 'Record a payout to a seller',
    access: 'operator',
    params: idParamsSchema,
    body: payoutInputSchema,
    response: payoutSchema,
    auditFields: ['amountUsd', 'method'],
    audit: { getSubject: ({ storeId }, { context }) => getStore(context.database, storeId).name },
    handler: ({ context, params, body }) => recordPayout(context, params.id, body),
    idempotency: {
      getRecordId: ({ id }) => id,
      replayRequest: ({ context }, id) => getPayout(context.database, id),
    },
  }),
  defineRoute({
    method: 'post',
    path: '/operator/payouts/:id/reverse',
    operationId: 'reversePayout',
    summary: 'Reverse a payout that was recorded by mistake',
    access: 'operator',
    params: idParamsSchema,
    response: payoutSchema,
    audit: { getSubject: ({ storeId }, { context }) => getStore(context.database, storeId).name },
    handler: ({ context, params }) => reversePayout(context, params.id),
    idempotency: { replayRequest: ({ context, params }) => getPayout(context.database, params.id) },
  }),
];
