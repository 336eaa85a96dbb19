import type { Browser } from 'playwright-core';
import { TEST_OPERATOR } from '../../server/dev/test-logins.js';

const RENDER_DELAY_MS = 1500;

const PATHS_BY_NAME = {
  'console-dashboard': '',
  'console-orders': 'orders',
  'console-order': 'orders/6',
  'console-purchase-list': 'purchase-list',
  'console-products': 'products',
  'console-product': 'products/90',
  'console-import': 'catalog-imports/create',
  'console-stores': 'stores',
  'console-categories': 'categories',
  'console-shoppers': 'shoppers',
  'console-shopper': 'shoppers/2',
  'console-tickets': 'tickets',
  'console-ticket': 'tickets/1',
  'console-applications': 'seller-applications',
  'console-application': 'seller-applications/1',
  'console-reported-posts': 'reported-posts',
  'console-offer': 'broadcasts/create',
  'console-deletions': 'pending-deletions',
  'console-delivery-rates': 'delivery-rates',
  'console-settings': 'settings',
  'console-audit-log': 'audit-entries',
};

export function listConsolePages(namePattern: RegExp): [name: string, path: string][] {
  return Object.entries(PATHS_BY_NAME).filter(([name]) => namePattern.test(name));
}

export async function captureConsolePages(
  browser: Browser,
  apiUrl: string,
  pages: [name: string, path: string][],
  outputDirectory: string,
): Promise<void> {
  const page = await browser.newPage({ viewport: { width: 1360, height: 860 } });
  await page.goto(`${apiUrl}/console/`);
  await page.getByLabel(/^Email/).fill(TEST_OPERATOR.email);
  await page.getByLabel(/^Password/).fill(TEST_OPERATOR.password);
  await page.keyboard.press('Enter');
  await page.getByRole('menuitem').first().waitFor();
  for (const [name, path] of pages) {
    await page.goto(`${apiUrl}/console/#/${path}`);
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({ path: `${outputDirectory}/${name}.png` });
  }
}
