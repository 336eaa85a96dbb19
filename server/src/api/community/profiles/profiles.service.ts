import { hasUser } from '#api/accounts/users/users.repository.js';
import { deleteNotificationsBetween } from '#api/platform/notifications/notifications.repository.js';
import type { Database } from '#database/database.js';
import { ApiError, assertFound, requireFound } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import { insertBlock } from './blocks.repository.js';
import {
  countFollowedShoppers,
  deleteShopperFollow,
  insertShopperFollow,
} from './shopper-follows.repository.js';
import { findShopperProfile } from './profiles.repository.js';
import type { ShopperProfile, ViewerId } from './profiles.schema.js';
import { notifySocialEvent } from './social-notifications.service.js';

const MAX_FOLLOWED_SHOPPER_COUNT = 1000;

export function getShopperProfile(database: Database, viewerId: ViewerId, shopperId: string): ShopperProfile {
  return requireFound(findShopperProfile(database, viewerId, shopperId), `shopper ${shopperId}`);
}

export function followShopper(context: StorageContext, userId: string, shopperId: string): void {
  const { database } = context;
  if (shopperId === userId) {
    throw new ApiError('invalid_state', 'a shopper cannot follow their own account');
  }
  database.runTransaction(() => {
    if (getShopperProfile(database, userId, shopperId).isFollowed) {
      return;
    }
    if (countFollowedShoppers(database, userId) >= MAX_FOLLOWED_SHOPPER_COUNT) {
      throw new ApiError(
        'follow_limit_reached',
        `a shopper follows at most ${MAX_FOLLOWED_SHOPPER_COUNT} shoppers`,
      );
    }
    insertShopperFollow(database, userId, shopperId);
    notifySocialEvent(context, {
      action: 'follow',
      actorId: userId,
      recipientId: shopperId,
      target: `shoppers/${userId}`,
    });
  });
}

export function blockShopper(database: Database, userId: string, shopperId: string): void {
  if (shopperId === userId) {
    throw new ApiError('invalid_state', 'a shopper cannot block their own account');
  }
  database.runTransaction(() => {
    assertFound(hasUser(database, shopperId), `shopper ${shopperId}`);
    insertBlock(database, userId, shopperId);
    deleteShopperFollow(database, userId, shopperId);
    deleteShopperFollow(database, shopperId, userId);
    deleteNotificationsBetween(database, userId, shopperId);
  });
}
