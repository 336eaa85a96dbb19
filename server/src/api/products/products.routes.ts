import { listProducts } from '#api/search/search.service.js';
import { defineRoute } from '#http/route.js';
import { idParamsSchema } from '#http/schemas.js';
import { productListQuerySchema, productListSchema, productSchema } from './products.schema.js';
import { getProduct } from './products.service.js';

export const productRoutes = [
  defineRoute({
    method: 'get',
    path: '/products',
    operationId: 'listProducts',
    summary: 'List or search the products for sale',
    access: 'public',
    query: productListQuerySchema,
    response: productListSchema,
    handler: ({ context, query }) => listProducts(context, query),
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
