import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { buildShopifyCsv, createImportFixture, getRefusal, importIntoNewShop } from './import-helpers.js';

describe('a format', () => {
  it.each([
    ['French WooCommerce', 'Type,UGS,Nom,Stock,Poids (kg),Tarif régulier\nsimple,S1,Soap,8,0.2,4'],
    [
      'Turkish WooCommerce',
      'Tür,Stok kodu (SKU),İsim,Stok,Ağırlık (kg),Normal fiyat\nsimple,S1,Soap,8,0.2,4',
    ],
    [
      'Arabic WooCommerce',
      'النوع,رمز المنتج (SKU),الاسم,المخزون,الوزن (كيلوجرام),السعر الافتراضي\nsimple,S1,Soap,8,0.2,4',
    ],
    [
      'a product feed',
      'id\ttitle\tavailability\tinventory\tshipping_weight\tprice\nS1\tSoap\tin stock\t8\t0.2 kg\t4.00 USD',
    ],
    ['an English sheet', 'SKU,Product name,Qty,Weight (g),Price ($)\nS1,Soap,8,200,4'],
    ['a French sheet', 'Référence;Désignation;Quantité;Poids;Prix\nS1;Soap;8;200 g;4,00'],
    ['an Arabic sheet', 'الرمز,اسم المنتج,الكميه,الوزن (كغ),السعر\nS1,Soap,٨,٠٫٢,٤'],
  ])('reads %s', async (_name, csv) => {
    const { product } = await importIntoNewShop(csv);

    expect(product).toMatchObject({
      title: { en: 'Soap' },
      variants: [{ sku: 'S1', stock: 8, weightGrams: 200, priceUsd: 4 }],
    });
  });

  it("makes one product of a feed's item group", async () => {
    const { products } = await importIntoNewShop(
      'id,item_group_id,title,size,availability,price\na,g,Shirt,S,in_stock,9 USD\nb,g,Shirt,M,out of stock,9 USD',
    );

    expect(products).toMatchObject([
      {
        variants: [
          { options: { size: 'S' }, stock: 100 },
          { options: { size: 'M' }, stock: 0 },
        ],
      },
    ]);
  });

  it("divides a row's stock among the sizes that it lists", async () => {
    const { product } = await importIntoNewShop('Name,Price,Stock,Size\nBoots,50,5,"38, 38,5, 39"');

    expect(product.variants.map(({ options, stock }) => [options.size, stock])).toEqual([
      ['38', 2],
      ['38,5', 2],
      ['39', 1],
    ]);
  });

  it('imports the template', async () => {
    const { operator } = await createImportFixture();
    const { text } = await operator.get('/operator/import-template').expect(200);

    const { report } = await importIntoNewShop(text);

    expect(report).toMatchObject({
      sellableProductCount: 1,
      sellableVariantCount: 2,
      warnings: [{ kind: 'no_lead_time' }],
    });
  });
});

describe('a workbook', () => {
  it('is read from the worksheet that has a header', async () => {
    const workbook = await writeWorkbook([
      { sheet: 'Notes', data: [['Spring list']] },
      { sheet: 'Products', data: [['Name', 'Price'], [null], ['Belt', 14.5], ['Gift', 0]] },
    ]).toBuffer();

    const { product, report } = await importIntoNewShop(workbook);

    expect(product).toMatchObject({ title: { en: 'Belt' }, priceUsd: 14.5 });
    expect(report.skippedRows).toMatchObject([{ rowNumbers: [4] }]);
  });

  it.each([
    [
      'limit of 50 MB when unpacked',
      () => zipSync({ 'xl/workbook.xml': new Uint8Array(51 * 2 ** 20) }, { level: 1 }),
    ],
    ['not a readable .xlsx workbook', () => zipSync({ 'notes.txt': new Uint8Array(1) })],
  ])('is refused with "%s"', async (expectedCause, createFile) => {
    expect((await getRefusal(Buffer.from(createFile()))).detail).toContain(expectedCause);
  });
});

