import { describe, expect, it } from 'vitest';
import { getRefusal, importIntoNewShop } from './import-helpers.js';

const HEADER = 'Handle,Title,Variant Price';
const SIZES = Array.from({ length: 45 }, (_, index) => index).join('|');

describe('a file as a spreadsheet saves it', () => {
  it.each([
    ['a byte order mark', `\ufeff${HEADER}\nmug,Mug,19.99`],
    ['semicolons and decimal commas', 'Handle;Title;Variant Price\nmug;Mug;19,99'],
    ['CRLF line endings', `${HEADER}\r\nmug,Mug,19.99\r\n`],
    ['blank rows', `\n${HEADER}\n\n,,\nmug,Mug,19.99\n\n`],
    ['a title row', `Products, spring\n${HEADER}\nmug,Mug,19.99`],
    ['an upper-case header', `${HEADER.toUpperCase()}\nmug,Mug,19.99`],
    ['a currency sign', `${HEADER}\nmug,Mug,$19.99`],
  ])('imports with %s', async (_description, csv) => {
    const { products } = await importIntoNewShop(csv);

    expect(products).toMatchObject([{ title: { en: 'Mug' }, priceUsd: 19.99 }]);
  });

  it.each([
    ['1.299,00', 1299],
    ['1.29', 1.29],
  ])('reads the price %s between semicolons as %d', async (cell, priceUsd) => {
    const { product } = await importIntoNewShop(`Handle;Title;Variant Price\nmug;Mug;${cell}`);

    expect(product).toMatchObject({ priceUsd });
  });

  it('skips the price 1.299 between semicolons as ambiguous', async () => {
    const { report } = await importIntoNewShop('Handle;Title;Variant Price\nmug;Mug;1.299');

    expect(report.skippedRows).toEqual([{ cause: expect.stringContaining('ambiguous'), rowNumbers: [2] }]);
  });

  it('has its rows numbered as the spreadsheet shows them', async () => {
    const { report } = await importIntoNewShop(`Products\n${HEADER}\nmug,"Two\nlines",5\n\ncup,Cup,0`);

    expect(report.skippedRows).toMatchObject([{ rowNumbers: [5] }]);
  });
});

describe('an unreadable file', () => {
  it.each([
    ['not UTF-8', Buffer.from(`${HEADER}\nmug,Café,5`, 'latin1')],
    ['no header row', 'Product,Cost\nMug,5'],
    ['no product rows', HEADER],
    ['Row 3 has a quote that is not closed', `${HEADER}\nmug,Mug,5\ncup,"Cup`],
    ['Row 2 has 4 cells', `${HEADER}\nmug,Mug,19,99`],
    ['Row 3 has a price in LBP', `${HEADER}\nmug,Mug,$5\ncup,Cup,450000 ل.ل`],
    [
      'At row 2, the file passes the limit of 500 nested HTML tags',
      `${HEADER},Body (HTML)\nmug,Mug,5,${'<b>'.repeat(501)}`,
    ],
    ['limit of 1,048,576 rows', HEADER + '\n'.repeat(1_100_000)],
    ['At row 2, the file passes the limit of 2,000,000 bytes', `${HEADER}\nmug,"${'a'.repeat(3_000_000)}`],
    ['limit of 10,000 rows for one product', HEADER + '\nmug,Mug,5'.repeat(10_001)],
    [
      'limit of 100,000 variants',
      `Name,Price,Size,Colour${Array.from({ length: 51 }, (_, index) => `\n${index},5,${SIZES},${SIZES}`).join('')}`,
    ],
    ['cut off', `${HEADER}\nmug,Mug,5\ncup,Cu`],
    ['two "Variant Price" columns', `${HEADER},Variant Price\nmug,Mug,5,6`],
  ])('is refused with "%s"', async (expectedCause, csv) => {
    expect(await getRefusal(csv)).toMatchObject({
      code: 'invalid_import_file',
      detail: expect.stringContaining(expectedCause),
    });
  });
});

it('reads a file whose characters, line endings and quotes span its chunks', async () => {
  const rows = Array.from(
    { length: 30 },
    (_, index) => `m${index},Mug,5,"${'قميص ""كتان""\r\n'.repeat(2000)}"`,
  );

  const { products } = await importIntoNewShop([`${HEADER},Body (HTML)`, ...rows].join('\r\n'));

  expect(products.map(({ description }) => description.ar)).toEqual(
    Array(30).fill('قميص "كتان"\n'.repeat(2000).trim()),
  );
});
