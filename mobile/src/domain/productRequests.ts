import { parseDecimal } from 'wislet-client/numbers';
import type {
  ProductUpdate,
  SellerProduct,
  SellerProductInput,
  VariantChange,
  VariantInput,
  VariantOptions,
} from 'wislet-client/types';
import { pickChanges } from './changes';
import { findByOptions, type ProductDraft } from './productDraft';

type ParsedVariant = VariantInput & { options: VariantOptions };

/** sharedPrice, unless it is empty, replaces each variant's own. */
function parseVariants({ variants, weightGrams }: ProductDraft, sharedPrice = ''): ParsedVariant[] {
  return variants.map(({ options, price, stock }) => ({
    options,
    priceUsd: parseDecimal(sharedPrice.trim() || price) ?? 0,
    stock: parseDecimal(stock),
    weightGrams: parseDecimal(weightGrams) ?? null,
  }));
}

/** The photos of draft are uploaded, so photoUris holds media paths. */
export function buildProductInput(draft: ProductDraft): SellerProductInput {
  const { photoUris, title, description, categoryId, price } = draft;
  return { images: photoUris, title, description, categoryId, variants: parseVariants(draft, price) };
}

function buildVariantChanges(
  product: SellerProduct,
  initialVariants: ParsedVariant[],
  variants: ParsedVariant[],
): VariantChange[] {
  const changes = variants.map((variant): VariantChange => {
    const initial = findByOptions(initialVariants, variant.options);
    const stored = findByOptions(product.variants, variant.options);
    if (stored === undefined) {
      return variant;
    }
    const fields = initial ? pickChanges(initial, variant) : { ...variant, active: true };
    return { id: stored.id, expectedStock: stored.stock, ...fields };
  });
  const removals = initialVariants
    .filter(({ options }) => !findByOptions(variants, options))
    .flatMap(({ options }) => findByOptions(product.variants, options) ?? []);
  return [...changes, ...removals.map(({ id }) => ({ id, active: false }))];
}

/** Holds only what the seller changed since initialDraft, so sales and other people's edits are kept. */
export function buildProductUpdate(
  product: SellerProduct,
  initialDraft: ProductDraft,
  draft: ProductDraft,
): ProductUpdate {
  const { photoUris, categoryId, active, price } = pickChanges(initialDraft, draft);
  return {
    images: photoUris,
    categoryId,
    active,
    title: pickChanges(initialDraft.title, draft.title),
    description: pickChanges(initialDraft.description, draft.description),
    variants: buildVariantChanges(product, parseVariants(initialDraft), parseVariants(draft, price)),
  };
}
