import { z } from 'zod';
import { createSinglePage } from '#database/pages.js';
import { createPageSchema } from '#http/pagination.js';
import { defineRoute, NO_CONTENT_IDEMPOTENCY } from '#http/route.js';
import { idParamsSchema } from '#http/schemas.js';
import { getStore } from '../stores/stores.service.js';
import { getSizeCoverage } from './size-coverage.service.js';
import { deleteSizeGuide, listSizeGuides } from './size-guides.repository.js';
import {
  sizeCoverageSchema,
  type SizeGuide,
  sizeGuideEditSchema,
  sizeGuideInputSchema,
  sizeGuideListQuerySchema,
  sizeGuideSchema,
  sizeNumberingSchema,
  standardSizeGuideSchema,
} from './size-guides.schema.js';
import {
  addStandardSizeGuides,
  createSizeGuide,
  getSizeGuide,
  listStandardSizeGuides,
  updateSizeGuide,
} from './size-guides.service.js';

function getGuideSubject({ storeName, categoryId, audience }: SizeGuide): string {
  return `${storeName}, ${categoryId}, ${audience}`;
}

export const sizeGuideRoutes = [
  defineRoute({
    method: 'get',
    path: '/operator/size-guides',
    operationId: 'listSizeGuides',
    summary: 'List the size guides, newest first',
    access: 'operator',
    query: sizeGuideListQuerySchema,
    response: createPageSchema(sizeGuideSchema),
    handler: ({ context, query }) => listSizeGuides(context.database, query),
  }),
  defineRoute({
    method: 'post',
    path: '/operator/size-guides',
    operationId: 'createSizeGuide',
    summary: 'Create a size guide',
    access: 'operator',
    body: sizeGuideInputSchema,
    response: sizeGuideSchema,
    audit: { getSubject: getGuideSubject },
    handler: ({ context, body }) => createSizeGuide(context.database, body),
    idempotency: {
      getRecordId: ({ id }) => id,
      replayRequest: ({ context }, id) => getSizeGuide(context.database, id),
    },
  }),
  defineRoute({
    method: 'put',
    path: '/operator/size-guides/:id',
    operationId: 'updateSizeGuide',
    summary: 'Edit a size guide',
    access: 'operator',
    params: idParamsSchema,
    body: sizeGuideEditSchema,
    response: sizeGuideSchema,
    audit: { getSubject: getGuideSubject },
    handler: ({ context, params, body }) => updateSizeGuide(context.database, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/operator/size-guides/:id',
    operationId: 'deleteSizeGuide',
    summary: 'Delete a size guide',
    access: 'operator',
    params: idParamsSchema,
    handler: ({ context: { database }, params }) =>
      deleteSizeGuide(database, getSizeGuide(database, params.id).id),
    idempotency: NO_CONTENT_IDEMPOTENCY,
  }),
  defineRoute({
    method: 'get',
    path: '/operator/standard-size-guides',
    operationId: 'listStandardSizeGuides',
    summary: 'List the standard guides that a size guide can start from',
    access: 'operator',
    response: createPageSchema(standardSizeGuideSchema),
    handler: () => createSinglePage(listStandardSizeGuides()),
  }),
  defineRoute({
    method: 'post',
    path: '/operator/stores/:id/standard-size-guides',
    operationId: 'addStandardSizeGuides',
    summary: 'Add the standard size guides to a store',
    access: 'operator',
    params: idParamsSchema,
    body: sizeNumberingSchema,
    response: z.object({ addedCount: z.int() }),
    audit: {
      getSubject: ({ addedCount }, { context, params }) =>
        addedCount === 0 ? undefined : getStore(context.database, params.id).name,
    },
    handler: ({ context, params, body }) => ({
      addedCount: addStandardSizeGuides(context.database, params.id, body),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/stores/:id/size-coverage',
    operationId: 'getSizeCoverage',
    summary: "Count the store's products that have a size chart",
    access: 'operator',
    queue: { concurrency: 1, clientConcurrency: 1, maxClientWaitingCount: 8 },
    params: idParamsSchema,
    response: sizeCoverageSchema,
    handler: ({ context, params }) => getSizeCoverage(context, params.id),
  }),
];
