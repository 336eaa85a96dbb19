import { getProductSubject, listProductParts } from '#api/catalog/operator-products/product-audit.js';
import { productUpdateSchema } from '#api/catalog/operator-products/product-input.schema.js';
import { OPERATOR_SEARCH_QUEUE } from '#http/limits/fair-queue.js';
import { createPageSchema } from '#http/pagination.js';
import { defineRoute } from '#http/route.js';
import { idParamsSchema } from '#http/schemas.js';
import { createSellerProduct, updateSellerProduct, withdrawProductChanges } from './seller-edits.service.js';
import {
  sellerProductInputSchema,
  sellerProductListQuerySchema,
  sellerProductSchema,
  sellerProductSummarySchema,
} from './seller-products.schema.js';
import { getSellerProduct, listSellerProducts } from './seller-products.service.js';

export const sellerProductRoutes = [
  defineRoute({
    method: 'get',
    path: '/seller/products',
    operationId: 'listSellerProducts',
    summary: "List your store's products, newest first",
    access: 'seller',
    queue: OPERATOR_SEARCH_QUEUE,
    query: sellerProductListQuerySchema,
    needsQueue: ({ q }) => q !== '',
    response: createPageSchema(sellerProductSummarySchema),
    handler: ({ context, user, query }) => listSellerProducts(context, user.storeId, query),
  }),
  defineRoute({
    method: 'post',
    path: '/seller/products',
    operationId: 'createSellerProduct',
    summary: 'Submit a product for approval',
    access: 'seller',
    quota: { perUser: 200 },
    body: sellerProductInputSchema,
    response: sellerProductSchema,
    audit: { getSubject: getProductSubject },
    handler: ({ context, user, body }) => createSellerProduct(context, user, body),
    idempotency: {
      getRecordId: ({ id }) => id,
      replayRequest: ({ context, user }, id) => getSellerProduct(context.database, user.storeId, id),
    },
  }),
  defineRoute({
    method: 'get',
    path: '/seller/products/:id',
    operationId: 'getSellerProduct',
    summary: "Get one of your store's products",
    access: 'seller',
    params: idParamsSchema,
    response: sellerProductSchema,
    handler: ({ context, user, params }) => getSellerProduct(context.database, user.storeId, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/seller/products/:id',
    operationId: 'updateSellerProduct',
    summary: 'Edit a product as its seller',
    access: 'seller',
    quota: { perUser: 2000 },
    params: idParamsSchema,
    body: productUpdateSchema,
    response: sellerProductSchema,
    audit: {
      getSubject: getProductSubject,
      readParts: ({ context, user, params }) =>
        listProductParts(getSellerProduct(context.database, user.storeId, params.id)),
    },
    handler: ({ context, user, params, body }) => updateSellerProduct(context, user, params.id, body),
    idempotency: {
      replayRequest: ({ context, user, params }) =>
        getSellerProduct(context.database, user.storeId, params.id),
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/seller/products/:id/changes',
    operationId: 'withdrawProductChanges',
    summary: "Withdraw a product's unapproved changes",
    access: 'seller',
    params: idParamsSchema,
    response: sellerProductSchema,
    audit: {
      getSubject: getProductSubject,
      readParts: ({ context, user, params }) =>
        listProductParts(getSellerProduct(context.database, user.storeId, params.id)),
    },
    handler: ({ context, user, params }) => withdrawProductChanges(context.database, user.storeId, params.id),
  }),
];
