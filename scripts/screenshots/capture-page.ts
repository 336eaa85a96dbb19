import { rm } from 'node:fs/promises';
import type { Page } from 'playwright-core';

/** From console/src/layout/CrashPage.tsx. */
export const CONSOLE_CRASH_TEXT = 'This page could not be shown';

interface Capture {
  page: Page;
  /** Without an extension. */
  outputPath: string;
  /** Text that only the crash screen shows. An error boundary catches its error, so no `pageerror` reports it. */
  crashText: string;
  enterState: () => Promise<unknown>;
}

/**
 * Saves `outputPath.png` after enterState. If that throws, or the page crashes or has an uncaught error, it saves
 * `outputPath.failed.png` instead. Returns one message for each failure.
 */
export async function capturePage({ page, outputPath, crashText, enterState }: Capture): Promise<string[]> {
  const [successPath, failurePath] = [`${outputPath}.png`, `${outputPath}.failed.png`];
  await Promise.all([successPath, failurePath].map((path) => rm(path, { force: true })));
  const failures: string[] = [];
  page.on('pageerror', (error) => failures.push(`uncaught error: ${error.message}`));
  await enterState().catch((error: unknown) => failures.push((error as Error).message));
  if (await page.getByText(crashText).isVisible()) {
    failures.push('the page shows its crash screen');
  }
  await page.screenshot({ path: failures.length === 0 ? successPath : failurePath });
  return failures.map((failure) => `${outputPath}: ${failure}`);
}
