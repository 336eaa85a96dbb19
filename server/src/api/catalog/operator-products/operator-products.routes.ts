import { createPageSchema } from '#http/pagination.js';
import { defineRoute } from '#http/route.js';
import { idParamsSchema } from '#http/schemas.js';
import { retryFailedImageDownloads } from '../product-images/product-images.jobs.js';
import { applySizeChart, moveProductsToCategory } from './bulk-edits.service.js';
import { listOperatorProducts } from './operator-products.repository.js';
import {
  bulkResultSchema,
  operatorProductListQuerySchema,
  operatorProductSchema,
  operatorProductSummarySchema,
} from './operator-products.schema.js';
import {
  changeVariants,
  createOperatorProduct,
  getOperatorProduct,
  updateOperatorProduct,
} from './operator-products.service.js';
import {
  getCountSubject,
  getProductSubject,
  readProductCategories,
  readProductParts,
} from './product-audit.js';
import {
  bulkCategorySchema,
  bulkSizeChartSchema,
  productInputSchema,
  productSelectionSchema,
  productUpdateSchema,
  variantChangesSchema,
} from './product-input.schema.js';

export const operatorProductRoutes = [
  defineRoute({
    method: 'get',
    path: '/operator/products',
    operationId: 'listOperatorProducts',
    summary: 'List every product, newest first',
    access: 'operator',
    query: operatorProductListQuerySchema,
    response: createPageSchema(operatorProductSummarySchema),
    handler: ({ context, query }) => listOperatorProducts(context.database, query),
  }),
  defineRoute({
    method: 'post',
    path: '/operator/products',
    operationId: 'createProduct',
    summary: 'Create a product',
    access: 'operator',
    body: productInputSchema,
    response: operatorProductSchema,
    auditFields: ['title'],
    audit: { getSubject: getProductSubject },
    handler: ({ context, body }) => createOperatorProduct(context, body),
    idempotency: {
      getRecordId: ({ id }) => id,
      replayRequest: ({ context }, id) => getOperatorProduct(context.database, id),
    },
  }),
  defineRoute({
    method: 'get',
    path: '/operator/products/:id',
    operationId: 'getOperatorProduct',
    summary: 'Get a product with all its variants, for sale or not',
    access: 'operator',
    params: idParamsSchema,
    response: operatorProductSchema,
    handler: ({ context, params }) => getOperatorProduct(context.database, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/operator/products/:id',
    operationId: 'updateProduct',
    summary: 'Edit a product',
    access: 'operator',
    params: idParamsSchema,
    body: productUpdateSchema,
    response: operatorProductSchema,
    auditFields: ['title', 'active'],
    audit: {
      getSubject: getProductSubject,
      readParts: ({ context, params }) => readProductParts(context.database, params.id),
    },
    handler: ({ context, params, body }) => updateOperatorProduct(context, params.id, body),
    idempotency: { replayRequest: ({ context, params }) => getOperatorProduct(context.database, params.id) },
  }),
  defineRoute({
    method: 'patch',
    path: '/operator/products/:id/variants',
    operationId: 'changeVariants',
    summary: "Change a product's variants, prices or stock",
    access: 'operator',
    params: idParamsSchema,
    body: variantChangesSchema,
    response: operatorProductSchema,
    auditFields: ['variants'],
    audit: {
      getSubject: getProductSubject,
      readParts: ({ context, params }) => readProductParts(context.database, params.id),
    },
    handler: ({ context, params, body }) => changeVariants(context, params.id, body.variants),
    idempotency: { replayRequest: ({ context, params }) => getOperatorProduct(context.database, params.id) },
  }),
  defineRoute({
    method: 'post',
    path: '/operator/products/category',
    operationId: 'moveProductsToCategory',
    summary: 'Move products to a category',
    access: 'operator',
    body: bulkCategorySchema,
    response: bulkResultSchema,
    auditFields: ['productIds', 'categoryId'],
    audit: { readParts: ({ context, body }) => readProductCategories(context.database, body.productIds) },
    isMultiStepWrite: true,
    handler: async ({ context, body }) => ({
      changedCount: await moveProductsToCategory(context, body.productIds, body.categoryId),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/operator/products/size-chart',
    operationId: 'applySizeChart',
    summary: 'Apply a size chart to products',
    access: 'operator',
    body: bulkSizeChartSchema,
    response: bulkResultSchema,
    auditFields: ['productIds'],
    audit: { getSubject: ({ changedCount }) => getCountSubject(changedCount, 'product') },
    isMultiStepWrite: true,
    handler: async ({ context, body }) => ({ changedCount: await applySizeChart(context, body) }),
  }),
  defineRoute({
    method: 'post',
    path: '/operator/products/image-downloads',
    operationId: 'retryImageDownloads',
    summary: 'Retry failed image downloads',
    access: 'operator',
    body: productSelectionSchema,
    response: bulkResultSchema,
    auditFields: ['productIds'],
    audit: { getSubject: ({ changedCount }) => getCountSubject(changedCount, 'download') },
    handler: ({ context, body }) => ({ changedCount: retryFailedImageDownloads(context, body.productIds) }),
  }),
];
