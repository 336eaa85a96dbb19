import { getSettings } from '#api/accounts/settings/settings.repository.js';
import { isStorePaused } from '#api/catalog/stores/store-settings.repository.js';
import { storeInputSchema } from '#api/catalog/stores/stores.schema.js';
import { getStore, updateStore } from '#api/catalog/stores/stores.service.js';
import { getListedWords } from '#api/trust/screening/listed-words.repository.js';
import { findHold } from '#api/trust/screening/screening.js';
import type { Database } from '#database/database.js';
import { ApiError } from '#http/api-error.js';
import { parseInput } from '#http/parse-input.js';
import { applyEdit } from '#merging/edit-conflicts.js';
import type { Seller } from '#roles.js';
import { countLinesToPrepare } from '../seller-lines/seller-lines.repository.js';
import { countRejectedSubmissions } from '../submissions/submissions.repository.js';
import { getSellerTerms, updateSellerTerms } from './seller-accounts.repository.js';
import type { SellerStore, SellerStoreEdit } from './seller-accounts.schema.js';

export function getSellerStore(database: Database, storeId: string): SellerStore {
  const terms = getSellerTerms(database, storeId);
  return {
    ...getStore(database, storeId),
    ...terms,
    commissionPercent: terms.commissionPercent ?? getSettings(database).commissionPercent,
    isPaused: isStorePaused(database, storeId),
    lineToPrepareCount: countLinesToPrepare(database, storeId),
    rejectedProductCount: countRejectedSubmissions(database, storeId),
  };
}

/** A description is published without approval, so text that would hold a post is refused. */
function assertPublishable(database: Database, description: string): void {
  const hold = findHold(description, getListedWords(database));
  if (hold !== null) {
    throw new ApiError('text_not_allowed', `description holds "${hold.match}" (${hold.reason})`);
  }
}

export function editSellerStore(
  database: Database,
  { id: userId, storeId }: Seller,
  edit: SellerStoreEdit,
): SellerStore {
  return database.runTransaction(() => {
    const store = getSellerStore(database, storeId);
    const { pickupAddress, pickupPhone, ...fields } = applyEdit(store, edit);
    if (fields.description !== store.description) {
      assertPublishable(database, fields.description);
    }
    updateStore(database, userId, storeId, parseInput(storeInputSchema, fields));
    updateSellerTerms(database, storeId, { pickupAddress, pickupPhone });
    return getSellerStore(database, storeId);
  });
}
