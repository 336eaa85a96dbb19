import type { Browser, Page } from 'playwright-core';
import { TEST_OPERATOR } from '../../server/dev/test-logins.js';
import { capturePage, CONSOLE_CRASH_TEXT } from './capture-page.js';
import { consoleCatalogueScenarios } from './console-catalogues.js';
import { consoleOrderScenarios } from './console-orders.js';
import { type ConsoleScenario, consoleStateScenarios } from './console-states.js';

const RENDER_DELAY_MS = 1000;

const PATHS_BY_NAME = {
  'console-dashboard': '',
  'console-orders': 'orders',
  'console-purchase-list': 'purchase-list',
  'console-returns': 'returns',
  'console-return': 'returns/5',
  'console-couriers': 'couriers',
  'console-courier': 'couriers/2',
  'console-sales-report': 'sales-report',
  'console-products': 'products',
  'console-product': 'products/22',
  'console-new-product': 'products/create',
  'console-import': 'catalog-imports/create',
  'console-import-report': 'catalog-imports/1',
  'console-stores': 'stores',
  'console-store': 'stores/1',
  'console-categories': 'categories',
  'console-shoppers': 'shoppers',
  'console-shopper': 'shoppers/2',
  'console-tickets': 'tickets',
  'console-ticket': 'tickets/4',
  'console-applications': 'seller-applications',
  'console-application': 'seller-applications/3',
  'console-seller-products': 'product-submissions',
  'console-seller-pickups': 'pickup-list',
  'console-seller-balances': 'payouts',
  'console-seller-balance': 'payouts/4',
  'console-coupons': 'coupons',
  'console-requests': 'product-requests',
  'console-request': 'product-requests/3',
  'console-moderation': 'moderation',
  'console-policies': 'policies',
  'console-offers': 'broadcasts',
  'console-offer': 'broadcasts/create',
  'console-deletions': 'pending-deletions',
  'console-delivery-rates': 'delivery-rates',
  'console-settings': 'settings',
  'console-failed-jobs': 'failed-jobs',
  'console-audit-log': 'audit-entries',
};

export function listConsolePages(namePattern: RegExp): [name: string, scenario: ConsoleScenario][] {
  const pages = Object.entries(PATHS_BY_NAME).map(([name, path]): [string, ConsoleScenario] => [
    name,
    { path },
  ]);
  return [
    ...pages,
    ...Object.entries({ ...consoleStateScenarios, ...consoleCatalogueScenarios, ...consoleOrderScenarios }),
  ].filter(([name]) => namePattern.test(name));
}

/** Returns one message for each failure. */
export async function captureConsolePages(
  browser: Browser,
  { apiUrl, operatorToken }: { apiUrl: string; operatorToken: string },
  scenarios: [name: string, scenario: ConsoleScenario][],
  outputDirectory: string,
): Promise<string[]> {
  const context = await browser.newContext({ viewport: { width: 1360, height: 860 } });

  async function openPath(page: Page, path: string): Promise<Page> {
    await page.goto(`${apiUrl}/console/#/${path}`);
    return page;
  }

  const signInPage = await openPath(await context.newPage(), '');
  await signInPage.getByLabel(/^Email/).fill(TEST_OPERATOR.email);
  await signInPage.getByLabel(/^Password/).fill(TEST_OPERATOR.password);
  await signInPage.keyboard.press('Enter');
  await signInPage.getByRole('menuitem').first().waitFor();
  const failures: string[] = [];
  for (const [name, { path: pathOrLookup, enterState }] of scenarios) {
    const page = await context.newPage();
    const pageFailures = await capturePage({
      page,
      outputPath: `${outputDirectory}/${name}`,
      crashText: CONSOLE_CRASH_TEXT,
      async enterState() {
        const path = typeof pathOrLookup === 'string' ? pathOrLookup : await pathOrLookup(operatorToken);
        await openPath(page, path);
        await enterState?.(page, async () => openPath(await context.newPage(), path));
        await page.waitForTimeout(RENDER_DELAY_MS);
        await page.locator('.MuiSkeleton-root').first().waitFor({ state: 'detached' });
        await page.waitForTimeout(RENDER_DELAY_MS);
      },
    });
    failures.push(...pageFailures);
    await Promise.all(context.pages().map((openedPage) => openedPage.close()));
  }
  return failures;
}
