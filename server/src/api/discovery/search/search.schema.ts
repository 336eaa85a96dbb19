import { z } from 'zod';
import { searchTextSchema } from '#api/catalog/products/products.schema.js';

export const suggestionQuerySchema = z.object({ q: searchTextSchema });

export const searchSuggestionSchema = z.object({ text: z.string() }).meta({ id: 'SearchSuggestion' });
export type SearchSuggestion = z.infer<typeof searchSuggestionSchema>;
