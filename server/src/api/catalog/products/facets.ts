import type { Audience } from './audiences.js';
import type { ProductListQuery } from './products.schema.js';
import { listCommonestSizes, normalizeSizeLabel, ONE_SIZE } from './size-labels.js';

// A product's facets are one string, with a bar on both sides of each: `|women|size M|sale|`.
const SALE_FACET = 'sale';
const SIZE_PREFIX = 'size ';
const MAX_SIZE_OPTION_COUNT = 60;

/** The size filter's options come from this many products. */
export const SIZE_SAMPLE_PRODUCT_COUNT = 2000;

export function buildFacets(
  audience: Audience | undefined,
  sizesInStock: string[],
  isOnSale: boolean,
): string {
  const audiences = audience === 'unisex' ? ['women', 'men'] : [audience ?? []].flat();
  const sizes = new Set(sizesInStock.map((size) => SIZE_PREFIX + normalizeSizeLabel(size)));
  return ['', ...audiences, ...sizes, ...(isOnSale ? [SALE_FACET] : []), ''].join('|');
}

/** Returns the substrings that a product's facets must all contain. */
export function listRequiredFacets({
  audience,
  size,
  isOnSale,
}: Pick<ProductListQuery, 'audience' | 'size' | 'isOnSale'>): string[] {
  return [audience, size && SIZE_PREFIX + normalizeSizeLabel(size), isOnSale && SALE_FACET].flatMap(
    (facet) => (facet ? `|${facet}|` : []),
  );
}

/** Lists the commonest sizes among some products' facets, in display order. */
export function listFacetSizes(productFacets: string[]): string[] {
  const countsBySize = new Map<string, number>();
  for (const facet of productFacets
    .join('')
    .split('|')
    .filter((facet) => facet.startsWith(SIZE_PREFIX))) {
    const size = facet.slice(SIZE_PREFIX.length);
    countsBySize.set(size, (countsBySize.get(size) ?? 0) + 1);
  }
  countsBySize.delete(ONE_SIZE);
  return listCommonestSizes(countsBySize, MAX_SIZE_OPTION_COUNT);
}
