import type { Database } from '#database/database.js';
import type { AuthenticatedUser, Role } from '#roles.js';
import { MEMBER_STORE_ID_SQL } from '../users/users.repository.js';

export interface TokenPairRow {
  id: number;
  userId: string;
  role: Role;
  sessionId: string;
  storeId: string | null;
  isRotationPending: number;
}

interface NewTokenPair {
  userId: string;
  sessionId: string;
  accessTokenHash: string;
  refreshTokenHash: string;
  accessExpiresAt: string;
  refreshExpiresAt: string;
  isRotationPending: boolean;
}

const SELECT_TOKEN_PAIR_SQL = `
  SELECT token_pairs.id, CAST(user_id AS TEXT) AS userId, role, session_id AS sessionId,
    is_rotation_pending AS isRotationPending, ${MEMBER_STORE_ID_SQL} AS storeId
  FROM token_pairs JOIN users ON users.id = user_id`;

export function insertTokenPair(database: Database, pair: NewTokenPair): void {
  database.insertRow(
    `INSERT INTO token_pairs (user_id, session_id, access_token_hash, refresh_token_hash, access_expires_at,
       refresh_expires_at, is_rotation_pending)
     VALUES (@userId, @sessionId, @accessTokenHash, @refreshTokenHash, @accessExpiresAt, @refreshExpiresAt,
       @isRotationPending)`,
    { ...pair, isRotationPending: Number(pair.isRotationPending) },
  );
}

export function findPairByAccessToken(
  database: Database,
  tokenHash: string,
  now: string,
): TokenPairRow | undefined {
  return database.findRow<TokenPairRow>(
    `${SELECT_TOKEN_PAIR_SQL} WHERE access_token_hash = @tokenHash AND access_expires_at > @now`,
    { tokenHash, now },
  );
}

export function findPairByRefreshToken(
  database: Database,
  tokenHash: string,
  now: string,
): TokenPairRow | undefined {
  return database.findRow<TokenPairRow>(
    `${SELECT_TOKEN_PAIR_SQL} WHERE refresh_token_hash = @tokenHash AND refresh_expires_at > @now`,
    { tokenHash, now },
  );
}

/** Makes pair the only one of its session. */
export function completeRotation(database: Database, pair: TokenPairRow): void {
  database.runTransaction(() => {
    database.runStatement('DELETE FROM token_pairs WHERE session_id = @sessionId AND id <> @id', pair);
    database.runStatement('UPDATE token_pairs SET is_rotation_pending = 0 WHERE id = @id', pair);
  });
}

export function deleteSession(database: Database, sessionId: string): void {
  database.runStatement('DELETE FROM token_pairs WHERE session_id = @sessionId', { sessionId });
}

export function deleteUserSessions(database: Database, userId: string): void {
  database.runStatement('DELETE FROM token_pairs WHERE user_id = @userId', { userId });
}

export function deleteOtherSessions(database: Database, { id, sessionId }: AuthenticatedUser): void {
  database.runStatement('DELETE FROM token_pairs WHERE user_id = @id AND session_id <> @sessionId', {
    id,
    sessionId,
  });
}

export function deleteExpiredTokenPairs(database: Database, now: string): void {
  database.runStatement('DELETE FROM token_pairs WHERE refresh_expires_at <= @now', { now });
}

/** Keeps the user's maxCount newest pairs. */
export function trimUserTokenPairs(database: Database, userId: string, maxCount: number): void {
  database.runStatement(
    `DELETE FROM token_pairs WHERE id IN (
       SELECT id FROM token_pairs WHERE user_id = @userId ORDER BY id DESC LIMIT -1 OFFSET @maxCount)`,
    { userId, maxCount },
  );
}
