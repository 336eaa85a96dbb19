import { createPageSchema, createSinglePage } from '#http/pagination.js';
import { defineRoute } from '#http/route.js';
import { searchSuggestionSchema, suggestionQuerySchema } from './search.schema.js';
import { listSearchSuggestions } from './search.service.js';

export const searchRoutes = [
  defineRoute({
    method: 'get',
    path: '/search/suggestions',
    operationId: 'listSearchSuggestions',
    summary: 'List completions of a partly typed query',
    access: 'public',
    query: suggestionQuerySchema,
    response: createPageSchema(searchSuggestionSchema),
    handler: async ({ context, query }) => createSinglePage(await listSearchSuggestions(context, query.q)),
  }),
];
