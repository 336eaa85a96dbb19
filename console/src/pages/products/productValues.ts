import type { OperatorProduct, VariantInput } from 'wislet-client/types';
import { capitalizeText } from '../../domain/formats';
import { completeMeasurements } from './sizeRows';

export interface VariantValues extends Required<Omit<VariantInput, 'options'>> {
  variantId: string | null;
  /** Parallel to the product's optionNames. */
  optionValues: (string | null)[];
  /** The size under which its measurements are stored, or null if it has none. */
  measuredSize: string | null;
}

export interface ProductValues extends Pick<
  OperatorProduct,
  'storeId' | 'categoryId' | 'title' | 'description' | 'attributes' | 'images' | 'active'
> {
  optionNames: string[];
  variants: VariantValues[];
}

export const NEW_VARIANT_VALUES: VariantValues = {
  variantId: null,
  optionValues: [],
  priceUsd: 0,
  compareAtPriceUsd: null,
  stock: 0,
  weightGrams: null,
  sku: '',
  active: true,
  measurements: completeMeasurements(),
  measuredSize: null,
};

export const NEW_PRODUCT_VALUES: ProductValues = {
  storeId: '',
  categoryId: '',
  title: { ar: '', en: '' },
  description: { ar: '', en: '' },
  attributes: [],
  images: [],
  active: true,
  optionNames: ['Size', 'Colour'],
  variants: [NEW_VARIANT_VALUES],
};

export function convertToValues(product: OperatorProduct): ProductValues {
  const { storeId, categoryId, title, description, attributes, images, active } = product;
  const optionNames = [...new Set(product.variants.flatMap(({ options }) => Object.keys(options)))];
  const chartRowsByVariantId = new Map(product.sizeChart?.map((row) => [row.variantId, row]));
  return {
    storeId,
    categoryId,
    title,
    description,
    attributes,
    images,
    active,
    optionNames: optionNames.map(capitalizeText),
    variants: product.variants.map(({ id, productId, options, sale, supplierSale, ...fields }) => ({
      ...fields,
      variantId: id,
      optionValues: optionNames.map((name) => options[name] ?? ''),
      measurements: completeMeasurements(chartRowsByVariantId.get(id)),
      measuredSize: chartRowsByVariantId.has(id) ? (options.size ?? '') : null,
    })),
  };
}
