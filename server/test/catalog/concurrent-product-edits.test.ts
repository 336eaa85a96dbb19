import { describe, expect, it } from 'vitest';
import { uploadTestImage } from '../support/images.js';
import { placeTestOrder } from '../support/orders.js';
import { createProductFixture } from './operator-fixture.js';

const MATERIAL = { name: { en: 'Material', ar: 'الخامة' }, value: { en: 'Linen', ar: '' } };
const FIT = { name: { en: 'Fit', ar: '' }, value: { en: 'Slim', ar: '' } };

const withValue = (attribute: typeof FIT, value: object) => ({
  ...attribute,
  value: { ...attribute.value, ...value },
});

/** sendEdit sends the product as it was first read as its base. The product has sizes S and M, each at stock 10. */
async function openProduct() {
  const fixture = await createProductFixture({
    attributes: [MATERIAL, FIT],
    variants: ['S', 'M'].map((size) => ({ options: { size, colour: 'Red' }, stock: 10 })),
  });
  const { body: base } = await fixture.operator.get(`/operator/products/${fixture.product.id}`);
  const sendEdit = (edit: object) => fixture.patchProduct({ base, ...edit });

  async function sendEdits(firstEdit: object, secondEdit: object) {
    await sendEdit(firstEdit).expect(200);
    return (await sendEdit(secondEdit)).body;
  }

  return { ...fixture, id: fixture.variant.id, sendEdit, sendEdits };
}

describe('two edits of one product both survive in', () => {
  it('different languages', async () => {
    const { product, sendEdits } = await openProduct();

    const { title } = await sendEdits(
      { title: { en: 'Tunic' } },
      { title: { ...product.title, ar: 'تونيك' } },
    );

    expect(title).toEqual({ en: 'Tunic', ar: 'تونيك' });
  });

  it('different photos', async () => {
    const { operator, sendEdits } = await openProduct();
    const urls = [await uploadTestImage(operator, 'product'), await uploadTestImage(operator, 'product')];

    expect((await sendEdits({ images: [urls[0]] }, { images: [urls[1]] })).images).toEqual(urls);
  });

  it('different attributes', async () => {
    const { sendEdits } = await openProduct();
    const looseFit = withValue(FIT, { en: 'Loose' });

    const { attributes } = await sendEdits({ attributes: [FIT] }, { attributes: [MATERIAL, looseFit] });

    expect(attributes).toEqual([looseFit]);
  });

  it('different languages of one attribute', async () => {
    const { sendEdits } = await openProduct();

    const { attributes } = await sendEdits(
      { attributes: [withValue(MATERIAL, { en: 'Pure linen' }), FIT] },
      { attributes: [withValue(MATERIAL, { ar: 'كتان' }), FIT] },
    );

    expect(attributes).toEqual([withValue(MATERIAL, { en: 'Pure linen', ar: 'كتان' }), FIT]);
  });

  it('different cells of the size chart', async () => {
    const { id, sendEdits } = await openProduct();

    const { sizeChart } = await sendEdits(
      { sizeChart: [{ variantId: id, chestCm: 90 }] },
      { sizeChart: [{ variantId: id, waistCm: 70 }] },
    );

    expect(sizeChart).toEqual([{ variantId: id, chestCm: 90, waistCm: 70 }]);
  });

  it('different fields and options of one variant', async () => {
    const { variant, sendEdits } = await openProduct();

    const { variants } = await sendEdits(
      { variants: [{ ...variant, priceUsd: 12, options: { Size: 'XS', Colour: 'Red' } }] },
      { variants: [{ ...variant, stock: 4, options: { Size: 'S', Colour: 'Wine' } }] },
    );

    expect(variants[0]).toMatchObject({ priceUsd: 12, stock: 4, options: { size: 'XS', colour: 'Wine' } });
  });
});

describe('an edit of a product', () => {
  it('gets both prices if another edit changed the price', async () => {
    const { id, sendEdits } = await openProduct();

    const problem = await sendEdits(
      { variants: [{ id, priceUsd: 12 }] },
      { variants: [{ id, priceUsd: 15 }] },
    );

    expect(problem).toMatchObject({
      code: 'edit_conflict',
      conflicts: [{ path: `variants.${id}.priceUsd`, submittedValue: 15, storedValue: 12 }],
    });
  });

  it('is the only one of several simultaneous edits of a field to succeed', async () => {
    const { sendEdit } = await openProduct();

    const responses = await Promise.all(['A', 'B', 'C'].map((en) => sendEdit({ title: { en } })));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });

  it('conflicts with a sale only where it changes the stock', async () => {
    const { server, product, sendEdit } = await openProduct();
    const [small, medium] = product.variants;
    await placeTestOrder(server, { variant: small, quantity: 2 });
    await placeTestOrder(server, { variant: medium, quantity: 3 });

    const { body } = await sendEdit({ variants: [small, { ...medium, stock: 20 }] });

    expect(body.conflicts).toMatchObject([{ path: `variants.${medium.id}.stock`, storedValue: 7 }]);
  });

  it('does not put sold units back through a stock that it left unchanged', async () => {
    const { server, variant, sendEdit } = await openProduct();
    await placeTestOrder(server, { variant, quantity: 3 });

    const { body } = await sendEdit({ variants: [{ ...variant, priceUsd: 12 }] });

    expect(body.variants[0]).toMatchObject({ priceUsd: 12, stock: 7 });
  });

  it('does not conflict with its own repetition', async () => {
    const { id, sendEdit } = await openProduct();
    const edit = {
      title: { en: 'Tunic' },
      attributes: [{ ...FIT, name: { en: 'Cut', ar: '' } }, MATERIAL],
      variants: [
        { id, stock: 20 },
        { options: { Size: 'L' }, priceUsd: 11, stock: 5 },
      ],
    };
    const { body } = await sendEdit(edit).expect(200);

    await sendEdit(edit).expect(200, body);
  });

  it('writes no field if a variant is refused', async () => {
    const { product, variant, sendEdit, getPublicProduct } = await openProduct();

    await sendEdit({ title: { en: 'Tunic' }, variants: [{ options: variant.options, priceUsd: 5 }] }).expect(
      400,
    );

    expect((await getPublicProduct()).title).toEqual(product.title);
  });

  it("is refused if another edit's price has overtaken its compare-at price", async () => {
    const { id, sendEdits } = await openProduct();

    const { errors } = await sendEdits(
      { variants: [{ id, priceUsd: 30 }] },
      { variants: [{ id, compareAtPriceUsd: 25 }] },
    );

    expect(errors).toEqual([
      { path: 'variants.0.compareAtPriceUsd', message: 'must be above the price, now $30.00' },
    ]);
  });
});
