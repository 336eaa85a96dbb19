import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: [{ find: /^#/, replacement: fileURLToPath(new URL('src/', import.meta.url)) }] },
  test: {
    include: ['test/**/*.test.ts'],
    // Worker threads load TypeScript outside Vitest's transform.
    execArgv: ['--import', './dev/register-tsx-in-workers.mjs'],
    isolate: false,
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
