import { execSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import type { TestProject } from 'vitest/node';
import { spawnInMemoryServer } from '../../../server/dev/spawn-in-memory-server';

declare module 'vitest' {
  interface ProvidedContext {
    serverUrl: string;
  }
}

export default async function setUpServer(project: TestProject) {
  // Vitest sets NODE_ENV to test, which would build React's development version.
  execSync('npm run --silent build -- --logLevel warn', {
    cwd: project.config.root,
    env: { ...process.env, NODE_ENV: 'production' },
    stdio: 'inherit',
  });
  const { url, stopServer } = await spawnInMemoryServer(
    fileURLToPath(new URL('../../../server', import.meta.url)),
  );
  project.provide('serverUrl', url);
  return stopServer;
}