describe('unknown headers', () => {
  const CSV = 'Stock list\nArtikel,Preis,Stock\nSoap,4,8';
  const columnMapping = JSON.stringify({ name: 'Artikel', price: 'Preis' });

  it('are listed with samples', async () => {
    expect((await getRefusal(CSV)).columns).toEqual([
      { name: 'Artikel', samples: ['Soap'], field: null },
      { name: 'Preis', samples: ['4'], field: null },
      { name: 'Stock', samples: ['8'], field: 'stock' },
    ]);
  });

  it('are read by a mapping, beside the usual ones', async () => {
    expect((await importIntoNewShop(CSV, { columnMapping })).product.variants).toMatchObject([
      { priceUsd: 4, stock: 8 },
    ]);
  });

  it("need no mapping in the store's next file", async () => {
    const { importCsv, getProduct } = await importIntoNewShop(CSV, { columnMapping });

    await importCsv('Preis,Artikel\n5,Soap');

    expect((await getProduct()).priceUsd).toBe(5);
  });
});

describe('a cell', () => {
  it.each([
    ['1,125 kg', 'Name;Weight (kg);Price\nPot;1,125;24,50', { weightGrams: 1125 }],
    ['0,375 kg', 'Name,Weight (kg),Price\nPot,"0,375",7', { weightGrams: 375 }],
    ['1,125 g', 'Name,Weight (g),Price\nPot,"1,125",7', { weightGrams: 1125 }],
    ['a stock of 1.000 between semicolons', 'Name;Stock;Price\nPot;1.000;7', { stock: 1000 }],
    ['1.299 beside a decimal comma', 'Name;Price\nPot;1.299\nMug;7,50', { priceUsd: 1299 }],
    ['2.499 TL', 'Name,Price\nPot,2.499 TL', { priceUsd: 2499 }],
    ['a stock of 3 pcs', 'Name,Stock,Price\nPot,3 pcs,7', { stock: 3 }],
    ['HTML', 'Name,SKU,Price\nPot,<b>S&amp;P</b>&nbsp;,7', { sku: 'S&P' }],
    [
      'a German option name',
      buildShopifyCsv({ 'Option1 Name': 'Größe', 'Option1 Value': 'M' }),
      { options: { size: 'M' } },
    ],
  ])('is read with %s', async (_name, csv, expectedVariant) => {
    expect((await importIntoNewShop(csv)).product.variants).toMatchObject([expectedVariant]);
  });

  it.each([
    ['Health & Beauty > Personal Care > Cosmetics > Perfumes & Colognes', 'fragrance'],
    ['Home & Garden > Linens', 'home'],
    ['Vêtements et accessoires > Chaussures', 'shoes'],
    ['Toys &amp; games', 'toys'],
  ])('puts the category %s in %s', async (category, categoryId) => {
    expect(
      (await importIntoNewShop(buildShopifyCsv({ 'Product Category': category }))).product,
    ).toMatchObject({ categoryId });
  });

  it("keeps a table's row on one line", async () => {
    const html = '<table><tr><td><p>M</p></td><td><p>96</p></td></tr></table>';

    expect((await importIntoNewShop(buildShopifyCsv({ 'Body (HTML)': html }))).product.description.en).toBe(
      'M | 96',
    );
  });
});

it.each(['Name,Price\nPot,2.499', 'Name,Weight (g),Price\nPot,1.250,7.50'])(
  'skips the ambiguous dot of %j',
  async (csv) => {
    expect((await importIntoNewShop(csv)).report.skippedRows[0].cause).toContain('ambiguous');
  },
);

it.each([
  ['Tee,5,S/M/L', ['S', 'M', 'L']],
  ['Tee,5,S/M', ['S/M']],
  ['Tee,5,"2,4,6"', ['2', '4', '6']],
  ['Tee,5,S\n,5,M', ['S', 'M']],
])('reads the sizes of %j', async (rows, expectedSizes) => {
  const { product } = await importIntoNewShop(`Name,Price,Size\n${rows}`);

  expect(product.variants.map(({ options }) => options.size)).toEqual(expectedSizes);
});
