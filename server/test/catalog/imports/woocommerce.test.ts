import { describe, expect, it } from 'vitest';
import { buildWooCommerceCsv, importIntoNewShop, type Cells } from './import-helpers.js';

const PARENT_ROW = {
  ID: 7,
  Type: 'variable',
  SKU: 'shirt',
  'Attribute 1 name': 'Size',
  'Attribute 1 value(s)': 'S, M',
};

function createVariationRow(size: string, cells: Cells = {}) {
  return {
    Type: 'variation',
    Parent: 'shirt',
    'Attribute 1 name': 'Size',
    'Attribute 1 value(s)': size,
    ...cells,
  };
}

describe('a WooCommerce variation', () => {
  it('with a blank attribute becomes one variant per value of its parent', async () => {
    const { product } = await importIntoNewShop(buildWooCommerceCsv(PARENT_ROW, createVariationRow('')));

    expect(product.variants.map(({ options }) => options)).toEqual([{ size: 'S' }, { size: 'M' }]);
  });

  it('with an exact value overrides one with a blank attribute', async () => {
    const { product } = await importIntoNewShop(
      buildWooCommerceCsv(
        PARENT_ROW,
        createVariationRow(''),
        createVariationRow('M', { 'Regular price': 12 }),
      ),
    );

    expect(product.variants.find(({ options }) => options.size === 'M')?.priceUsd).toBe(12);
  });

  it('finds a later parent by id', async () => {
    const { product } = await importIntoNewShop(
      buildWooCommerceCsv(createVariationRow('S', { Parent: 'id:7' }), PARENT_ROW),
    );

    expect(product.variants).toHaveLength(1);
  });

  it("inherits its parent's weight", async () => {
    const { product } = await importIntoNewShop(
      buildWooCommerceCsv({ ...PARENT_ROW, 'Weight (lbs)': 1.5 }, createVariationRow('S')),
    );

    expect(product.variants[0].weightGrams).toBe(680);
  });

  it('is not sold if its parent is a draft', async () => {
    const { products } = await importIntoNewShop(
      buildWooCommerceCsv({ ...PARENT_ROW, Published: "'-1" }, createVariationRow('S')),
    );

    expect(products).toEqual([]);
  });
});

describe('a WooCommerce product', () => {
  it('sells at its sale price, compared with its regular price', async () => {
    const { product } = await importIntoNewShop(buildWooCommerceCsv({ 'Sale price': 8 }));

    expect(product).toMatchObject({ priceUsd: 8, compareAtPriceUsd: 10 });
  });

  it('has stock 0 when it is untracked and not in stock', async () => {
    const { product } = await importIntoNewShop(buildWooCommerceCsv({ 'In stock?': 0, Stock: '' }));

    expect(product.variants[0].stock).toBe(0);
  });

  it('is published when its flag is written as 1.0', async () => {
    const { products } = await importIntoNewShop(buildWooCommerceCsv({ Published: '1.0' }));

    expect(products).toHaveLength(1);
  });

  it('has a line break for a literal \\n', async () => {
    const { product } = await importIntoNewShop(buildWooCommerceCsv({ Description: 'Soft\\nLight' }));

    expect(product.description.en).toBe('Soft\nLight');
  });

  it('keeps an attribute that is not an option', async () => {
    const { product } = await importIntoNewShop(
      buildWooCommerceCsv({ 'Attribute 1 name': 'Material', 'Attribute 1 value(s)': 'Linen' }),
    );

    expect(product.attributes).toMatchObject([{ name: { en: 'Material' }, value: { en: 'Linen' } }]);
  });

  it('is matched by ID after its name and SKU change', async () => {
    const { importCsv, listProducts } = await importIntoNewShop(buildWooCommerceCsv({ ID: 7, SKU: 'a' }));

    await importCsv(buildWooCommerceCsv({ ID: 7, SKU: 'b', Name: 'Summer shirt' }));

    expect(await listProducts()).toMatchObject([{ title: { en: 'Summer shirt' } }]);
  });

  it.each(['grouped', 'external', 'simple, virtual', 'variation'])(
    'of type "%s" alone is skipped',
    async (type) => {
      const { report } = await importIntoNewShop(buildWooCommerceCsv({ Type: type }));

      expect(report).toMatchObject({ sellableProductCount: 0, skippedRows: [{ rowNumbers: [2] }] });
    },
  );
});
