import { createPageSchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { listProductSummaries } from './product-summaries.repository.js';
import { productListQuerySchema, productSchema, productSummarySchema } from './products.schema.js';
import { getProduct } from './products.service.js';

export const productRoutes = [
  defineRoute({
    method: 'get',
    path: '/products',
    operationId: 'listProducts',
    summary: 'List the products for sale',
    access: 'public',
    query: productListQuerySchema,
    response: createPageSchema(productSummarySchema),
    handler: ({ context, query }) => listProductSummaries(context.database, query),
  }),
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
];
