import { getTimestamp } from '#clock.js';
import { createPageSchema, pageQuerySchema } from '#http/pagination.js';
import { defineRoute } from '#http/route.js';
import { getEarnings, listStoreEarningEntries } from './earnings.repository.js';
import { earningEntrySchema, earningsSchema, payoutSchema } from './earnings.schema.js';
import { listPayouts } from './payouts.repository.js';

export const earningsRoutes = [
  defineRoute({
    method: 'get',
    path: '/seller/earnings',
    operationId: 'getSellerEarnings',
    summary: "Get your store's pending, payable and paid earnings",
    access: 'seller',
    response: earningsSchema,
    handler: ({ context, user }) => getEarnings(context.database, user.storeId, getTimestamp(context.clock)),
  }),
  defineRoute({
    method: 'get',
    path: '/seller/earnings/entries',
    operationId: 'listSellerEarningEntries',
    summary: "List your store's delivered and returned lines, newest first",
    access: 'seller',
    query: pageQuerySchema,
    response: createPageSchema(earningEntrySchema),
    handler: ({ context, user, query }) =>
      listStoreEarningEntries(context.database, user.storeId, query, getTimestamp(context.clock)),
  }),
  defineRoute({
    method: 'get',
    path: '/seller/payouts',
    operationId: 'listSellerPayouts',
    summary: "List your store's payouts, newest first",
    access: 'seller',
    query: pageQuerySchema,
    response: createPageSchema(payoutSchema),
    handler: ({ context, user, query }) => listPayouts(context.database, user.storeId, query),
  }),
];
