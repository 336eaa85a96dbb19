import { deleteUserSessions } from '#api/accounts/auth/sessions.repository.js';
import { deleteUserDeviceTokens } from '#api/platform/notifications/device-tokens.repository.js';
import { cancelPlacedOrders } from '#api/sales/order-status/order-status.service.js';
import type { StorageContext } from '#storage.js';

/** Call it inside a transaction. It signs the user out everywhere and cancels the orders that are not yet confirmed. */
export function deactivateAccount(context: StorageContext, userId: string): void {
  deleteUserSessions(context.database, userId);
  deleteUserDeviceTokens(context.database, userId);
  cancelPlacedOrders(context, userId);
}
