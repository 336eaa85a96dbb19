import { releaseMedia } from '#api/platform/media/media.repository.js';
import { attachMedia } from '#api/platform/media/media.service.js';
import type { Database } from '#database/database.js';
import { ApiError, requireFound } from '#http/api-error.js';
import { applyEdit, assertNoConflicts, type Edit } from '#merging/edit-conflicts.js';
import { createConflict } from '#merging/merge-values.js';
import { getStorePricing, isStorePaused } from './store-settings.repository.js';
import { findStoreById, findStoreIdByName, insertStore, updateStoreFields } from './stores.repository.js';
import { type OperatorStore, type Store, type StoreFields, storeInputSchema } from './stores.schema.js';

const LEAD_TIME_FIELDS = ['minLeadTimeDays', 'maxLeadTimeDays'] as const;

export function getStore(database: Database, storeId: string): Store {
  return requireFound(findStoreById(database, storeId), `store ${storeId}`);
}

export function addStoreSettings(database: Database, store: Store): OperatorStore {
  return {
    ...store,
    isPaused: isStorePaused(database, store.id),
    pricing: getStorePricing(database, store.id),
  };
}

export function getOperatorStore(database: Database, storeId: string): OperatorStore {
  return addStoreSettings(database, getStore(database, storeId));
}

function assertNameAvailable(database: Database, name: string, storeId?: string): void {
  const ownerId = findStoreIdByName(database, name);
  if (ownerId !== undefined && ownerId !== storeId) {
    throw new ApiError('name_taken', `another store is named "${name}"`);
  }
}

function attachLogo(database: Database, editorId: string, logoUrl: string | null): void {
  if (logoUrl !== null) {
    attachMedia(database, { url: logoUrl, ownerId: editorId, purpose: 'logo' }, 'logoUrl');
  }
}

export function createStore(database: Database, editorId: string, fields: StoreFields): Store {
  return database.runTransaction(() => {
    assertNameAvailable(database, fields.name);
    attachLogo(database, editorId, fields.logoUrl);
    return getStore(database, insertStore(database, fields));
  });
}

/** Two valid lead times can merge into an invalid range. Its ends then conflict, whoever changed them. */
function applyStoreEdit(store: Store, edit: Edit<StoreFields>): StoreFields {
  const fields = applyEdit<StoreFields>(store, edit);
  if (!storeInputSchema.safeParse(fields).success) {
    assertNoConflicts(
      LEAD_TIME_FIELDS.filter((name) => edit[name] !== store[name]).map((name) =>
        createConflict(name, edit[name], store[name]),
      ),
    );
  }
  return fields;
}

export function updateStore(
  database: Database,
  editorId: string,
  storeId: string,
  edit: Edit<StoreFields>,
): Store {
  return database.runTransaction(() => {
    const store = getStore(database, storeId);
    const { logoUrl } = store;
    const fields = applyStoreEdit(store, edit);
    assertNameAvailable(database, fields.name, storeId);
    if (fields.logoUrl !== logoUrl) {
      attachLogo(database, editorId, fields.logoUrl);
      if (logoUrl !== null) {
        releaseMedia(database, logoUrl);
      }
    }
    updateStoreFields(database, storeId, fields);
    return getStore(database, storeId);
  });
}

/** Returns the store's id. */
export function findOrCreateStore(database: Database, name: string): string {
  return database.runTransaction(
    () => findStoreIdByName(database, name) ?? insertStore(database, storeInputSchema.parse({ name })),
  );
}
