import type { StorageContext } from '../../storage.js';
import { listProductSummaries, listProductSummariesByIds } from '../products/product-summaries.repository.js';
import type { ProductList, ProductListQuery } from '../products/products.schema.js';
import type { SearchSuggestion } from './search.schema.js';

export function listProducts({ database }: StorageContext, query: ProductListQuery): Promise<ProductList> {
  if (query.q === undefined || query.q === '') {
    return Promise.resolve({ ...listProductSummaries(database, query), interpretation: null });
  }
  const rows = database.listRows<{ id: number }>(
    `SELECT id FROM products WHERE is_listed = 1 AND instr(lower(title_en || title_ar), lower(@q)) LIMIT @limit`,
    { q: query.q, limit: query.limit },
  );
  const items = listProductSummariesByIds(
    database,
    rows.map((row) => row.id),
  );
  return Promise.resolve({ items, nextCursor: null, interpretation: null });
}

export async function listSearchSuggestions(context: StorageContext, q: string): Promise<SearchSuggestion[]> {
  const { items } = await listProducts(context, { q, limit: 8, sort: 'relevance' });
  return items.map(({ title }) => ({ text: title.en || title.ar }));
}
