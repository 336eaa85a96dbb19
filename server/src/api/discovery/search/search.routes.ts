import { productListQuerySchema, productListSchema } from '#api/catalog/products/products.schema.js';
import { createSinglePage } from '#database/pages.js';
import { createPageSchema } from '#http/pagination.js';
import { defineRoute } from '#http/route.js';
import { searchSuggestionSchema, suggestionQuerySchema } from './search.schema.js';
import { listProducts, listSearchSuggestions } from './search.service.js';

const SEARCH_QUEUE = { concurrency: 8, clientConcurrency: 1, maxClientWaitingCount: 128 };

export const searchRoutes = [
  defineRoute({
    method: 'get',
    path: '/products',
    operationId: 'listProducts',
    summary: 'List or search the products for sale',
    access: 'public',
    queue: SEARCH_QUEUE,
    query: productListQuerySchema,
    needsQueue: ({ q }) => Boolean(q),
    response: productListSchema,
    handler: ({ context, query }) => listProducts(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/search/suggestions',
    operationId: 'listSearchSuggestions',
    summary: 'List completions of a partly typed query',
    access: 'public',
    queue: SEARCH_QUEUE,
    query: suggestionQuerySchema,
    response: createPageSchema(searchSuggestionSchema),
    handler: async ({ context, query }) => createSinglePage(await listSearchSuggestions(context, query.q)),
  }),
];
