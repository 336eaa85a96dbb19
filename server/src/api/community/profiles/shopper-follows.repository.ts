import type { Database } from '#database/database.js';

export function insertShopperFollow(database: Database, followerId: string, followedId: string): void {
  database.runStatement(
    'INSERT INTO shopper_follows (follower_id, followed_id) VALUES (@followerId, @followedId) ON CONFLICT DO NOTHING',
    { followerId, followedId },
  );
}

export function deleteShopperFollow(database: Database, followerId: string, followedId: string): void {
  database.runStatement(
    'DELETE FROM shopper_follows WHERE follower_id = @followerId AND followed_id = @followedId',
    { followerId, followedId },
  );
}

export function countFollowedShoppers(database: Database, followerId: string): number {
  return database.countRows(
    'SELECT count(*) AS rowCount FROM shopper_follows WHERE follower_id = @followerId',
    { followerId },
  );
}
