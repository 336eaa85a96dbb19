import type { Database } from '#database/database.js';

/** Returns a function that creates one instance per database, on first use. A worker keeps its indexes this way. */
export function createDatabaseSingleton<Instance>(
  createInstance: (database: Database) => Instance,
): (database: Database) => Instance {
  const instancesByDatabase = new WeakMap<Database, Instance>();
  return (database) => {
    const instance = instancesByDatabase.get(database) ?? createInstance(database);
    instancesByDatabase.set(database, instance);
    return instance;
  };
}
