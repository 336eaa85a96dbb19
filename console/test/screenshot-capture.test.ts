import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Page } from 'playwright-core';
import { expect, it, onTestFinished } from 'vitest';
import { capturePage, CONSOLE_CRASH_TEXT } from '../../scripts/screenshots/capture-page';
import { openConsole, waitForText } from './support/browser';

async function captureDashboard(enterState: (page: Page) => Promise<unknown>) {
  const directory = mkdtempSync(path.join(tmpdir(), 'wislet-screenshots-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const page = await openConsole('/');
  await page.getByRole('heading', { name: 'Dashboard' }).waitFor();
  const failures = await capturePage({
    page,
    outputPath: path.join(directory, 'page'),
    crashText: CONSOLE_CRASH_TEXT,
    enterState: () => enterState(page),
  });
  return { failures, fileNames: readdirSync(directory) };
}

it('saves a working page as a success', async () => {
  const result = await captureDashboard(() => Promise.resolve());

  expect(result).toEqual({ failures: [], fileNames: ['page.png'] });
});

it('fails on the crash screen', async () => {
  const result = await captureDashboard(async (page) => {
    await page.route('**/delivery-rates', (route) => route.fulfill({ json: { items: 7 } }));
    await page.getByRole('menuitem', { name: 'Delivery rates' }).click();
    await waitForText(page, 'Something went wrong');
  });

  expect(result).toEqual({
    failures: [expect.stringContaining('shows its crash screen')],
    fileNames: ['page.failed.png'],
  });
});

it('fails on an uncaught error', async () => {
  const result = await captureDashboard((page) =>
    Promise.all([
      page.waitForEvent('pageerror'),
      page.evaluate('setTimeout(() => { throw new Error("deliberate"); })'),
    ]),
  );

  expect(result).toEqual({
    failures: [expect.stringContaining('uncaught error: deliberate')],
    fileNames: ['page.failed.png'],
  });
});
