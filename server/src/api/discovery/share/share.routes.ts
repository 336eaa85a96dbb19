import { isProductListed } from '#api/catalog/products/products.repository.js';
import { getProduct } from '#api/catalog/products/products.service.js';
import { defineRoute } from '#http/route.js';
import { idParamsSchema } from '#http/schemas.js';
import { renderProductPage, renderUnavailablePage } from './share-page.js';

export const shareRoutes = [
  defineRoute({
    method: 'get',
    path: '/share/products/:id',
    operationId: 'getProductSharePage',
    summary: 'Get the web page of a shared product link',
    access: 'public',
    params: idParamsSchema,
    response: 'text/html',
    handler: ({ context, params, getOrigin }) =>
      isProductListed(context.database, params.id)
        ? { content: renderProductPage(getProduct(context.database, params.id), getOrigin()) }
        : { content: renderUnavailablePage(), status: 404 },
  }),
];
