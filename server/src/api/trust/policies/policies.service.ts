import { isDeepStrictEqual } from 'node:util';
import { getTimestamp } from '#clock.js';
import type { Database } from '#database/database.js';
import { requireFound } from '#http/api-error.js';
import { applyEdit } from '#merging/edit-conflicts.js';
import type { StorageContext } from '#storage.js';
import { findPolicy, insertPolicyVersion } from './policies.repository.js';
import type { Policy, PolicyEdit, PolicyName } from './policies.schema.js';

export function getPolicy(database: Database, name: PolicyName): Policy {
  return requireFound(findPolicy(database, name), `policy ${name}`);
}

/** Publishes a new version, unless the text is unchanged. */
export function editPolicy({ database, clock }: StorageContext, name: PolicyName, edit: PolicyEdit): Policy {
  return database.runTransaction(() => {
    const storedPolicy = getPolicy(database, name);
    const { text } = applyEdit({ text: storedPolicy.text }, edit);
    if (isDeepStrictEqual(text, storedPolicy.text)) {
      return storedPolicy;
    }
    const policy = { name, version: storedPolicy.version + 1, publishedAt: getTimestamp(clock), text };
    insertPolicyVersion(database, policy);
    return policy;
  });
}
