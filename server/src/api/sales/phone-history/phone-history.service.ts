import { hashWithSecretKey } from '#api/accounts/auth/hashes.js';
import type { AppContext } from '#context.js';
import {
  countEndedOrders,
  deletePhoneBlock,
  hasPhoneBlock,
  insertPhoneBlock,
} from './phone-history.repository.js';
import type { PhoneHistory } from './phone-history.schema.js';

/** The prefix keeps the hash from matching that of the phone's verification codes. */
function hashPhone(context: AppContext, phone: string): string {
  return hashWithSecretKey(context, `phone-block:${phone}`);
}

export function isPhoneBlocked(context: AppContext, phone: string): boolean {
  return hasPhoneBlock(context.database, hashPhone(context, phone));
}

export function setPhoneBlocked(context: AppContext, phone: string, isBlocked: boolean): void {
  const writeBlock = isBlocked ? insertPhoneBlock : deletePhoneBlock;
  writeBlock(context.database, hashPhone(context, phone));
}

export function getPhoneHistory(context: AppContext, phone: string): PhoneHistory {
  return { ...countEndedOrders(context.database, phone), isBlocked: isPhoneBlocked(context, phone) };
}
