import type { Audience } from './audiences.js';
import type { ProductListQuery } from './products.schema.js';
import { normalizeSizeLabel } from './size-labels.js';

// A product's facets are one string, with a bar on both sides of each: `|women|size M|sale|`.
const SALE_FACET = 'sale';
const SIZE_PREFIX = 'size ';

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

export function listFacetSizes(facets: string): string[] {
  return facets
    .split('|')
    .flatMap((facet) => (facet.startsWith(SIZE_PREFIX) ? facet.slice(SIZE_PREFIX.length) : []));
}
