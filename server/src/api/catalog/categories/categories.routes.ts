import { createSinglePage } from '#database/pages.js';
import { createPageSchema } from '#http/pagination.js';
import { defineRoute } from '#http/route.js';
import { listCategories } from './categories.repository.js';
import { categorySchema } from './categories.schema.js';

export const categoryRoutes = [
  defineRoute({
    method: 'get',
    path: '/categories',
    operationId: 'listCategories',
    summary: 'List the whole category tree',
    access: 'public',
    response: createPageSchema(categorySchema),
    handler: ({ context }) => createSinglePage(listCategories(context.database)),
  }),
];
