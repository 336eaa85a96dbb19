import type { Database } from '#database/database.js';
import { requireFound } from '#http/api-error.js';
import {
  deleteAddressRow,
  ensureDefaultAddress,
  findAddress,
  insertAddress,
  setDefaultAddress,
  updateAddressFields,
} from './addresses.repository.js';
import type { Address, AddressInput } from './addresses.schema.js';

export function getAddress(database: Database, userId: string, addressId: string): Address {
  return requireFound(findAddress(database, userId, addressId), `address ${addressId}`);
}

export function createAddress(
  database: Database,
  userId: string,
  { isDefault, ...fields }: AddressInput,
): Address {
  return database.runTransaction(() => {
    const addressId = insertAddress(database, userId, fields);
    if (isDefault) {
      setDefaultAddress(database, userId, addressId);
    } else {
      ensureDefaultAddress(database, userId);
    }
    return getAddress(database, userId, addressId);
  });
}

/** The default moves only by making another address the default, so isDefault: false changes nothing. */
export function updateAddress(
  database: Database,
  userId: string,
  addressId: string,
  { isDefault, ...fields }: AddressInput,
): Address {
  return database.runTransaction(() => {
    updateAddressFields(database, getAddress(database, userId, addressId).id, fields);
    if (isDefault) {
      setDefaultAddress(database, userId, addressId);
    }
    return getAddress(database, userId, addressId);
  });
}

export function deleteAddress(database: Database, userId: string, addressId: string): void {
  database.runTransaction(() => {
    deleteAddressRow(database, getAddress(database, userId, addressId).id);
    ensureDefaultAddress(database, userId);
  });
}
