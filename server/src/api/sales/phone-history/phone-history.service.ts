import { hashWithSecretKey, type SecretKeyContext } from '#api/accounts/auth/hashes.js';
import type { Database } from '#database/database.js';
import {
  countEndedOrders,
  deletePhoneBlock,
  hasPhoneBlock,
  insertPhoneBlock,
} from './phone-history.repository.js';
import type { PhoneHistory } from './phone-history.schema.js';

export type PhoneHistoryContext = SecretKeyContext & { database: Database };

/** The prefix keeps the hash from matching that of the phone's verification codes. */
function hashPhone(context: PhoneHistoryContext, phone: string): string {
  return hashWithSecretKey(context, `phone-block:${phone}`);
}

export function isPhoneBlocked(context: PhoneHistoryContext, phone: string): boolean {
  return hasPhoneBlock(context.database, hashPhone(context, phone));
}

export function setPhoneBlocked(context: PhoneHistoryContext, phone: string, isBlocked: boolean): void {
  const writeBlock = isBlocked ? insertPhoneBlock : deletePhoneBlock;
  writeBlock(context.database, hashPhone(context, phone));
}

export function getPhoneHistory(context: PhoneHistoryContext, phone: string): PhoneHistory {
  return { ...countEndedOrders(context.database, phone), isBlocked: isPhoneBlocked(context, phone) };
}
