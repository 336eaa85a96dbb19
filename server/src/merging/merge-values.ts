import { isDeepStrictEqual } from 'node:util';
import { isPlainObject } from '#objects.js';

export interface Versions<Value> {
  /** What the editor started from. */
  base: Value;
  submitted: Value;
  stored: Value;
}

/** A field that the editor and another writer changed to different values. */
export interface Conflict {
  path: string;
  /** The field's path in base, which differs from path if its list item has another index there. */
  basePath: string;
  submittedValue: unknown;
  storedValue: unknown;
}

export interface Merge<Value> {
  /** Holds the submitted value wherever there is a conflict. */
  value: Value;
  conflicts: Conflict[];
}

export function createConflict(path: string, submitted: unknown, stored: unknown): Conflict {
  return { path, basePath: path, submittedValue: submitted ?? null, storedValue: stored ?? null };
}

function mergeMembers(versions: Versions<Record<string, unknown>>, path: string): Merge<object> {
  const base = new Map(Object.entries(versions.base));
  const submitted = new Map(Object.entries(versions.submitted));
  const stored = new Map(Object.entries(versions.stored));
  const members = new Map<string, unknown>();
  const conflicts: Conflict[] = [];
  for (const name of new Set([...submitted.keys(), ...stored.keys()])) {
    const merge = mergeValues(
      { base: base.get(name), submitted: submitted.get(name), stored: stored.get(name) },
      path === '' ? name : `${path}.${name}`,
    );
    if (merge.value !== undefined) {
      members.set(name, merge.value);
    }
    conflicts.push(...merge.conflicts);
  }
  return { value: Object.fromEntries(members), conflicts };
}

/** A three-way merge. Objects are merged member by member; anything else, a list included, is one value. */
export function mergeValues<Value>({ base, submitted, stored }: Versions<Value>, path = ''): Merge<Value> {
  if (isDeepStrictEqual(stored, base) || isDeepStrictEqual(stored, submitted)) {
    return { value: submitted, conflicts: [] };
  }
  if (isDeepStrictEqual(submitted, base)) {
    return { value: stored, conflicts: [] };
  }
  if (isPlainObject(base) && isPlainObject(submitted) && isPlainObject(stored)) {
    return mergeMembers({ base, submitted, stored }, path) as Merge<Value>;
  }
  return { value: submitted, conflicts: [createConflict(path, submitted, stored)] };
}

/** Merges an edit that names only some fields. A field that base leaves out is written without a check. */
export function mergeFields<Fields extends object>(
  stored: Fields,
  submitted: NoInfer<Partial<Fields>> | undefined,
  base: NoInfer<Partial<Fields>> | undefined,
  path = '',
): Merge<Fields> {
  return mergeValues({ base: { ...stored, ...base }, submitted: { ...stored, ...submitted }, stored }, path);
}
