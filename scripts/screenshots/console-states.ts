import type { Page } from 'playwright-core';
import { findOrderPath } from './find-order-path.js';

export interface ConsoleScenario {
  /** A function looks the path up, with the operator's access token. */
  path: string | ((operatorToken: string) => Promise<string>);
  /** openOtherPage opens the same path again, as another operator would. */
  enterState?: (page: Page, openOtherPage: () => Promise<Page>) => Promise<void>;
}

type FormEdit = (page: Page) => Promise<void>;

export function clickButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).first().click();
}

/** Fills the first input of each label. */
export async function fillInputs(page: Page, valuesByLabel: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name }).first().fill(value);
  }
}

/** Makes ownEdit, saves otherEdit from another page, and then presses buttonName. */
function createConcurrentEdit(
  path: ConsoleScenario['path'],
  ownEdit: FormEdit,
  otherEdit: FormEdit,
  buttonName = /^Save/,
): ConsoleScenario {
  return {
    path,
    async enterState(page, openOtherPage) {
      await ownEdit(page);
      const otherPage = await openOtherPage();
      await otherEdit(otherPage);
      await otherPage.getByRole('button', { name: /^Save/ }).click();
      await otherPage.getByText(/(saved|corrected)\.$/).waitFor();
      await page.getByRole('button', { name: buttonName }).click();
    },
  };
}

function createEdit(valuesByLabel: Record<string, string>, dialogButtonName?: string): FormEdit {
  return async (page) => {
    if (dialogButtonName !== undefined) {
      await clickButton(page, dialogButtonName);
    }
    await fillInputs(page, valuesByLabel);
  };
}

/** Uploads a picture of the element that selector names, and makes it the cover. */
function createCoverEdit(selector: string): FormEdit {
  return async (page) => {
    const buffer = await page.locator(selector).first().screenshot();
    await page
      .locator('input[type=file]')
      .setInputFiles({ name: 'cover.png', mimeType: 'image/png', buffer });
    await clickButton(page, 'Use as the cover');
  };
}

export const consoleStateScenarios: Record<string, ConsoleScenario> = {
  'console-conflict-text': createConcurrentEdit(
    'products/5',
    createEdit({
      'Title in English': 'Summer dress',
      'Description in Arabic': 'قماش خفيف يناسب أيام الصيف.',
    }),
    createEdit({ 'Title in English': 'Evening dress', 'Description in Arabic': 'قصّة أنيقة للسهرات.' }),
  ),
  'console-conflict-variant': createConcurrentEdit(
    'products/22',
    createEdit({ Price: '15', Stock: '20', Chest: '84' }),
    createEdit({ Price: '12', Stock: '7', Chest: '82' }),
  ),
  'console-conflict-images': createConcurrentEdit(
    'products/7',
    createCoverEdit('header img'),
    createCoverEdit('h1'),
  ),
  'console-conflict-attributes': createConcurrentEdit(
    'products/9',
    createEdit({ 'Value in English': 'Organic cotton' }),
    (page) => clickButton(page, 'Remove the attribute'),
  ),
  'console-conflict-address': createConcurrentEdit(
    findOrderPath({ status: 'in_transit' }),
    createEdit({ Phone: '71 333 444' }, 'Edit address'),
    createEdit({ Phone: '70 111 222' }, 'Edit address'),
  ),
  'console-conflict-store': createConcurrentEdit(
    'stores',
    createEdit({ Shortest: '2', Longest: '30' }, 'Edit'),
    createEdit({ Shortest: '2', Longest: '25' }, 'Edit'),
  ),
  'console-conflict-rates': createConcurrentEdit(
    'delivery-rates',
    createEdit({ 'Base charge': '9' }),
    createEdit({ 'Base charge': '8.5' }),
  ),
  'console-newer-version': createConcurrentEdit(
    'products/8',
    createEdit({ 'Title in English': 'Summer dress' }),
    createEdit({ SKU: 'A1' }),
    /^Refresh$/,
  ),
  'console-upload-waiting': {
    path: 'products/create',
    async enterState(page) {
      await page.route('**/media', () => undefined);
      await page.route('**/media', (route) => route.continue(), { times: 1 });
      const files = ['broken.jpg', 'front.jpg', 'back.jpg'].map((name) => ({
        name,
        mimeType: 'image/jpeg',
        buffer: Buffer.from(name),
      }));
      await page.locator('input[type=file]').setInputFiles(files);
      await clickButton(page, 'Save product');
    },
  },
  'console-new-product-error': {
    path: 'products/create?storeId=1',
    async enterState(page) {
      await page.getByRole('combobox', { name: 'Category' }).fill('Fashion');
      await page.getByRole('option').first().click();
      await fillInputs(page, { 'Title in English': 'Wool jumper', Size: 'M', Price: '20', Was: '15' });
      await clickButton(page, 'Save product');
    },
  },
  'console-lost-response': {
    path: 'settings',
    async enterState(page) {
      await fillInputs(page, { 'Exchange rate': '90000' });
      await page.route('**/operator/settings', (route) => route.abort());
      await clickButton(page, 'Save settings');
    },
  },
  'console-bulk-size-chart': {
    path: 'products',
    async enterState(page) {
      await page.getByRole('checkbox', { name: 'Select all' }).click();
      await clickButton(page, 'Apply size chart');
    },
  },
  'console-new-coupon': {
    path: 'coupons',
    enterState: createEdit({ Code: 'EID50', Discount: '50' }, 'New coupon'),
  },
  'console-courier-sheet': { path: 'orders', enterState: (page) => clickButton(page, 'Courier sheet') },
  'console-audit-changes': {
    path: 'audit-entries',
    enterState: (page) => page.getByRole('button', { name: 'Skip to content' }).focus(),
  },
};
