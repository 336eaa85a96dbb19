import { createSinglePage } from '#database/pages.js';
import { OPERATOR_SEARCH_QUEUE } from '#http/limits/fair-queue.js';
import { createPageSchema } from '#http/pagination.js';
import { defineRoute } from '#http/route.js';
import { idParamsSchema } from '#http/schemas.js';
import {
  supplierDifferenceSchema,
  supplierValueSelectionSchema,
} from '../supplier-values/supplier-values.schema.js';
import {
  listSupplierDifferences,
  restoreSupplierValues,
} from '../supplier-values/supplier-values.service.js';
import {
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
import { getProductSubject, readProductParts } from './product-audit.js';
import { productInputSchema, productUpdateSchema, variantChangesSchema } from './product-input.schema.js';
import { searchOperatorProducts } from './product-search.service.js';

export const operatorProductRoutes = [
  defineRoute({
    method: 'get',
    path: '/operator/products',
    operationId: 'listOperatorProducts',
    summary: 'List every product, newest first',
    access: 'operator',
    queue: OPERATOR_SEARCH_QUEUE,
    query: operatorProductListQuerySchema,
    needsQueue: ({ q }) => q !== '',
    response: createPageSchema(operatorProductSummarySchema),
    handler: ({ context, query }) => searchOperatorProducts(context, query),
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
    method: 'get',
    path: '/operator/products/:id/supplier-differences',
    operationId: 'listSupplierDifferences',
    summary: "List the fields in which a product differs from its supplier's file",
    access: 'operator',
    params: idParamsSchema,
    response: createPageSchema(supplierDifferenceSchema),
    handler: ({ context, params }) => createSinglePage(listSupplierDifferences(context, params.id)),
  }),
  defineRoute({
    method: 'post',
    path: '/operator/products/:id/supplier-values',
    operationId: 'restoreSupplierValues',
    summary: "Use the supplier's values",
    access: 'operator',
    params: idParamsSchema,
    body: supplierValueSelectionSchema,
    response: operatorProductSchema,
    audit: {
      getSubject: getProductSubject,
      readParts: ({ context, params }) => readProductParts(context.database, params.id),
    },
    handler({ context, params, body }) {
      restoreSupplierValues(context, params.id, body);
      return getOperatorProduct(context.database, params.id);
    },
  }),
];
