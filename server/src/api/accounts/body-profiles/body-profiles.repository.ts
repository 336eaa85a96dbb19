import type { Database } from '#database/database.js';
import type { BodyProfile, BodyProfileInput } from './body-profiles.schema.js';

const PROFILE_COLUMNS_SQL = `
  CAST(user_id AS TEXT) AS userId, height_cm AS heightCm, weight_kg AS weightKg, chest_cm AS chestCm,
  waist_cm AS waistCm, hips_cm AS hipsCm, inseam_cm AS inseamCm, foot_cm AS footCm, unit_pref AS unitPref,
  updated_at AS updatedAt`;

export function findBodyProfile(database: Database, userId: string): BodyProfile | undefined {
  return database.findRow<BodyProfile>(
    `SELECT ${PROFILE_COLUMNS_SQL} FROM body_profiles WHERE user_id = @userId`,
    { userId },
  );
}

export function upsertBodyProfile(
  database: Database,
  userId: string,
  input: BodyProfileInput,
  updatedAt: string,
): BodyProfile {
  return database.getRow<BodyProfile>(
    `INSERT OR REPLACE INTO body_profiles (user_id, height_cm, weight_kg, chest_cm, waist_cm, hips_cm, inseam_cm,
       foot_cm, unit_pref, updated_at)
     VALUES (@userId, @heightCm, @weightKg, @chestCm, @waistCm, @hipsCm, @inseamCm, @footCm, @unitPref, @updatedAt)
     RETURNING ${PROFILE_COLUMNS_SQL}`,
    { ...input, userId, updatedAt },
  );
}

export function deleteBodyProfile(database: Database, userId: string): void {
  database.runStatement('DELETE FROM body_profiles WHERE user_id = @userId', { userId });
}
