import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { getListPath } from '../src/domain/paths';
import { advanceOrder, createProduct, patchProduct, placeOrder, registerShopper } from './support/api';
import { openConsole, waitForText } from './support/browser';

it("shows a variant's old and new price", async () => {
  const size = randomUUID();
  const product = await createProduct({ variants: [{ options: { size }, priceUsd: 10 }] });
  await patchProduct(product.id, { variants: [{ id: product.variants[0].id, priceUsd: 12.5 }] });

  const page = await openConsole(getListPath('audit-entries', { q: size }));

  expect(await page.getByRole('row', { name: 'Edit a product' }).textContent()).toContain(
    `${size} · Price: $10.00 → $12.50`,
  );
});

it('filters by order number', async () => {
  const order = await placeOrder(await registerShopper(), (await createProduct()).variants[0].id);
  await advanceOrder(order.id, 'confirmed');
  const page = await openConsole('/audit-entries');
  await waitForText(page, 'Create a product');

  await page.getByLabel('Record, action or operator').fill(order.number);

  await page.getByText('Create a product').first().waitFor({ state: 'detached' });
  await waitForText(page, `${order.number} · Confirmed`);
});
