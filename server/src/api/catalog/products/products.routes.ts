import { defineRoute } from '#http/route.js';
import { idParamsSchema } from '#http/schemas.js';
import { productSchema } from './products.schema.js';
import { getProduct } from './products.service.js';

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
];
