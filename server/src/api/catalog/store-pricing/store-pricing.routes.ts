import { z } from 'zod';
import type { Database } from '#database/database.js';
import { type AuditedPart, defineRoute } from '#http/route.js';
import { idParamsSchema } from '#http/schemas.js';
import { operatorStoreSchema } from '../stores/stores.schema.js';
import { getOperatorStore } from '../stores/stores.service.js';
import {
  repricingPreviewSchema,
  repricingQuerySchema,
  storePricingEditSchema,
} from './store-pricing.schema.js';
import { changeStorePricing, previewStoreRepricing, setStorePaused } from './store-pricing.service.js';

function readSettingParts(database: Database, storeId: string): AuditedPart[] {
  const { pricing, isPaused } = getOperatorStore(database, storeId);
  return [{ values: { ...pricing, isPaused } }];
}

export const storePricingRoutes = [
  defineRoute({
    method: 'get',
    path: '/operator/stores/:id/repricing-preview',
    operationId: 'previewStoreRepricing',
    summary: "Preview a store's prices under another multiplier or rounding",
    access: 'operator',
    queue: { concurrency: 1, clientConcurrency: 1, maxClientWaitingCount: 8 },
    params: idParamsSchema,
    query: repricingQuerySchema,
    response: repricingPreviewSchema,
    handler: ({ context, params, query }) => previewStoreRepricing(context, params.id, query),
  }),
  defineRoute({
    method: 'put',
    path: '/operator/stores/:id/pricing',
    operationId: 'changeStorePricing',
    summary: 'Reprice a store',
    access: 'operator',
    params: idParamsSchema,
    body: storePricingEditSchema,
    response: operatorStoreSchema,
    audit: {
      getSubject: ({ name }) => name,
      readParts: ({ context, params }) => readSettingParts(context.database, params.id),
    },
    handler: ({ context, params, body }) => changeStorePricing(context, params.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/operator/stores/:id/pause',
    operationId: 'setStorePaused',
    summary: 'Pause or resume a store',
    access: 'operator',
    params: idParamsSchema,
    body: z.object({ isPaused: z.boolean() }),
    response: operatorStoreSchema,
    audit: {
      getSubject: ({ name }) => name,
      readParts: ({ context, params }) => readSettingParts(context.database, params.id),
    },
    handler: ({ context, params, body }) => setStorePaused(context, params.id, body.isPaused),
  }),
];
