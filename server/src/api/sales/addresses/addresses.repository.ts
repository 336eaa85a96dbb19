import type { Database } from '#database/database.js';
import { createPage, getPageBounds, type Page, type PageQuery } from '#database/pages.js';
import type { Address, AddressFields } from './addresses.schema.js';

interface AddressRow extends AddressFields {
  id: number;
  isDefault: number;
}

const SELECT_ADDRESS_SQL = `
  SELECT id, recipient_name AS recipientName, governorate, city, street, building, floor, landmark, phone,
    is_default AS isDefault
  FROM addresses WHERE user_id = @userId`;

function mapAddressRow(row: AddressRow): Address {
  return { ...row, id: String(row.id), isDefault: row.isDefault === 1 };
}

export function listAddresses(database: Database, userId: string, query: PageQuery): Page<Address> {
  const rows = database.listRows<AddressRow>(
    `${SELECT_ADDRESS_SQL} AND id < @beforeId ORDER BY id DESC LIMIT @limit + 1`,
    { userId, ...getPageBounds(query) },
  );
  return createPage(rows, query.limit, mapAddressRow);
}

export function findAddress(database: Database, userId: string, addressId: string): Address | undefined {
  const row = database.findRow<AddressRow>(`${SELECT_ADDRESS_SQL} AND id = @addressId`, {
    userId,
    addressId,
  });
  return row && mapAddressRow(row);
}

export function insertAddress(database: Database, userId: string, fields: AddressFields): string {
  return database.insertRow(
    `INSERT INTO addresses (user_id, recipient_name, governorate, city, street, building, floor, landmark, phone)
     VALUES (@userId, @recipientName, @governorate, @city, @street, @building, @floor, @landmark, @phone)`,
    { userId, ...fields },
  );
}

export function updateAddressFields(database: Database, addressId: string, fields: AddressFields): void {
  database.runStatement(
    `UPDATE addresses SET recipient_name = @recipientName, governorate = @governorate, city = @city, street = @street,
       building = @building, floor = @floor, landmark = @landmark, phone = @phone
     WHERE id = @addressId`,
    { addressId, ...fields },
  );
}

export function deleteAddressRow(database: Database, addressId: string): void {
  database.runStatement('DELETE FROM addresses WHERE id = @addressId', { addressId });
}

export function setDefaultAddress(database: Database, userId: string, addressId: string): void {
  database.assertInTransaction();
  database.runStatement('UPDATE addresses SET is_default = 0 WHERE user_id = @userId AND is_default = 1', {
    userId,
  });
  database.runStatement('UPDATE addresses SET is_default = 1 WHERE id = @addressId', { addressId });
}

/** Makes the newest address the default if the user has none. */
export function ensureDefaultAddress(database: Database, userId: string): void {
  database.runStatement(
    `UPDATE addresses SET is_default = 1
     WHERE id = (SELECT max(id) FROM addresses WHERE user_id = @userId)
       AND NOT EXISTS (SELECT 1 FROM addresses WHERE user_id = @userId AND is_default = 1)`,
    { userId },
  );
}
