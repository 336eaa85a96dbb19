import type { ProductFilters } from '../../queries/products';

// The first of these that is set says what the list is of, and the others narrow it.
const SCOPE_NAMES = ['q', 'categoryId', 'storeId'] as const;
const FACET_NAMES = ['size', 'audience', 'isLocal', 'isOnSale', 'minPriceUsd', 'maxPriceUsd'] as const;

function listActiveFilterNames(filters: ProductFilters): (keyof ProductFilters)[] {
  const isSet = (name: keyof ProductFilters): boolean => filters[name] !== undefined;
  return [...SCOPE_NAMES.filter(isSet).slice(1), ...FACET_NAMES.filter(isSet)];
}

/** A price range counts once. */
export function countActiveFilters(filters: ProductFilters): number {
  const hasPriceRange = filters.minPriceUsd !== undefined && filters.maxPriceUsd !== undefined;
  return listActiveFilterNames(filters).length - Number(hasPriceRange);
}

/** Returns the change that removes every filter. */
export function createClearingChange(filters: ProductFilters): ProductFilters {
  return Object.fromEntries(listActiveFilterNames(filters).map((name) => [name, undefined]));
}
