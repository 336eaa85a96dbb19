import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { getProduct } from '../products/products.service.js';
import { renderProductPage } from './share-page.js';

export const shareRoutes = [
  defineRoute({
    method: 'get',
    path: '/share/products/:id',
    operationId: 'getProductSharePage',
    summary: 'Get the web page of a shared product link',
    access: 'public',
    params: idParamsSchema,
    response: 'text/html',
    handler: ({ context, params, getOrigin }) => ({
      content: renderProductPage(getProduct(context.database, params.id), getOrigin()),
    }),
  }),
];
