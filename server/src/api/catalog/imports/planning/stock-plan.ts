import { countUnpurchasedUnits } from '#api/catalog/inventory/stock.repository.js';
import type { Database } from '#database/database.js';
import { groupItems } from '#group-items.js';
import type { StockPlan } from './plan.js';
import type { VariantMatch } from './variant-matching.js';

function planUncountedStock({ imported, stored }: VariantMatch, defaultStock: number): StockPlan {
  const isAvailable = imported.stock === 'available';
  if (stored === undefined || (isAvailable && stored.stock === 0 && stored.supplierVariant?.isSoldOut)) {
    return { stock: defaultStock, supplierStock: null, isAssumed: true };
  }
  return { stock: stored.stock, supplierStock: isAvailable ? null : undefined };
}

/** Divides the supplier's count, less the units that are ordered and not yet purchased, among the variants that share it. */
function divideStock(
  database: Database,
  pool: VariantMatch[],
  supplierCount: number,
): [VariantMatch, StockPlan][] {
  const orderedCounts = pool.map(({ stored }) => (stored ? countUnpurchasedUnits(database, stored.id) : 0));
  const freeCount = orderedCounts.reduce((count, orderedCount) => count - orderedCount, supplierCount);
  return pool.map((match, index) => {
    // The shares are negative if more is ordered than the supplier has. They always sum to freeCount.
    const share = Math.floor((freeCount + pool.length - 1 - index) / pool.length);
    return [match, { stock: Math.max(0, share), supplierStock: share + (orderedCounts[index] ?? 0) }];
  });
}

/** Returns a function that gives the stock of one of matches. */
export function planStock(
  database: Database,
  matches: VariantMatch[],
  defaultStock: number,
): (match: VariantMatch) => StockPlan {
  const pools = groupItems(matches, (match) => match.imported.stockPool ?? match);
  const countedPlans = new Map(
    [...pools.values()].flatMap((pool) => {
      const { stock } = pool[0].imported;
      return typeof stock === 'number' ? divideStock(database, pool, stock) : [];
    }),
  );
  return (match) => countedPlans.get(match) ?? planUncountedStock(match, defaultStock);
}
