import { updateOperatorProduct } from '#api/catalog/operator-products/operator-products.service.js';
import { getStoredProduct } from '#api/catalog/product-writer/product-writer.service.js';
import {
  isProductTakenDown,
  updateProductTakenDown,
} from '#api/catalog/product-writer/stored-products.repository.js';
import { listStoreMembers } from '#api/catalog/stores/store-members.repository.js';
import type { Database } from '#database/database.js';
import type { StorageContext } from '#storage.js';
import type { Takedown } from './takedowns.schema.js';

export function getTakedown(database: Database, productId: string): Takedown {
  const { storeId, fields } = getStoredProduct(database, productId);
  if (fields.active || listStoreMembers(database, storeId).length === 0) {
    return { state: 'none' };
  }
  return { state: isProductTakenDown(database, productId) ? 'taken_down' : 'paused' };
}

/** Also switches the product off, because its seller may have resumed it since the operator looked. */
export function takeDownProduct(context: StorageContext, productId: string): Takedown {
  const { database } = context;
  return database.runTransaction(() => {
    updateOperatorProduct(context, productId, { active: false });
    updateProductTakenDown(database, productId, true);
    return getTakedown(database, productId);
  });
}
