// Exports the iOS and Android production bundles, and fails if one is too large, holds a module from dev/
// or has no debug ID.
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'mobile/dist';
const MAX_BUNDLE_BYTES = 6_000_000;
const DEV_MODULE_PATTERN = /(^|\/)(mobile|server)\/(dev|test)\//;
// The Hermes compiler has no build for Linux on Arm.
const BYTECODE_FLAG = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';

function readJsonFile<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8')) as Content;
}

execSync(`npx expo export --platform ios --platform android --source-maps ${BYTECODE_FLAG}`, {
  cwd: 'mobile',
  stdio: 'inherit',
  env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env, EXPO_OFFLINE: '1' },
});

const { fileMetadata } = readJsonFile<{ fileMetadata: Record<string, { bundle: string }> }>('metadata.json');
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const { sources, debugId } = readJsonFile<{ sources: string[]; debugId?: string }>(`${bundle}.map`);
  const content = readFileSync(path.join(OUTPUT_DIRECTORY, bundle));
  if (debugId === undefined || !content.includes(`sentry-dbid-${debugId}`)) {
    throw new Error(`the ${platform} bundle does not report its source map's debugId to Sentry`);
  }
  if (!sources.some((source) => source.endsWith('mobile/src/App.tsx'))) {
    throw new Error(
      `the ${platform} source map does not list mobile/src/App.tsx, so its paths cannot be checked`,
    );
  }
  const devModules = sources.filter((source) => DEV_MODULE_PATTERN.test(source));
  if (devModules.length > 0) {
    throw new Error(`the ${platform} bundle holds development modules: ${devModules.join(', ')}`);
  }
  const size = content.byteLength;
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`the ${platform} bundle must be at most ${MAX_BUNDLE_BYTES} bytes, measured ${size}`);
  }
  console.log(`${platform}: ${size} bytes, ${sources.length} modules, none from dev/`);
}
