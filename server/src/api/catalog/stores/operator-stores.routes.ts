import { mapPage } from '#database/pages.js';
import { createPageSchema } from '#http/pagination.js';
import { defineRoute } from '#http/route.js';
import { idParamsSchema } from '#http/schemas.js';
import { listAllStores } from './stores.repository.js';
import {
  operatorStoreSchema,
  storeEditSchema,
  storeInputSchema,
  storeListQuerySchema,
  storeSchema,
} from './stores.schema.js';
import { addStoreSettings, createStore, getOperatorStore, getStore, updateStore } from './stores.service.js';

export const operatorStoreRoutes = [
  defineRoute({
    method: 'get',
    path: '/operator/stores',
    operationId: 'listOperatorStores',
    summary: 'List every store, newest first',
    access: 'operator',
    query: storeListQuerySchema,
    response: createPageSchema(operatorStoreSchema),
    handler: ({ context: { database }, query }) =>
      mapPage(listAllStores(database, query), (store) => addStoreSettings(database, store)),
  }),
  defineRoute({
    method: 'post',
    path: '/operator/stores',
    operationId: 'createStore',
    summary: 'Create a store',
    access: 'operator',
    body: storeInputSchema,
    response: storeSchema,
    auditFields: ['name'],
    audit: { getSubject: ({ name }) => name },
    handler: ({ context, user, body }) => createStore(context.database, user.id, body),
    idempotency: {
      getRecordId: ({ id }) => id,
      replayRequest: ({ context }, id) => getStore(context.database, id),
    },
  }),
  defineRoute({
    method: 'put',
    path: '/operator/stores/:id',
    operationId: 'updateStore',
    summary: 'Edit a store',
    access: 'operator',
    params: idParamsSchema,
    body: storeEditSchema,
    response: storeSchema,
    auditFields: ['name'],
    audit: {
      getSubject: ({ name }) => name,
      readParts: ({ context, params }) => [{ values: getStore(context.database, params.id) }],
    },
    handler: ({ context, user, params, body }) => updateStore(context.database, user.id, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/stores/:id',
    operationId: 'getOperatorStore',
    summary: 'Get a store with its pricing',
    access: 'operator',
    params: idParamsSchema,
    response: operatorStoreSchema,
    handler: ({ context, params }) => getOperatorStore(context.database, params.id),
  }),
];
