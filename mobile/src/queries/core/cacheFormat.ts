import type { DehydratedState } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

export type StoredQuery = DehydratedState['queries'][number];

type CacheMigration = (query: StoredQuery) => StoredQuery;

/** Product summaries, cart lines and order lines, the objects that have a title and an imageUrl, gain labelAr. */
function addArabicLabels(query: StoredQuery): StoredQuery {
  return JSON.parse(JSON.stringify(query), (_key, value: unknown) =>
    typeof value === 'object' && value !== null && 'title' in value && 'imageUrl' in value
      ? { labelAr: null, ...value }
      : value,
  ) as StoredQuery;
}

/**
 * The migration at index n upgrades format version n + 1. Append one when a query that is kept offline
 * changes its key or gains a required field, and never edit a released one.
 */
const CACHE_MIGRATIONS: CacheMigration[] = [addArabicLabels];

export const CACHE_FORMAT_VERSION = CACHE_MIGRATIONS.length + 1;

/** Upgrades a cache of any earlier format. A cache of a later format is read as empty. */
export function deserializeCache(json: string, migrations = CACHE_MIGRATIONS): PersistedClient {
  const {
    timestamp,
    clientState,
    formatVersion = 1,
  } = JSON.parse(json) as PersistedClient & { formatVersion?: number };
  let queries = formatVersion > migrations.length + 1 ? [] : clientState.queries;
  for (const migrateQuery of migrations.slice(formatVersion - 1)) {
    queries = queries.map(migrateQuery);
  }
  // The persister discards a cache whose buster differs from its own, which is empty.
  return { timestamp, buster: '', clientState: { mutations: [], queries } };
}
