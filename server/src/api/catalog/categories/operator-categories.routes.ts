import { z } from 'zod';
import { defineRoute } from '#http/route.js';
import {
  categoryEditSchema,
  categoryIdSchema,
  categoryInputSchema,
  categorySchema,
} from './categories.schema.js';
import { createCategory, getCategory, updateCategory } from './categories.service.js';

export const operatorCategoryRoutes = [
  defineRoute({
    method: 'post',
    path: '/operator/categories',
    operationId: 'createCategory',
    summary: 'Create a category',
    access: 'operator',
    body: categoryInputSchema,
    response: categorySchema,
    auditFields: ['name'],
    audit: { getSubject: ({ name }) => name.en },
    handler: ({ context, body }) => createCategory(context.database, body),
    idempotency: {
      getRecordId: ({ id }) => id,
      replayRequest: ({ context }, id) => getCategory(context.database, id),
    },
  }),
  defineRoute({
    method: 'put',
    path: '/operator/categories/:id',
    operationId: 'updateCategory',
    summary: 'Edit a category',
    access: 'operator',
    params: z.object({ id: categoryIdSchema }),
    body: categoryEditSchema,
    response: categorySchema,
    auditFields: ['name', 'sizeSupported'],
    audit: {
      getSubject: ({ name }) => name.en,
      readParts: ({ context, params }) => [{ values: getCategory(context.database, params.id) }],
    },
    handler: ({ context, params, body }) => updateCategory(context, params.id, body),
  }),
];
