import type { Page } from 'playwright-core';
import { describe, expect, it } from 'vitest';
import { registerShopper } from './support/api';
import { openConsole, waitForText } from './support/browser';

async function replaceStoredTokens(page: Page, tokens: object) {
  await waitForText(page, 'Open orders');
  await page.evaluate((newTokens) => {
    const session = JSON.parse(localStorage.getItem('wislet.console.session')!);
    localStorage.setItem('wislet.console.session', JSON.stringify({ ...session, ...newTokens }));
  }, tokens);
}

describe('sign-in', () => {
  it('refuses a shopper', async () => {
    const { credentials } = await registerShopper();

    const page = await openConsole('/', credentials);

    await waitForText(page, 'The console is for operators only.');
    expect(page.url()).toMatch(/#\/login$/);
  });

  it('shares one refresh among the requests that find the access token expired', async () => {
    const page = await openConsole('/');
    await replaceStoredTokens(page, { accessToken: 'expired' });
    const requestUrls: string[] = [];
    page.on('request', (request) => requestUrls.push(request.url()));

    await page.reload();

    await waitForText(page, 'Last 30 days');
    expect(requestUrls.filter((url) => url.endsWith('/auth/refresh'))).toHaveLength(1);
  });

  it('is asked for again once the session is revoked', async () => {
    const page = await openConsole('/');
    await replaceStoredTokens(page, { accessToken: 'revoked', refreshToken: 'revoked' });

    await page.getByRole('menuitem', { name: 'Shoppers' }).click();

    await page.getByRole('heading', { name: 'Sign in' }).waitFor();
  });
});

it('draws "Skip to content" in white on green', async () => {
  const page = await openConsole('/');

  const colors = await page.getByRole('button', { name: 'Skip to content' }).evaluate((button) => {
    const { color, backgroundColor } = getComputedStyle(button);
    return [color, backgroundColor];
  });

  expect(colors).toEqual(['rgb(255, 255, 255)', 'rgb(20, 96, 75)']);
});
