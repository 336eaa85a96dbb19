import { createPageSchema, pageQuerySchema } from '#http/pagination.js';
import { defineRoute } from '#http/route.js';
import { idParamsSchema } from '#http/schemas.js';
import { listCatalogImports } from './catalog-import.repository.js';
import {
  catalogImportSchema,
  catalogImportSummarySchema,
  importOptionsInputSchema,
  importStartSchema,
} from './catalog-import.schema.js';
import { getCatalogImport, previewCatalogImport, startCatalogImport } from './catalog-import.service.js';
import { MAX_IMPORT_BYTES } from './import-limits.js';
import { exportStoreProducts, readImportTemplate } from './product-export.service.js';

export const catalogImportRoutes = [
  defineRoute({
    method: 'post',
    path: '/operator/catalog-imports',
    operationId: 'previewCatalogImport',
    summary: 'Preview the import of a catalogue file',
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
    body: importStartSchema,
    response: catalogImportSchema,
    auditFields: ['deactivateMissingProducts'],
    handler: ({ context, params, body }) =>
      startCatalogImport(context, params.id, body.deactivateMissingProducts),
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
  defineRoute({
    method: 'get',
    path: '/operator/import-template',
    operationId: 'getImportTemplate',
    summary: 'Get a plain sheet for a supplier to fill in',
    access: 'operator',
    response: 'text/csv',
    handler: async () => ({ content: await readImportTemplate(), fileName: 'wislet-template.csv' }),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/stores/:id/product-export',
    operationId: 'exportStoreProducts',
    summary: "Export a store's products in both languages",
    access: 'operator',
    queue: { concurrency: 1, clientConcurrency: 1, maxClientWaitingCount: 2 },
    params: idParamsSchema,
    response: 'text/csv',
    handler: async ({ context, params }) => ({
      content: await exportStoreProducts(context, params.id),
      fileName: `wislet-store-${params.id}.csv`,
    }),
  }),
];
