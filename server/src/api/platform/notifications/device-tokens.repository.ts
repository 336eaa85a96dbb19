import type { Database } from '#database/database.js';
import type { DeviceToken } from './notifications.schema.js';

const MAX_USER_DEVICE_COUNT = 20;

/** An installation belongs to the user who signed in on it last. Only a user's most recent ones are kept. */
export function upsertDeviceToken(database: Database, userId: string, deviceToken: DeviceToken): void {
  database.runStatement(
    'INSERT OR REPLACE INTO device_tokens (token, user_id, platform) VALUES (@token, @userId, @platform)',
    { userId, ...deviceToken },
  );
  database.runStatement(
    `DELETE FROM device_tokens WHERE rowid IN (
       SELECT rowid FROM device_tokens WHERE user_id = @userId ORDER BY rowid DESC LIMIT -1 OFFSET ${MAX_USER_DEVICE_COUNT})`,
    { userId },
  );
}

/** Returns whether the user had that token. */
export function deleteDeviceToken(database: Database, userId: string, token: string): boolean {
  return (
    database.runStatement('DELETE FROM device_tokens WHERE token = @token AND user_id = @userId', {
      userId,
      token,
    }) === 1
  );
}

export function deleteUserDeviceTokens(database: Database, userId: string): void {
  database.runStatement('DELETE FROM device_tokens WHERE user_id = @userId', { userId });
}
