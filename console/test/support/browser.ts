import type { BrowserContextOptions, Locator, Page } from 'playwright-core';
import { afterAll, inject, onTestFinished } from 'vitest';
import { launchChromium } from '../../../scripts/launch-chromium';
import { TEST_OPERATOR } from '../../../server/dev/test-logins';

const ACTION_TIMEOUT_MS = 20_000;

const browser = await launchChromium();
afterAll(() => browser.close());

export function clickButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function waitForText(scope: Page | Locator, text: string | RegExp) {
  return scope.getByText(text).first().waitFor();
}

export async function chooseOption(page: Page, label: string, name: string) {
  await page.getByRole('combobox', { name: label }).fill(name);
  await page.getByRole('option', { name, exact: true }).click();
}

export async function selectOption(page: Page, label: string, name: string) {
  await page.getByRole('combobox', { name: label }).click();
  await page.getByRole('option', { name, exact: true }).click();
}

/** Opens the dialog of the button called name, and presses its button of the same name. */
export async function submitDialog(
  page: Page,
  name: string,
  fillDialog?: (dialog: Locator) => Promise<unknown>,
) {
  const dialog = page.getByRole('dialog');
  await clickButton(page, name);
  await fillDialog?.(dialog);
  await clickButton(dialog, name);
}

/** Opens a new browser profile, which ends with the test. A failed test prints what its page showed. */
export async function createPage(options?: BrowserContextOptions) {
  const page = await browser.newPage(options);
  onTestFinished(async ({ task }) => {
    if (task.result?.state === 'fail' && !page.isClosed()) {
      console.error(`${page.url()} showed:\n${await page.locator('body').ariaSnapshot()}`);
    }
    await page.close();
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  return page;
}

/** Opens path, and submits the sign-in form that it leads to. */
export async function openConsole(
  path: string,
  { email, password }: { email: string; password: string } = TEST_OPERATOR,
) {
  const page = await createPage();
  await page.goto(`${inject('serverUrl')}/console/#${path}`);
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await clickButton(page, 'Sign in');
  return page;
}
