import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, open, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

async function flushPath(entryPath: string): Promise<void> {
  const handle = await open(entryPath);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

async function flushTree(directory: string): Promise<void> {
  for (const relativePath of await readdir(directory, { recursive: true })) {
    await flushPath(path.join(directory, relativePath));
  }
  await flushPath(directory);
}

/**
 * writeContent fills a sibling of outputDirectory, which one rename then publishes, so outputDirectory is
 * never incomplete. outputDirectory must be absent or empty.
 */
export async function createDirectoryAtomically(
  outputDirectory: string,
  writeContent: (stagingDirectory: string) => Promise<void>,
): Promise<void> {
  const outputPath = path.resolve(outputDirectory);
  if (existsSync(outputPath) && (await readdir(outputPath)).length > 0) {
    throw new Error(`directory ${outputPath} is not empty; refusing to overwrite it`);
  }
  await mkdir(path.dirname(outputPath), { recursive: true });
  // mkdtemp gives the directory mode 0700.
  const stagingDirectory = await mkdtemp(`${outputPath}.partial-`);
  try {
    await writeContent(stagingDirectory);
    await flushTree(stagingDirectory);
    await rename(stagingDirectory, outputPath);
    await flushPath(path.dirname(outputPath));
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
}
