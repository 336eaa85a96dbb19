import { productSummarySchema } from '#api/catalog/products/products.schema.js';
import { createSinglePage } from '#database/pages.js';
import { createPageSchema } from '#http/pagination.js';
import { defineRoute } from '#http/route.js';
import { idParamsSchema } from '#http/schemas.js';
import { imageSearchPageSchema } from './image-search.schema.js';
import { listSimilarProducts, searchProductsByImage } from './image-search.service.js';

const MAX_PHOTO_BYTES = 1024 * 1024;

export const imageSearchRoutes = [
  defineRoute({
    method: 'post',
    path: '/search/image',
    operationId: 'searchProductsByImage',
    summary: 'List the products that look most like a photo, which is never stored',
    access: 'public',
    isReadOnly: true,
    queue: { concurrency: 1, clientConcurrency: 1, maxClientWaitingCount: 8 },
    upload: {
      maxBytes: MAX_PHOTO_BYTES,
      queue: { concurrency: 64, clientConcurrency: 16, maxClientWaitingCount: 8 },
    },
    response: imageSearchPageSchema,
    handler: ({ context, file }) => searchProductsByImage(context, file.content),
  }),
  defineRoute({
    method: 'get',
    path: '/products/:id/similar',
    operationId: 'listSimilarProducts',
    summary: "List the products that look most like a product's first image",
    access: 'public',
    queue: { concurrency: 4, clientConcurrency: 1, maxClientWaitingCount: 64 },
    params: idParamsSchema,
    response: createPageSchema(productSummarySchema),
    handler: async ({ context, params }) => createSinglePage(await listSimilarProducts(context, params.id)),
  }),
];
