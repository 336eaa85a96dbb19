import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { MediaStore } from './api/platform/media/media-store.js';
import type { Clock } from './clock.js';
import { Database } from './database/database.js';
import { runMigrations } from './database/migrations.js';
import { WorkerPools } from './workers/worker-pools.js';

export const DATABASE_FILE_NAME = 'wislet.sqlite';
export const MEDIA_DIRECTORY_NAME = 'media';

/** The dependencies that need only a data directory. Command-line commands run on these alone. */
export interface StorageContext {
  dataDirectory: string;
  clock: Clock;
  database: Database;
  mediaStore: MediaStore;
  workerPools: WorkerPools;
}

interface StorageOptions {
  dataDirectory: string;
  clock: Clock;
  /** Defaults to a file in dataDirectory. */
  databasePath?: string;
}

export function createDataDirectory(dataDirectory: string): void {
  mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
}

export function createStorageContext(
  database: Database,
  dataDirectory: string,
  clock: Clock,
): StorageContext {
  return {
    dataDirectory,
    clock,
    database,
    mediaStore: new MediaStore(path.join(dataDirectory, MEDIA_DIRECTORY_NAME)),
    workerPools: new WorkerPools(database),
  };
}

export async function openStorage({
  dataDirectory,
  clock,
  databasePath,
}: StorageOptions): Promise<StorageContext> {
  createDataDirectory(dataDirectory);
  const database = new Database(databasePath ?? path.join(dataDirectory, DATABASE_FILE_NAME));
  await runMigrations(database);
  return createStorageContext(database, dataDirectory, clock);
}

export async function closeStorage({ database, workerPools }: StorageContext): Promise<void> {
  await workerPools.destroyPools();
  database.connection.close();
}
