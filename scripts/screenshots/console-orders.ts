import type { Page } from 'playwright-core';
import { clickButton, type ConsoleScenario } from './console-states.js';

function createDialogScenario(
  path: string,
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

export const consoleOrderScenarios: Record<string, ConsoleScenario> = {
  'console-order-late': { path: 'orders/4' },
  'console-order-reduced': { path: 'orders/8' },
  'console-order-refused-before': { path: 'orders/10' },
  'console-order-restock': createDialogScenario('orders/3', 'Restock or write off'),
  'console-order-attempt': createDialogScenario('orders/7', 'Absent or postponed'),
  'console-order-purchase': createDialogScenario('orders/8', 'Record purchase'),
  'console-order-cancel-items': createDialogScenario('orders/8', 'Cancel items', fillCancellation),
  'console-order-split': createDialogScenario('orders/8', 'Split order', (page) =>
    page.getByLabel('Comes later').first().check(),
  ),
};
