import { Directory, Paths } from 'expo-file-system';

/** Holds the shopper's picked photos and downloaded invoices until sign-out. */
export function ensureUserFileDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'user-files');
  directory.create({ idempotent: true });
  return directory;
}

export function deleteUserFiles(): void {
  ensureUserFileDirectory().delete();
}
