import {
  productListQuerySchema,
  productListSchema,
  sizeListQuerySchema,
  sizeOptionSchema,
} from '#api/catalog/products/products.schema.js';
import { createSinglePage } from '#database/pages.js';
import { createPageSchema } from '#http/pagination.js';
import { defineRoute } from '#http/route.js';
import { searchSuggestionSchema, suggestionQuerySchema } from './search.schema.js';
import { listProducts, listSearchSuggestions, listSizeOptions } from './search.service.js';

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
  defineRoute({
    method: 'get',
    path: '/sizes',
    operationId: 'listSizes',
    summary: 'List the 60 commonest sizes in stock, to filter products by',
    access: 'public',
    queue: SEARCH_QUEUE,
    query: sizeListQuerySchema,
    needsQueue: ({ q }) => Boolean(q),
    response: createPageSchema(sizeOptionSchema),
    handler: async ({ context, query }) => createSinglePage(await listSizeOptions(context, query)),
  }),
];
