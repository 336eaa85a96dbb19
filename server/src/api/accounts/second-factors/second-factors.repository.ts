import type { Database } from '#database/database.js';

export interface SecondFactor {
  secret: string;
  lastTimeStep: number;
  failureCount: number;
  lockedUntil: string | null;
}

export function findSecondFactor(database: Database, userId: string): SecondFactor | undefined {
  return database.findRow(
    `SELECT secret, last_time_step AS lastTimeStep, failure_count AS failureCount, locked_until AS lockedUntil
     FROM second_factors WHERE user_id = @userId`,
    { userId },
  );
}

export function saveSecondFactor(database: Database, userId: string, factor: SecondFactor): void {
  database.runStatement(
    `INSERT OR REPLACE INTO second_factors (user_id, secret, last_time_step, failure_count, locked_until)
     VALUES (@userId, @secret, @lastTimeStep, @failureCount, @lockedUntil)`,
    { userId, ...factor },
  );
}

export function deleteSecondFactor(database: Database, userId: string): void {
  database.runStatement('DELETE FROM second_factors WHERE user_id = @userId', { userId });
}
