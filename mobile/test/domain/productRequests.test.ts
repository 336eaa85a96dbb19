import { createProductDraft, toggleOptionValue } from '../../src/domain/productDraft';
import { buildProductUpdate } from '../../src/domain/productRequests';

/** Returns the variant changes after each of sizes is toggled. */
function toggleSizes(storedVariants: object[], ...sizes: string[]) {
  const text = { ar: '', en: 'Shirt' };
  const defaults = { options: {}, priceUsd: 10, stock: 5, weightGrams: null, active: true };
  const variants = storedVariants.map((variant, index) => ({ id: `${index + 1}`, ...defaults, ...variant }));
  const product = { images: [], title: text, description: text, categoryId: 'tops', active: true, variants };
  const initialDraft = createProductDraft(product);
  const draftVariants = sizes.reduce(
    (drafts, size) => toggleOptionValue(drafts, 'size', size),
    initialDraft.variants,
  );
  return buildProductUpdate(product, initialDraft, { ...initialDraft, variants: draftVariants }).variants;
}

it('orders sizes from small to large, however they were chosen', () => {
  const changes = toggleSizes([{}], 'M', 'One size', 'XL', 'S');

  expect(changes.flatMap(({ options }) => options?.size ?? [])).toEqual(['S', 'M', 'XL', 'One size']);
});

it('adds a size in every colour', () => {
  const changes = toggleSizes(
    [{ options: { size: 'S', colour: 'Red' } }, { options: { size: 'S', colour: 'Blue' } }],
    'M',
  );

  expect(changes.slice(2)).toMatchObject([
    { options: { size: 'M', colour: 'Red' }, priceUsd: 10 },
    { options: { size: 'M', colour: 'Blue' }, priceUsd: 10 },
  ]);
});

it('never turns one size into another', () => {
  expect(toggleSizes([{ options: { size: 'S' } }], 'S', 'M')).toEqual([
    { options: { size: 'M' }, priceUsd: 10, stock: 5, weightGrams: null },
    { id: '1', active: false },
  ]);
});

it('reuses the variant of a size that was removed earlier', () => {
  const changes = toggleSizes([{ options: { size: 'S' } }, { options: { size: 'M' }, active: false }], 'M');

  expect(changes[1]).toMatchObject({ id: '2', active: true });
});
