import type { Database } from '#database/database.js';
import { buildUserIsVisibleSql, WITH_BLOCKED_USERS_SQL } from './blocks.repository.js';
import type { ShopperProfile, ViewerId } from './profiles.schema.js';

const MAX_SUGGESTION_COUNT = 10;
const RECENT_POST_COUNT = 500;

interface ProfileRow extends Omit<ShopperProfile, 'id' | 'isFollowed'> {
  id: number;
  isFollowed: number;
}

const PROFILE_COLUMNS_SQL = `
  users.id, iif(users.id = @viewerId, display_name, public_name) AS displayName,
  (SELECT count(*) FROM shopper_follows WHERE followed_id = users.id) AS followerCount,
  (SELECT count(*) FROM shopper_follows WHERE follower_id = users.id) AS followingCount,
  (SELECT count(*) FROM posts WHERE author_id = users.id AND (hidden = 0 OR author_id = @viewerId)) AS postCount,
  EXISTS (SELECT 1 FROM shopper_follows WHERE follower_id = @viewerId AND followed_id = users.id) AS isFollowed`;

function mapProfileRow(row: ProfileRow): ShopperProfile {
  return { ...row, id: String(row.id), isFollowed: row.isFollowed === 1 };
}

/** A guest finds only the shoppers whose names are already public, on a post or a comment. */
export function findShopperProfile(
  database: Database,
  viewerId: ViewerId,
  shopperId: string,
): ShopperProfile | undefined {
  const row = database.findRow<ProfileRow>(
    `${WITH_BLOCKED_USERS_SQL}
     SELECT ${PROFILE_COLUMNS_SQL} FROM users
     WHERE id = @shopperId AND ${buildUserIsVisibleSql('users.id')} AND (
       @viewerId IS NOT NULL
       OR EXISTS (SELECT 1 FROM posts WHERE author_id = users.id AND hidden = 0)
       OR EXISTS (SELECT 1 FROM comments WHERE author_id = users.id AND hidden = 0)
     )`,
    { viewerId, shopperId },
  );
  return row && mapProfileRow(row);
}

export function listSuggestedShoppers(database: Database, viewerId: ViewerId): ShopperProfile[] {
  const rows = database.listRows<ProfileRow>(
    `${WITH_BLOCKED_USERS_SQL},
       recent_posts AS (SELECT author_id, like_count FROM posts WHERE hidden = 0 ORDER BY id DESC LIMIT ${RECENT_POST_COUNT}),
       suggestions AS (
         SELECT id, count(*) + sum(like_count) AS score FROM recent_posts CROSS JOIN users ON id = author_id
         WHERE id IS NOT @viewerId AND ${buildUserIsVisibleSql('users.id')}
           AND id NOT IN (SELECT followed_id FROM shopper_follows WHERE follower_id = @viewerId)
         GROUP BY id ORDER BY score DESC, id LIMIT ${MAX_SUGGESTION_COUNT}
       )
     SELECT ${PROFILE_COLUMNS_SQL} FROM suggestions CROSS JOIN users USING (id) ORDER BY score DESC, users.id`,
    { viewerId },
  );
  return rows.map(mapProfileRow);
}
