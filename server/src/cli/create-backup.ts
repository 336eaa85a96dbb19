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

interface MediaRow {
  url: string;
  isAttached: number;
}

function listMedia(directory: string): MediaRow[] {
  const connection = new Sqlite(path.join(directory, DATABASE_FILE_NAME), { readonly: true });
  try {
    return connection.prepare<[], MediaRow>('SELECT url, is_attached AS isAttached FROM media').all();
  } finally {
    connection.close();
  }
}

/** Copies the images that the database in outputDirectory names. Returns the URLs of the missing ones that are in use. */
async function copyMedia(dataDirectory: string, outputDirectory: string): Promise<string[]> {
  const sourceMediaDirectory = path.join(dataDirectory, MEDIA_DIRECTORY_NAME);
  const outputMediaDirectory = path.join(outputDirectory, MEDIA_DIRECTORY_NAME);
  const mediaRows = listMedia(outputDirectory);
  if (mediaRows.length > 0 && !existsSync(sourceMediaDirectory)) {
    throw new Error(`the media directory ${sourceMediaDirectory} is missing; no backup was created`);
  }

  await mkdir(outputMediaDirectory);
  const sourceStore = new MediaStore(sourceMediaDirectory);
  const outputStore = new MediaStore(outputMediaDirectory);
  const missingUrls: string[] = [];
  for (const { url, isAttached } of mediaRows) {
    // An upload has its row before it has its files, and is attached only afterwards.
    if (!(await sourceStore.copyImage(url, outputStore)) && isAttached === 1) {
      missingUrls.push(url);
    }
  }
  return missingUrls;
}

/** Runs beside the server, and neither migrates nor writes its database. */
export async function createBackup(dataDirectory: string, backupDirectory: string): Promise<void> {
  if (!existsSync(path.join(dataDirectory, DATABASE_FILE_NAME))) {
    throw new Error(`DATA_DIRECTORY ${dataDirectory} has no ${DATABASE_FILE_NAME}`);
  }
  // The server deletes no image file while this lock is held.
  const lock = acquireLock(dataDirectory, 'backup');
  let missingUrls: string[] = [];
  try {
    await createDirectoryAtomically(backupDirectory, async (stagingDirectory) => {
      copyDatabase(dataDirectory, stagingDirectory);
      missingUrls = await copyMedia(dataDirectory, stagingDirectory);
    });
  } finally {
    lock.releaseLock();
  }
  // The backup is kept, so that one lost image does not leave the orders without a backup.
  if (missingUrls.length > 0) {
    throw new Error(
      `the backup ${backupDirectory} is incomplete: the media directory lacks ${missingUrls.length} images in use, such as ${missingUrls.slice(0, 3).join(', ')}`,
    );
  }
  console.log(`Created the backup ${backupDirectory}.`);
}
