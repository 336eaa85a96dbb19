import { deleteUserSessions } from '#api/accounts/auth/sessions.repository.js';
import { getUser } from '#api/accounts/users/users.repository.js';
import { discardShopperReports } from '#api/community/moderation/reports.service.js';
import { deleteUserDeviceTokens } from '#api/platform/notifications/device-tokens.repository.js';
import { deleteActorNotifications } from '#api/platform/notifications/notifications.repository.js';
import { cancelPlacedOrders } from '#api/sales/order-status/order-status.service.js';
import { pauseUnattendedStore } from '#api/sellers/seller-accounts/seller-accounts.service.js';
import type { StorageContext } from '#storage.js';

/**
 * Deletes the user's sessions, device tokens, pending reports and mentions in notifications, cancels the orders in
 * status placed, and pauses a store that has no other active member.
 */
export function deactivateAccount(context: StorageContext, userId: string): void {
  context.database.assertInTransaction();
  deleteUserSessions(context.database, userId);
  deleteUserDeviceTokens(context.database, userId);
  deleteActorNotifications(context.database, userId);
  discardShopperReports(context, userId);
  cancelPlacedOrders(context, userId);
  const { storeId } = getUser(context.database, userId);
  if (storeId !== null) {
    pauseUnattendedStore(context, storeId);
  }
}
