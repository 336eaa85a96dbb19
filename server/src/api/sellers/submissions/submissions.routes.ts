import { operatorProductSchema } from '#api/catalog/operator-products/operator-products.schema.js';
import { getOperatorProduct } from '#api/catalog/operator-products/operator-products.service.js';
import { getProductSubject } from '#api/catalog/operator-products/product-audit.js';
import { createPageSchema, pageQuerySchema } from '#http/pagination.js';
import { defineRoute } from '#http/route.js';
import { idParamsSchema } from '#http/schemas.js';
import {
  productApprovalSchema,
  productRejectionSchema,
  productSubmissionSchema,
} from './submissions.schema.js';
import { approveProduct, listProductSubmissions, rejectProduct } from './submissions.service.js';

export const submissionRoutes = [
  defineRoute({
    method: 'get',
    path: '/operator/product-submissions',
    operationId: 'listProductSubmissions',
    summary: "List sellers' products and changes that wait for approval, oldest first",
    access: 'operator',
    query: pageQuerySchema,
    response: createPageSchema(productSubmissionSchema),
    handler: ({ context, query }) => listProductSubmissions(context.database, query),
  }),
  defineRoute({
    method: 'post',
    path: '/operator/products/:id/approve',
    operationId: 'approveProduct',
    summary: "Approve a seller's product or change",
    access: 'operator',
    params: idParamsSchema,
    body: productApprovalSchema,
    response: operatorProductSchema,
    audit: { getSubject: getProductSubject },
    handler: ({ context, params, body }) => approveProduct(context, params.id, body),
    idempotency: { replayRequest: ({ context, params }) => getOperatorProduct(context.database, params.id) },
  }),
  defineRoute({
    method: 'post',
    path: '/operator/products/:id/reject',
    operationId: 'rejectProduct',
    summary: "Reject a seller's product or change",
    access: 'operator',
    params: idParamsSchema,
    body: productRejectionSchema,
    response: operatorProductSchema,
    auditFields: ['note'],
    audit: { getSubject: getProductSubject },
    handler: ({ context, params, body }) => rejectProduct(context, params.id, body),
    idempotency: { replayRequest: ({ context, params }) => getOperatorProduct(context.database, params.id) },
  }),
];
