import type { StorageContext } from '../../storage.js';
import { deleteUserSessions } from '../auth/sessions.repository.js';
import { deleteUserDeviceTokens } from '../notifications/device-tokens.repository.js';
import { cancelPlacedOrders } from '../orders/order-status.service.js';

/** Call it inside a transaction. It signs the user out everywhere and cancels the orders that are not yet confirmed. */
export function deactivateAccount(context: StorageContext, userId: string): void {
  deleteUserSessions(context.database, userId);
  deleteUserDeviceTokens(context.database, userId);
  cancelPlacedOrders(context, userId);
}
