import type { Database } from '#database/database.js';
import type { LocalizedText } from '#text/localized-text.js';
import type { Policy, PolicyName } from './policies.schema.js';

/** version defaults to the latest. */
export function findPolicy(database: Database, name: PolicyName, version?: number): Policy | undefined {
  const row = database.findRow<Omit<Policy, 'text'> & LocalizedText>(
    `SELECT version, published_at AS publishedAt, text_ar AS ar, text_en AS en FROM policy_versions
     WHERE name = @name AND version = coalesce(@version, version) ORDER BY version DESC LIMIT 1`,
    { name, version },
  );
  return (
    row && { name, version: row.version, publishedAt: row.publishedAt, text: { ar: row.ar, en: row.en } }
  );
}

export function insertPolicyVersion(database: Database, { text, ...policy }: Policy): void {
  database.insertRow(
    `INSERT INTO policy_versions (name, version, published_at, text_ar, text_en)
     VALUES (@name, @version, @publishedAt, @ar, @en)`,
    { ...policy, ...text },
  );
}

/** Records a shopper's first acceptance of the current terms. */
export function recordTermsAcceptance(database: Database, userId: string, acceptedAt: string): void {
  database.runStatement(
    `INSERT INTO terms_acceptances (user_id, version, accepted_at)
     SELECT id, (SELECT max(version) FROM policy_versions WHERE name = 'terms'), @acceptedAt FROM users
     WHERE id = @userId AND role = 'shopper' ON CONFLICT DO NOTHING`,
    { userId, acceptedAt },
  );
}
