import { describe, expect, it } from 'vitest';
import { buildShopifyCsv, createSizeRow, importIntoNewShop, type Cells } from './import-helpers.js';

describe('a Shopify variant', () => {
  it.each<[Cells, object]>([
    [{ 'Variant Price': '1,299' }, { priceUsd: 1299 }],
    [{ 'Variant SKU': "'00123" }, { sku: '00123' }],
    [{ 'Variant Compare At Price': 12 }, { compareAtPriceUsd: 12 }],
    [{ 'Variant Compare At Price': 10 }, { compareAtPriceUsd: null }],
    [{ 'Variant Inventory Tracker': '', 'Variant Inventory Qty': 0 }, { stock: 100 }],
    [{ 'Variant Inventory Tracker': 'shopify', 'Variant Inventory Qty': -3 }, { stock: 0 }],
    [{ 'Variant Grams': 0 }, { weightGrams: null }],
    [{ 'Variant Weight': 0.45, 'Variant Weight Unit': 'kg' }, { weightGrams: 450 }],
  ])('with %j has %j', async (cells, expectedFields) => {
    const { product } = await importIntoNewShop(buildShopifyCsv(cells));

    expect(product.variants).toMatchObject([expectedFields]);
  });

  it.each([
    ['COLOR', 'Dark\u00a0red', { colour: 'Dark red' }],
    ['المقاس', 'M', { size: 'M' }],
    ['Title', 'Premium', { title: 'Premium' }],
    ['Title', 'Default Title', {}],
  ])('with option %s = %s has options %j', async (name, value, expectedOptions) => {
    const { product } = await importIntoNewShop(
      buildShopifyCsv({ 'Option1 Name': name, 'Option1 Value': value }),
    );

    expect(product.variants[0].options).toEqual(expectedOptions);
  });

  it('is priced by the multiplier, rounded half up', async () => {
    const { product } = await importIntoNewShop(buildShopifyCsv({ 'Variant Price': 2.01 }), {
      priceMultiplier: '0,5',
    });

    expect(product.priceUsd).toBe(1.01);
  });

  it('may share its SKU with another', async () => {
    const cells = { 'Variant SKU': 'A1' };

    const { product } = await importIntoNewShop(
      buildShopifyCsv(createSizeRow('S', cells), createSizeRow('M', cells)),
    );

    expect(product.variants).toHaveLength(2);
  });
});

describe('a Shopify product', () => {
  it('has its HTML description as plain text', async () => {
    const html = '<style>p{}</style><h2>Care</h2><p>Wash &amp; dry<br>Iron</p><ul><li>Linen</li></ul>';

    const { product } = await importIntoNewShop(buildShopifyCsv({ 'Body (HTML)': html }));

    expect(product.description.en).toBe('Care\n\nWash & dry\nIron\n\n• Linen');
  });

  it('has a line for each row of a table in its description', async () => {
    const html = '<table><tr><th>Size</th> <th>Chest</th></tr><tr><td>M</td>\n<td>96</td></tr></table>';

    const { product } = await importIntoNewShop(buildShopifyCsv({ 'Body (HTML)': html }));

    expect(product.description.en).toBe('Size | Chest\nM | 96');
  });

  it('has Arabic text in ar', async () => {
    const { product } = await importIntoNewShop(buildShopifyCsv({ Title: 'غطاء iPhone 15 Pro Max' }));

    expect(product.title).toEqual({ ar: 'غطاء iPhone 15 Pro Max', en: '' });
  });

  it('has its vendor as the Brand attribute', async () => {
    const { product } = await importIntoNewShop(buildShopifyCsv({ Vendor: 'Northline' }));

    expect(product.attributes).toMatchObject([{ name: { en: 'Brand' }, value: { en: 'Northline' } }]);
  });

  it.each<[Cells, string]>([
    [{ Type: "Women's Dresses" }, 'dresses'],
    [{ 'Product Category': 'Apparel & Accessories > Clothing > T-Shirts' }, 'tops'],
    [{ Type: 'Chain rings' }, 'lifestyle'],
  ])('with %j is in category %s', async (cells, expectedCategoryId) => {
    const { product } = await importIntoNewShop(buildShopifyCsv(cells));

    expect(product.categoryId).toBe(expectedCategoryId);
  });

  it('is read from the newer header names', async () => {
    const { product } = await importIntoNewShop('Title,URL handle,Price,Inventory quantity\nMug,mug,4.50,7');

    expect(product.variants).toMatchObject([{ priceUsd: 4.5, stock: 7 }]);
  });
});

describe('a skipped row', () => {
  it.each<[Cells, string]>([
    [{ Published: 'FALSE' }, 'Unpublished or draft'],
    [{ Status: 'draft' }, 'Unpublished or draft'],
    [{ 'Variant Price': 0 }, 'Unpriced or free'],
    [{ 'Variant Price': '' }, 'Unpriced or free'],
    [{ 'Variant Price': 'ten' }, 'Variant Price "ten" is not a number'],
    [{ 'Variant Price': 1_000_001 }, 'Price is above $1,000,000.00'],
    [{ 'Variant Requires Shipping': 'false' }, 'Needs no shipping'],
  ])('with %j is reported as "%s" and not sold', async (cells, cause) => {
    const { report, products } = await importIntoNewShop(buildShopifyCsv(cells));

    expect(report.skippedRows).toEqual([{ cause, rowNumbers: [2] }]);
    expect(products).toEqual([]);
  });

  it('is any variant after the 2,048th', async () => {
    const rows = Array.from({ length: 2049 }, (_, index) => createSizeRow(String(index)));

    const { report } = await importIntoNewShop(buildShopifyCsv(...rows));

    expect(report).toMatchObject({ sellableVariantCount: 2048, skippedRows: [{ rowNumbers: [2050] }] });
  });
});
