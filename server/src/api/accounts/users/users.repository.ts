import { randomUUID } from 'node:crypto';
import type { Database } from '#database/database.js';
import { encodeOptionalBoolean } from '#database/sql.js';
import type { Role } from '#roles.js';
import type { Locale } from '#text/localized-text.js';
import type { User, UserUpdate } from './users.schema.js';

interface UserRow extends Omit<User, 'id' | 'isNameHidden' | 'hasPassword' | 'notificationSettings'> {
  id: number;
  isNameHidden: number;
  hasPassword: number;
  notifyOrders: number;
  notifyOffers: number;
  notifySocial: number;
}

export interface Credentials {
  userId: string;
  passwordHash: string | null;
  suspendedAt: string | null;
}

export interface NewUser {
  role: Role;
  displayName: string;
  locale: Locale;
  email: string | null;
  phone: string | null;
  passwordHash: string | null;
  createdAt: string;
}

export const MEMBER_STORE_ID_SQL =
  '(SELECT CAST(store_id AS TEXT) FROM store_members WHERE store_members.user_id = users.id)';

const SELECT_CREDENTIALS_SQL = `
  SELECT CAST(id AS TEXT) AS userId, password_hash AS passwordHash, suspended_at AS suspendedAt FROM users`;

export function insertUser(database: Database, user: NewUser): string {
  return database.insertRow(
    `INSERT INTO users (auth_id, role, display_name, locale, email, phone, password_hash, created_at)
     VALUES (@authId, @role, @displayName, @locale, @email, @phone, @passwordHash, @createdAt)`,
    { ...user, authId: randomUUID() },
  );
}

export function getUser(database: Database, userId: string): User {
  const { id, notifyOrders, notifyOffers, notifySocial, ...fields } = database.getRow<UserRow>(
    `SELECT id, auth_id AS authId, role, display_name AS displayName, locale, email, phone,
       is_name_hidden AS isNameHidden, password_hash IS NOT NULL AS hasPassword,
       (SELECT max(version) FROM terms_acceptances WHERE user_id = users.id) AS acceptedTermsVersion,
       notify_orders AS notifyOrders, notify_offers AS notifyOffers, notify_social AS notifySocial,
       created_at AS createdAt, deletion_requested_at AS deletionRequestedAt, ${MEMBER_STORE_ID_SQL} AS storeId
     FROM users WHERE id = @userId`,
    { userId },
  );
  return {
    id: String(id),
    ...fields,
    isNameHidden: fields.isNameHidden === 1,
    hasPassword: fields.hasPassword === 1,
    notificationSettings: {
      orders: notifyOrders === 1,
      offers: notifyOffers === 1,
      social: notifySocial === 1,
    },
  };
}

export function hasUser(database: Database, userId: string): boolean {
  return database.findRow('SELECT 1 FROM users WHERE id = @userId', { userId }) !== undefined;
}

export function getCredentials(database: Database, userId: string): Credentials {
  return database.getRow<Credentials>(`${SELECT_CREDENTIALS_SQL} WHERE id = @userId`, { userId });
}

export function findCredentialsByEmail(database: Database, email: string): Credentials | undefined {
  return database.findRow<Credentials>(`${SELECT_CREDENTIALS_SQL} WHERE email = @email`, { email });
}

export function findCredentialsByPhone(database: Database, phone: string): Credentials | undefined {
  return database.findRow<Credentials>(`${SELECT_CREDENTIALS_SQL} WHERE phone = @phone`, { phone });
}

export function updateUser(database: Database, userId: string, update: UserUpdate): void {
  database.runStatement(
    `UPDATE users SET
       display_name = coalesce(@displayName, display_name),
       locale = coalesce(@locale, locale),
       notify_orders = coalesce(@orders, notify_orders),
       notify_offers = coalesce(@offers, notify_offers),
       notify_social = coalesce(@social, notify_social)
     WHERE id = @userId`,
    {
      userId,
      displayName: update.displayName,
      locale: update.locale,
      orders: encodeOptionalBoolean(update.notificationSettings?.orders),
      offers: encodeOptionalBoolean(update.notificationSettings?.offers),
      social: encodeOptionalBoolean(update.notificationSettings?.social),
    },
  );
}

export function updateUserPhone(database: Database, userId: string, phone: string | null): void {
  database.runStatement('UPDATE users SET phone = @phone WHERE id = @userId', { userId, phone });
}

export function updateUserEmail(database: Database, userId: string, email: string | null): void {
  database.runStatement('UPDATE users SET email = @email WHERE id = @userId', { userId, email });
}

export function setNameHidden(database: Database, userId: string, isHidden: boolean): void {
  database.runStatement('UPDATE users SET is_name_hidden = @isHidden WHERE id = @userId', {
    userId,
    isHidden: Number(isHidden),
  });
}

export function updatePasswordHash(database: Database, userId: string, passwordHash: string): void {
  database.runStatement('UPDATE users SET password_hash = @passwordHash WHERE id = @userId', {
    userId,
    passwordHash,
  });
}

/** Returns the user's id, or undefined if no operator has that email. */
export function demoteOperator(database: Database, email: string): string | undefined {
  return database.findRow<{ id: string }>(
    `UPDATE users SET role = 'shopper', was_operator = 1, display_name = ''
     WHERE email = @email AND role = 'operator' RETURNING CAST(id AS TEXT) AS id`,
    { email },
  )?.id;
}

/** Returns the user's id, or undefined unless email belongs to a demoted operator whose account is not deleted. */
export function restoreOperator(
  database: Database,
  operator: Pick<NewUser, 'email' | 'displayName' | 'passwordHash'>,
): string | undefined {
  return database.findRow<{ id: string }>(
    `UPDATE users SET role = 'operator', was_operator = 0, password_hash = @passwordHash, suspended_at = NULL,
       display_name = @displayName, is_name_hidden = 0
     WHERE email = @email AND was_operator = 1 AND deletion_requested_at IS NULL RETURNING CAST(id AS TEXT) AS id`,
    operator,
  )?.id;
}
