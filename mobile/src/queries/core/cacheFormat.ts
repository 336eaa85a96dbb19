import type { DehydratedState } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

export type StoredQuery = DehydratedState['queries'][number];

type CacheMigration = (query: StoredQuery) => StoredQuery;

/** Replaces every object in query, the innermost first. */
function mapObjects(query: StoredQuery, mapObject: (value: object) => object): StoredQuery {
  return JSON.parse(JSON.stringify(query), (_key, value: unknown) =>
    typeof value === 'object' && value !== null ? mapObject(value) : value,
  ) as StoredQuery;
}

/** Product summaries, cart lines and order lines, the objects that have a title and an imageUrl, gain labelAr. */
function addArabicLabels(query: StoredQuery): StoredQuery {
  return mapObjects(query, (value) =>
    'title' in value && 'imageUrl' in value ? { labelAr: null, ...value } : value,
  );
}

interface Version2Order {
  statusHistory: { reason: string | null }[];
  lines: { variantId: string }[];
  invoice: object;
  subtotalUsd: number;
  deliveryUsd: number;
  totalUsd: number;
}

function upgradeVersion2Order(order: Version2Order): object {
  const { statusHistory, lines, subtotalUsd, deliveryUsd, totalUsd } = order;
  const lineDefaults = { isLocal: false, discountUsd: 0, returnableQty: 0, returnsOnlyIfFaulty: false };
  return {
    timeline: statusHistory.map((change) => ({
      ...change,
      kind: 'status_changed',
      reason: null,
      note: change.reason,
      isReverted: false,
    })),
    discountUsd: 0,
    isLocal: false,
    isLate: false,
    deliveryAttemptCount: 0,
    creditNotes: [],
    linkedOrderIds: [],
    linkedOrders: [],
    returnWindowDays: 0,
    returnableUntil: null,
    canReturn: false,
    returns: [],
    exchangedReturnId: null,
    ...order,
    lines: lines.map((line) => ({ id: line.variantId, ...lineDefaults, ...line })),
    invoice: { lines, subtotalUsd, discountUsd: 0, deliveryUsd, totalUsd, vat: null, ...order.invoice },
  };
}

function upgradeVersion2Cart(cart: { lines: object[] }): object {
  const lines = cart.lines.map((line) => ({ isLocal: false, returnsOnlyIfFaulty: false, ...line }));
  return { returnWindowDays: 14, separateShipments: null, ...cart, lines };
}

/** An order gains its timeline, linked orders, credit notes and returns. The cart and categories gain the return policy. */
function addOrderChanges(query: StoredQuery): StoredQuery {
  return mapObjects(query, (value) => {
    if ('statusHistory' in value) {
      return upgradeVersion2Order(value as Version2Order);
    }
    if ('lines' in value) {
      return upgradeVersion2Cart(value as { lines: object[] });
    }
    return 'sizeSupported' in value ? { returnsOnlyIfFaulty: false, ...value } : value;
  });
}

/** The user gains the fields of Sign-in details and moderation. Only registering by email gave an account a password. */
function addSignInDetails(query: StoredQuery): StoredQuery {
  return mapObjects(query, (value) =>
    'authId' in value && 'email' in value
      ? { hasPassword: value.email !== null, isNameHidden: false, acceptedTermsVersion: null, ...value }
      : value,
  );
}

/** The user gains storeId, and a store its description. */
function addSellerFields(query: StoredQuery): StoredQuery {
  return mapObjects(query, (value) => {
    if ('authId' in value) {
      return { storeId: null, ...value };
    }
    return 'maxLeadTimeDays' in value ? { description: '', ...value } : value;
  });
}

/** A product and its summary, the objects that have a store and a price, gain a rating. An order gains its coupon. */
function addRatings(query: StoredQuery): StoredQuery {
  return mapObjects(query, (value) => {
    if ('statusHistory' in value) {
      return { couponCode: null, ...value };
    }
    return 'store' in value && 'priceUsd' in value
      ? { ratingAverage: null, reviewCount: 0, ...value }
      : value;
  });
}

/**
 * The migration at index n upgrades format version n + 1. Append one when a query that is kept offline
 * changes its key or gains a required field, and never edit a released one.
 */
const CACHE_MIGRATIONS: CacheMigration[] = [
  addArabicLabels,
  addOrderChanges,
  addSignInDetails,
  addSellerFields,
  addRatings,
];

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
