import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { buildShopifyCsv, type Cells, createSizeRow, importIntoNewShop } from './import-helpers.js';

async function exportProduct() {
  const fixture = await importIntoNewShop(
    buildShopifyCsv(
      createSizeRow('M', {
        Title: '=Shirt',
        'Body (HTML)': '- Soft &lt;3\nlinen',
        Vendor: 'Northline',
        'Variant SKU': '007',
        'Variant Inventory Qty': 5,
      }),
    ),
    { priceMultiplier: '2' },
  );
  const { text } = await fixture.operator.get('/operator/stores/1/product-export').expect(200);
  const [row] = Papa.parse<Cells>(text, { header: true }).data;
  const importRow = (cells: Cells, options = {}) =>
    fixture.importCsv(Papa.unparse([{ ...row, ...cells }]), { priceMultiplier: '2', ...options });
  return { ...fixture, row, importRow };
}

it('keeps text from running as a formula', async () => {
  expect((await exportProduct()).row.Name).toBe("'=Shirt");
});

it('changes nothing when a spreadsheet has only saved it', async () => {
  const { importRow } = await exportProduct();

  expect((await importRow({ Price: '20' })).changes).toMatchObject({ unchangedProductCount: 1 });
});

it('imports a translation', async () => {
  const { importRow, getProduct } = await exportProduct();

  await importRow({ 'Name (Arabic)': 'قميص', 'Attributes (Arabic)': 'الماركة: نورثلاين' });

  expect(await getProduct()).toMatchObject({
    title: { ar: 'قميص', en: '=Shirt' },
    attributes: [{ value: { ar: 'نورثلاين', en: 'Northline' } }],
  });
});

it('does not undo what changed after the export', async () => {
  const { editVariant, importRow, getProduct } = await exportProduct();
  await editVariant({ priceUsd: 18, stock: 2, expectedStock: 5 });

  await importRow({ 'Weight (g)': 300 });

  expect((await getProduct()).variants).toMatchObject([{ priceUsd: 18, stock: 2, weightGrams: 300 }]);
});

it("counts as an operator's edit in the supplier's next file", async () => {
  const { importRow, importCsv, getProduct } = await exportProduct();
  await importRow({ Price: 25 });

  await importCsv(buildShopifyCsv(createSizeRow('M', { 'Variant Price': 11 })));

  expect((await getProduct()).priceUsd).toBe(25);
});

it('recreates the product in another store', async () => {
  const { importRow, listProducts, product } = await exportProduct();
  const { title, description, attributes } = product;

  await importRow({}, { storeName: 'Other Store' });

  expect((await listProducts())[1]).toMatchObject({
    title,
    description,
    attributes,
    variants: [{ options: { size: 'M' }, sku: '007', stock: 5, priceUsd: 20 }],
  });
});
