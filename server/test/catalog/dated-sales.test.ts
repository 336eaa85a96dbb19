import { describe, expect, it } from 'vitest';
import { createSeller } from '../support/sellers.js';
import { buildShopifyCsv, buildWooCommerceCsv, importIntoNewShop } from './imports/import-helpers.js';

async function listPricesAt(
  { server, getProduct }: Awaited<ReturnType<typeof importIntoNewShop>>,
  ...times: string[]
) {
  const prices = [];
  for (const time of times) {
    server.clock.setTime(`2027-01-${time}+02:00`);
    await server.runDueJobs();
    const { priceUsd, compareAtPriceUsd } = await getProduct();
    prices.push([priceUsd, compareAtPriceUsd]);
  }
  return prices;
}

const TIMES = ['13T23:58', '14T00:00', '15T23:58', '16T00:00'];
const EXPECTED_PRICES = [
  [10, null],
  [8, 10],
  [8, 10],
  [10, null],
];

const buildSaleCsv = (start: string, end: string) =>
  buildWooCommerceCsv({ 'Sale price': 8, 'Date sale price starts': start, 'Date sale price ends': end });

describe("a supplier's sale", () => {
  it.each([
    ['dates', buildSaleCsv('2027-01-14', '2027-01-15')],
    ['times', buildSaleCsv('2027-01-14 0:00:00', '2027-01-15 23:59:59')],
    ["a spreadsheet's dates", buildSaleCsv('14/01/2027', '1/15/2027')],
    [
      "a feed's period",
      'id,title,availability,price,sale_price,sale_price_effective_date\n1,Mug,in stock,10 USD,8 USD,2027-01-13T14:00-0800/2027-01-15T22:00Z',
    ],
  ])('starts and ends by %s', async (_name, csv) => {
    expect(await listPricesAt(await importIntoNewShop(csv), ...TIMES)).toEqual(EXPECTED_PRICES);
  });

  it.each([
    ['02/03/2027', 'is ambiguous'],
    ['2027-02-30', 'is not a date'],
  ])('skips the row if %s %s', async (date, expectedCause) => {
    const { report } = await importIntoNewShop(buildSaleCsv(date, ''));

    expect(report.skippedRows).toEqual([{ cause: expect.stringContaining(expectedCause), rowNumbers: [2] }]);
  });
});

describe("an operator's sale", () => {
  async function startSale() {
    const fixture = await importIntoNewShop(buildShopifyCsv({}));
    const setSale = (sale: object | null) =>
      fixture.operator.post('/operator/products/sale').send({ productIds: ['1'], sale });
    await setSale({ percentOff: 20, firstDate: '2027-01-14', lastDate: '2027-01-15' }).expect(200);
    return { ...fixture, setSale };
  }

  it('starts and ends by itself, also after an import', async () => {
    const fixture = await startSale();

    await fixture.importCsv(buildShopifyCsv({ Title: 'Tunic' }));

    expect(await listPricesAt(fixture, ...TIMES)).toEqual(EXPECTED_PRICES);
  });

  it('follows a new regular price', async () => {
    const fixture = await startSale();

    await fixture.importCsv(buildShopifyCsv({ 'Variant Price': 15 }));

    expect(await listPricesAt(fixture, '14T12:00')).toEqual([[12, 15]]);
  });

  it("leaves the supplier's running sale", async () => {
    const { operator, getProduct } = await importIntoNewShop(buildSaleCsv('2027-01-01', '2027-01-31'));

    await operator
      .post('/operator/products/sale')
      .send({ productIds: ['1'], sale: { percentOff: 10, firstDate: '2027-03-01', lastDate: '2027-03-31' } })
      .expect(200);

    expect((await getProduct()).priceUsd).toBe(8);
  });

  it("skips a seller's product", async () => {
    const { server, operator, getProduct } = await importIntoNewShop(
      buildShopifyCsv({ 'Variant Price': 10 }),
    );
    createSeller(server, (await getProduct()).store.id);

    await operator
      .post('/operator/products/sale')
      .send({ productIds: ['1'], sale: { percentOff: 50, firstDate: '2027-01-01', lastDate: '2027-03-31' } })
      .expect(200, { changedCount: 0 });

    expect((await getProduct()).priceUsd).toBe(10);
  });

  it('can be removed', async () => {
    const fixture = await startSale();

    await fixture.setSale(null).expect(200);

    expect(await listPricesAt(fixture, '14T12:00')).toEqual([[10, null]]);
  });

  it('is refused if it has already ended', async () => {
    const { setSale } = await startSale();

    await setSale({ percentOff: 20, firstDate: '2026-01-14', lastDate: '2026-01-15' }).expect(400);
  });
});

it("keeps an operator's price during a supplier's sale", async () => {
  const { editVariant, importCsv, getProduct } = await importIntoNewShop(buildWooCommerceCsv({}));
  await editVariant({ priceUsd: 18 });

  await importCsv(buildSaleCsv('2027-01-01', '2027-01-31'));

  expect((await getProduct()).priceUsd).toBe(18);
});
