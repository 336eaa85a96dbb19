import type { Page } from 'playwright-core';
import { clickButton, type ConsoleScenario, fillInputs } from './console-states.js';

const HEADER = 'Name,Size,Category,Price,Stock,Weight (kg),Description\n';
const FIRST_CSV = `${HEADER}Linen shirt,M,Shirts,20,5,0.3,Order at supplier.test\nWool coat,L,Coats,90,2,1.4,Warm\nScarf,,,8,9,0.1,Soft`;
const SECOND_CSV = `${HEADER}Linen shirt,M,Shirts,29,3,0.3,Order at supplier.test\nWool coat,L,Coats,95,2,140,Warm and lined\nBelt,,,12,,0.2,`;

async function previewCsv(page: Page, storeName: string, csv: string): Promise<void> {
  await page
    .locator('input[type=file]')
    .setInputFiles({ name: 'products.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
  await page.getByRole('combobox', { name: 'Store' }).fill(storeName);
  await page.getByRole('combobox', { name: 'Category' }).fill('Fashion');
  await page.getByRole('option', { name: 'Fashion', exact: true }).click();
  await fillInputs(page, { 'Price multiplier': '1.25' });
  await clickButton(page, 'Preview');
}

/** Imports a first file, and gives its coat another price. */
async function importAndEdit(page: Page, storeName: string): Promise<void> {
  await previewCsv(page, storeName, FIRST_CSV);
  await clickButton(page, 'Start import');
  await page.getByRole('link', { name: 'View products' }).click();
  await page.getByRole('link', { name: 'Wool coat' }).click();
  await fillInputs(page, { Price: '99' });
  await clickButton(page, 'Save product');
  await page.getByText('Product saved.').waitFor();
}

function createDialogScenario(
  path: string,
  buttonName: string,
  valuesByLabel: Record<string, string>,
): ConsoleScenario {
  return {
    path,
    async enterState(page) {
      if (path === 'products') {
        await page.getByRole('checkbox').first().check();
      }
      await clickButton(page, buttonName);
      await fillInputs(page, valuesByLabel);
    },
  };
}

export const consoleCatalogueScenarios: Record<string, ConsoleScenario> = {
  'console-catalogue-columns': {
    path: 'catalog-imports/create',
    async enterState(page) {
      await previewCsv(page, 'Atelier', 'Artikel;Preis;Stock\nLeinenhemd;20,00;5\nWollmantel;90,00;2');
      await page.getByText('Which column is which?').waitFor();
    },
  },
  'console-catalogue-preview': {
    path: 'catalog-imports/create',
    async enterState(page, openOtherPage) {
      await importAndEdit(await openOtherPage(), 'Atelier');
      await previewCsv(page, 'Atelier', SECOND_CSV);
      await page.getByText('Your edits stay').hover();
    },
  },
  'console-catalogue-supplier-values': {
    path: 'catalog-imports/create',
    async enterState(page) {
      await importAndEdit(page, 'Second Atelier');
      await page.getByRole('heading', { name: 'Wool coat' }).hover();
    },
  },
  'console-catalogue-standard-guides': {
    path: 'stores/3',
    enterState: (page) => clickButton(page, 'Add the standard guides'),
  },
  'console-catalogue-prices': createDialogScenario('stores/1', 'Change prices', {
    'Price multiplier': '1.4',
  }),
  'console-catalogue-size-guide': createDialogScenario('stores/1', 'New size guide', {
    'Paste from a spreadsheet': 'Size\tBust\tWaist\nS\t86\t68\nM\t92\t74',
  }),
  'console-catalogue-sale': createDialogScenario('products', 'Sale', { Discount: '20' }),
  'console-catalogue-replacement': createDialogScenario('products', 'Replace text', {
    Find: 'with',
    'Replace with': 'and',
  }),
};
