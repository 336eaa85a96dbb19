import type { Database } from '#database/database.js';
import type { DeviceToken } from './notifications.schema.js';

/** An installation belongs to the user who signed in on it last. */
export function upsertDeviceToken(database: Database, userId: string, deviceToken: DeviceToken): void {
  database.runStatement(
    'INSERT OR REPLACE INTO device_tokens (token, user_id, platform) VALUES (@token, @userId, @platform)',
    { userId, ...deviceToken },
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
