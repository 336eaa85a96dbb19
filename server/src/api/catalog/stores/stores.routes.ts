import { createPageSchema, pageQuerySchema } from '#http/pagination.js';
import { defineRoute } from '#http/route.js';
import { idParamsSchema } from '#http/schemas.js';
import { listStoresWithProducts } from './stores.repository.js';
import { storeSchema } from './stores.schema.js';
import { getStore } from './stores.service.js';

export const storeRoutes = [
  defineRoute({
    method: 'get',
    path: '/stores',
    operationId: 'listStores',
    summary: 'List the stores that have products for sale',
    access: 'public',
    query: pageQuerySchema,
    response: createPageSchema(storeSchema),
    handler: ({ context, query }) => listStoresWithProducts(context.database, query),
  }),
  defineRoute({
    method: 'get',
    path: '/stores/:id',
    operationId: 'getStore',
    summary: 'Get a store',
    access: 'public',
    params: idParamsSchema,
    response: storeSchema,
    handler: ({ context, params }) => getStore(context.database, params.id),
  }),
];
