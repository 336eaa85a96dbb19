import type { Page } from 'playwright-core';
import { clickButton, type ConsoleScenario } from './console-states.js';
import { findOrderPath } from './find-order-path.js';

function createDialogScenario(
  path: ConsoleScenario['path'],
  buttonName: string,
  fillDialog?: (page: Page) => Promise<void>,
): ConsoleScenario {
  return {
    path,
    async enterState(page) {
      await clickButton(page, buttonName);
      await fillDialog?.(page);
    },
  };
}

async function fillCancellation(page: Page): Promise<void> {
  await page.getByRole('textbox', { name: 'Cancel' }).first().fill('1');
  await page.getByRole('combobox', { name: 'Reason' }).click();
  await page.getByRole('option').first().click();
}

const findConfirmedOrder = findOrderPath(
  { status: 'confirmed' },
  ({ lines }) =>
    lines.length > 1 &&
    lines.every(({ purchase, sellerEarningsUsd }) => purchase === null && sellerEarningsUsd === null),
);

export const consoleOrderScenarios: Record<string, ConsoleScenario> = {
  'console-order': { path: findConfirmedOrder },
  'console-order-late': { path: findOrderPath({ attention: 'late' }) },
  'console-order-reduced': {
    path: findOrderPath({ q: 'linen.days' }, ({ creditNotes }) => creditNotes.length > 0),
  },
  'console-order-refused-before': { path: findOrderPath({ status: 'placed', q: 'corniche_5k' }) },
  'console-order-restock': createDialogScenario(
    findOrderPath({ attention: 'restock' }),
    'Restock or write off',
  ),
  'console-order-attempt': createDialogScenario(
    findOrderPath({ status: 'out_for_delivery' }),
    'Absent or postponed',
  ),
  'console-order-purchase': createDialogScenario(findConfirmedOrder, 'Record purchase'),
  'console-order-cancel-items': createDialogScenario(findConfirmedOrder, 'Cancel items', fillCancellation),
  'console-order-split': createDialogScenario(findConfirmedOrder, 'Split order', (page) =>
    page.getByLabel('Comes later').first().check(),
  ),
};
