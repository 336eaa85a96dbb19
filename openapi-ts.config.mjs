import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'client/src/generated',
  logs: { file: false, level: 'error' },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    '@hey-api/sdk',
    // Forms take their limits from these schemas.
    { name: '@hey-api/schemas', type: 'form' },
  ],
});
