import { createPageSchema, pageQuerySchema } from '#http/pagination.js';
import { defineRoute } from '#http/route.js';
import { idParamsSchema } from '#http/schemas.js';
import { listCatalogImports } from './catalog-import.repository.js';
import {
  catalogImportSchema,
  catalogImportSummarySchema,
  importOptionsInputSchema,
  MAX_IMPORT_BYTES,
} from './catalog-import.schema.js';
import { getCatalogImport, previewCatalogImport, startCatalogImport } from './catalog-import.service.js';

export const catalogImportRoutes = [
  defineRoute({
    method: 'post',
    path: '/operator/catalog-imports',
    operationId: 'previewCatalogImport',
    summary: 'Preview the import of a Shopify or WooCommerce file',
    access: 'operator',
    upload: {
      maxBytes: MAX_IMPORT_BYTES,
      queue: { concurrency: 2, clientConcurrency: 2, maxClientWaitingCount: 2 },
    },
    body: importOptionsInputSchema,
    response: catalogImportSchema,
    auditFields: ['storeName', 'priceMultiplier'],
    isMultiStepWrite: true,
    handler: ({ context, file, body }) => previewCatalogImport(context, file, body),
    idempotency: {
      getRecordId: ({ id }) => id,
      replayRequest: ({ context }, id) => getCatalogImport(context.database, id),
    },
  }),
  defineRoute({
    method: 'post',
    path: '/operator/catalog-imports/:id/start',
    operationId: 'startCatalogImport',
    summary: 'Start a previewed import',
    access: 'operator',
    params: idParamsSchema,
    response: catalogImportSchema,
    handler: ({ context, params }) => startCatalogImport(context, params.id),
    idempotency: { replayRequest: ({ context, params }) => getCatalogImport(context.database, params.id) },
  }),
  defineRoute({
    method: 'get',
    path: '/operator/catalog-imports',
    operationId: 'listCatalogImports',
    summary: 'List the uploaded imports, newest first',
    access: 'operator',
    query: pageQuerySchema,
    response: createPageSchema(catalogImportSummarySchema),
    handler: ({ context, query }) => listCatalogImports(context.database, query),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/catalog-imports/:id',
    operationId: 'getCatalogImport',
    summary: "Get an import's progress and report",
    access: 'operator',
    params: idParamsSchema,
    response: catalogImportSchema,
    handler: ({ context, params }) => getCatalogImport(context.database, params.id),
  }),
];
