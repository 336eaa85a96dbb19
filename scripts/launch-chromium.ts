import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumOnPath(): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name))).find(
    (executablePath) => existsSync(executablePath),
  );
}

/** Starts the headless Chromium that CHROMIUM_PATH names, or else the one on PATH. */
export function launchChromium(): Promise<Browser> {
  const executablePath = process.env.CHROMIUM_PATH || findChromiumOnPath();
  if (executablePath === undefined) {
    throw new Error(`none of ${EXECUTABLE_NAMES.join(', ')} is on PATH; install one or set CHROMIUM_PATH`);
  }
  return chromium.launch({ executablePath });
}
