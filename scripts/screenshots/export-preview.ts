import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PREVIEW_DIRECTORY = 'mobile/dev/dist';
const BUNDLE_DIRECTORY = path.join(PREVIEW_DIRECTORY, '_expo/static/js/web');

function isUrlInBundle(apiUrl: string): boolean {
  return readdirSync(BUNDLE_DIRECTORY).some((name) =>
    readFileSync(path.join(BUNDLE_DIRECTORY, name), 'utf8').includes(apiUrl),
  );
}

/** Writes the browser preview, which calls apiUrl, to PREVIEW_DIRECTORY. */
export function exportPreview(apiUrl: string): void {
  const options = {
    cwd: 'mobile/dev',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: apiUrl },
  };
  execSync('npx expo export --platform web', options);
  // Metro's cache keeps the URL of an earlier export.
  if (!isUrlInBundle(apiUrl)) {
    execSync('npx expo export --platform web --clear', options);
  }
}
