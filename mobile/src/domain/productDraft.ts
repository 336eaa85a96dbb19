import type { LocalizedText, SellerProduct, VariantOptions } from 'wislet-client/types';

export type DraftOptionName = 'size' | 'colour';

/** Numbers are held as typed. */
export interface VariantDraft {
  options: VariantOptions;
  price: string;
  stock: string;
}

export interface ProductDraft {
  /** The media paths of stored photos, and the local URIs of picked ones. */
  photoUris: string[];
  title: LocalizedText;
  description: LocalizedText;
  categoryId: string;
  /** The price of every variant. Empty if they differ. */
  price: string;
  /** The weight of every variant. Empty if they differ, or have none. */
  weightGrams: string;
  active: boolean;
  variants: VariantDraft[];
}

export const CLOTHING_SIZES = ['XS', 'S', 'M', 'L', 'XL', 'XXL'];

const DEFAULT_STOCK = '1';
const FIRST_VARIANT: VariantDraft = { options: {}, price: '', stock: DEFAULT_STOCK };

export const EMPTY_PRODUCT_DRAFT: ProductDraft = {
  photoUris: [],
  title: { ar: '', en: '' },
  description: { ar: '', en: '' },
  categoryId: '',
  price: '',
  weightGrams: '',
  active: true,
  variants: [FIRST_VARIANT],
};

function formatSharedValue(values: (number | null)[]): string {
  return new Set(values).size === 1 ? String(values[0] ?? '') : '';
}

export function createProductDraft(product: SellerProduct): ProductDraft {
  const { images, title, description, categoryId, active } = product;
  const variants = product.variants.filter((variant) => variant.active);
  return {
    photoUris: images,
    title,
    description,
    categoryId,
    price: formatSharedValue(variants.map(({ priceUsd }) => priceUsd)),
    weightGrams: formatSharedValue(variants.map(({ weightGrams }) => weightGrams)),
    active,
    variants:
      variants.length === 0
        ? [FIRST_VARIANT]
        : variants.map(({ options, priceUsd, stock }) => ({
            options,
            price: String(priceUsd),
            stock: String(stock),
          })),
  };
}

/** Two variants with the same key are the same to the server. */
export function getOptionsKey(options: VariantOptions): string {
  return JSON.stringify(Object.entries(options).sort()).toLowerCase();
}

export function findByOptions<Item extends { options: VariantOptions }>(
  items: Item[],
  options: VariantOptions,
): Item | undefined {
  const key = getOptionsKey(options);
  return items.find((item) => getOptionsKey(item.options) === key);
}

export function listDraftOptionValues(variants: VariantDraft[], name: DraftOptionName): string[] {
  return [...new Set(variants.flatMap(({ options }) => options[name] ?? []))];
}

/** Letter sizes come first, then numbers, then anything else. */
function getSizeRank({ options: { size = '' } }: VariantDraft): number {
  const index = CLOTHING_SIZES.indexOf(size);
  return index >= 0 ? index - CLOTHING_SIZES.length : Number.parseFloat(size) || Number.MAX_SAFE_INTEGER;
}

function addOptionValue(variants: VariantDraft[], name: DraftOptionName, value: string): VariantDraft[] {
  const copies = variants.map((variant) => ({ ...variant, options: { ...variant.options, [name]: value } }));
  if (listDraftOptionValues(variants, name).length === 0) {
    return copies;
  }
  const copiesByKey = new Map(
    copies.map((copy) => [getOptionsKey(copy.options), { ...copy, stock: DEFAULT_STOCK }]),
  );
  return [...variants, ...copiesByKey.values()].sort(
    (first, second) => getSizeRank(first) - getSizeRank(second),
  );
}

function removeOptionValue(variants: VariantDraft[], name: DraftOptionName, value: string): VariantDraft[] {
  const remainingVariants = variants.filter(({ options }) => options[name] !== value);
  if (remainingVariants.length > 0) {
    return remainingVariants;
  }
  return variants.map((variant) => ({
    ...variant,
    options: Object.fromEntries(Object.entries(variant.options).filter(([otherName]) => otherName !== name)),
  }));
}

/** Adds or removes a size or a colour, so that each is combined with every value of the other options. */
export function toggleOptionValue(
  variants: VariantDraft[],
  name: DraftOptionName,
  value: string,
): VariantDraft[] {
  const changeVariants = listDraftOptionValues(variants, name).includes(value)
    ? removeOptionValue
    : addOptionValue;
  return changeVariants(variants, name, value);
}
