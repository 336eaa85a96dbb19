import { isDeepStrictEqual } from 'node:util';
import type { OperatorProduct } from '#api/catalog/operator-products/operator-products.schema.js';
import type { LocalizedText } from '#text/localized-text.js';

type Variant = OperatorProduct['variants'][number];

/** What waits for an operator. It holds only the values that differ, so approval keeps an operator's other edits. */
export interface ProductChanges extends Partial<
  Pick<OperatorProduct, 'categoryId' | 'attributes' | 'images' | 'active'>
> {
  title?: Partial<LocalizedText>;
  description?: Partial<LocalizedText>;
  variants?: (Pick<Variant, 'id'> & Partial<Pick<Variant, 'options' | 'sku' | 'active'>>)[];
}

function pickDifferences<Fields, Name extends keyof Fields>(
  published: Fields | undefined,
  proposed: Fields,
  names: Name[],
): Partial<Pick<Fields, Name>> | undefined {
  const entries = names
    .filter((name) => !isDeepStrictEqual(published?.[name], proposed[name]))
    .map((name) => [name, proposed[name]]);
  return entries.length === 0 ? undefined : (Object.fromEntries(entries) as Partial<Pick<Fields, Name>>);
}

/** Returns an empty object if the two have the same text, photos and variants for sale. */
export function findChanges(published: OperatorProduct, proposed: OperatorProduct): ProductChanges {
  const title = pickDifferences(published.title, proposed.title, ['ar', 'en']);
  const description = pickDifferences(published.description, proposed.description, ['ar', 'en']);
  const publishedVariants = new Map(published.variants.map((variant) => [variant.id, variant]));
  const variants = proposed.variants.flatMap((variant) => {
    const differences = pickDifferences(publishedVariants.get(variant.id), variant, [
      'options',
      'sku',
      'active',
    ]);
    return differences ? { id: variant.id, ...differences } : [];
  });
  return {
    ...pickDifferences(published, proposed, ['categoryId', 'attributes', 'images', 'active']),
    ...(title && { title }),
    ...(description && { description }),
    ...(variants.length > 0 && { variants }),
  };
}

/** Returns the product as it will be once changes are approved. */
export function previewChanges(product: OperatorProduct, changes: ProductChanges): OperatorProduct {
  const variantChanges = new Map(changes.variants?.map((variant) => [variant.id, variant]));
  return {
    ...product,
    categoryId: changes.categoryId ?? product.categoryId,
    attributes: changes.attributes ?? product.attributes,
    images: changes.images ?? product.images,
    active: changes.active ?? product.active,
    title: { ...product.title, ...changes.title },
    description: { ...product.description, ...changes.description },
    variants: product.variants.map((variant) => {
      const {
        options = variant.options,
        sku = variant.sku,
        active = variant.active,
      } = variantChanges.get(variant.id) ?? {};
      return { ...variant, options, sku, active };
    }),
  };
}
