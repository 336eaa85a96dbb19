import { getProductSubject } from '#api/catalog/operator-products/product-audit.js';
import { getStoredProduct } from '#api/catalog/product-writer/product-writer.service.js';
import { defineRoute } from '#http/route.js';
import { idParamsSchema } from '#http/schemas.js';
import { takedownSchema } from './takedowns.schema.js';
import { getTakedown, takeDownProduct } from './takedowns.service.js';

export const takedownRoutes = [
  defineRoute({
    method: 'get',
    path: '/operator/products/:id/takedown',
    operationId: 'getProductTakedown',
    summary: "Get whether a product's seller can resume it",
    access: 'operator',
    params: idParamsSchema,
    response: takedownSchema,
    handler: ({ context, params }) => getTakedown(context.database, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/operator/products/:id/takedown',
    operationId: 'takeDownProduct',
    summary: "Take down a seller's product",
    access: 'operator',
    params: idParamsSchema,
    response: takedownSchema,
    audit: {
      getSubject: (_takedown, { context, params }) =>
        getProductSubject(getStoredProduct(context.database, params.id).fields),
    },
    handler: ({ context, params }) => takeDownProduct(context, params.id),
  }),
];
