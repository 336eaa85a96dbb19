import { createSinglePage } from '#database/pages.js';
import { createPageSchema } from '#http/pagination.js';
import { defineRoute } from '#http/route.js';
import { idParamsSchema } from '#http/schemas.js';
import { productSchema, sizeListQuerySchema, sizeOptionSchema } from './products.schema.js';
import { getProduct, listSizeOptions } from './products.service.js';

export const productRoutes = [
  defineRoute({
    method: 'get',
    path: '/products/:id',
    operationId: 'getProduct',
    summary: 'Get a product with its variants, attributes, size chart and store',
    access: 'public',
    params: idParamsSchema,
    response: productSchema,
    handler: ({ context, params }) => getProduct(context.database, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/sizes',
    operationId: 'listSizes',
    summary: 'List the 60 commonest sizes in stock, to filter products by',
    access: 'public',
    query: sizeListQuerySchema,
    response: createPageSchema(sizeOptionSchema),
    handler: ({ context, query }) => createSinglePage(listSizeOptions(context.database, query)),
  }),
];
