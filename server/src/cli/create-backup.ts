import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { MediaStore } from '#api/platform/media/media-store.js';
import { acquireLock } from '#storage-locks.js';
import { DATABASE_FILE_NAME, MEDIA_DIRECTORY_NAME } from '#storage.js';
import { createDirectoryAtomically } from './atomic-directory.js';

/**
 * VACUUM INTO reads one snapshot, so it finishes under constant writes, which restart SQLite's incremental
 * backup. It copies only live rows, so erased data never reaches a backup.
 */
function copyDatabase(dataDirectory: string, outputDirectory: string): void {
  const connection = new Sqlite(path.join(dataDirectory, DATABASE_FILE_NAME), { readonly: true });
  try {
    connection.prepare('VACUUM INTO ?').run(path.join(outputDirectory, DATABASE_FILE_NAME));
  } finally {
    connection.close();
  }
}

function listMediaUrls(directory: string): string[] {
  const connection = new Sqlite(path.join(directory, DATABASE_FILE_NAME), { readonly: true });
  try {
    return connection.prepare<[], string>('SELECT url FROM media').pluck().all();
  } finally {
    connection.close();
  }
}

/** Copies the images that the database in outputDirectory names. */
async function copyMedia(dataDirectory: string, outputDirectory: string): Promise<void> {
  const outputMediaDirectory = path.join(outputDirectory, MEDIA_DIRECTORY_NAME);
  await mkdir(outputMediaDirectory);
  const sourceStore = new MediaStore(path.join(dataDirectory, MEDIA_DIRECTORY_NAME));
  const outputStore = new MediaStore(outputMediaDirectory);
  for (const url of listMediaUrls(outputDirectory)) {
    await sourceStore.copyImage(url, outputStore);
  }
}

/** Runs beside the server, and neither migrates nor writes its database. */
export async function createBackup(dataDirectory: string, backupDirectory: string): Promise<void> {
  if (!existsSync(path.join(dataDirectory, DATABASE_FILE_NAME))) {
    throw new Error(`DATA_DIRECTORY ${dataDirectory} has no ${DATABASE_FILE_NAME}`);
  }
  // The server deletes no image file while this lock is held.
  const lock = acquireLock(dataDirectory, 'backup');
  try {
    await createDirectoryAtomically(backupDirectory, async (stagingDirectory) => {
      copyDatabase(dataDirectory, stagingDirectory);
      await copyMedia(dataDirectory, stagingDirectory);
    });
  } finally {
    lock.releaseLock();
  }
  console.log(`Created the backup ${backupDirectory}.`);
}
