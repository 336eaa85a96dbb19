import type {
  OperatorProduct,
  ProductInput,
  ProductUpdate,
  SizeLabelRow,
  VariantChange,
  VariantInput,
} from 'wislet-client/types';
import { pickChangedFields } from '../../domain/changes';
import { capitalizeText } from '../../domain/formats';
import { buildSizeChart, listSizeRows } from './sizeRows';

/** optionValues is parallel to the product's optionNames. */
interface VariantValues extends Required<Omit<VariantInput, 'options'>> {
  variantId: string | null;
  optionValues: string[];
}

export interface ProductValues extends Pick<
  OperatorProduct,
  'storeId' | 'categoryId' | 'title' | 'description' | 'attributes' | 'images' | 'active'
> {
  optionNames: string[];
  variants: VariantValues[];
  sizeRows: SizeLabelRow[];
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
  sizeRows: [],
};

export function convertToValues(product: OperatorProduct): ProductValues {
  const { storeId, categoryId, title, description, attributes, images, active } = product;
  const optionNames = [...new Set(product.variants.flatMap(({ options }) => Object.keys(options)))];
  return {
    storeId,
    categoryId,
    title,
    description,
    attributes,
    images,
    active,
    optionNames: optionNames.map(capitalizeText),
    variants: product.variants.map(({ id, productId, options, ...fields }) => ({
      ...fields,
      variantId: id,
      optionValues: optionNames.map((name) => options[name] ?? ''),
    })),
    sizeRows: listSizeRows(product),
  };
}

function buildVariantInput(
  { variantId, optionValues, ...fields }: VariantValues,
  optionNames: string[],
): VariantInput {
  const options = optionNames.map((name, index) => [name.trim(), optionValues[index]?.trim() ?? ''] as const);
  return {
    ...fields,
    options: Object.fromEntries(options.filter(([name, value]) => name !== '' && value !== '')),
  };
}

export function buildProductInput({
  optionNames,
  variants,
  sizeRows,
  ...fields
}: ProductValues): ProductInput {
  return { ...fields, variants: variants.map((variant) => buildVariantInput(variant, optionNames)) };
}

/** Holds only what the operator changed, so a save never undoes an import or another operator's edit. */
export function buildProductUpdate(product: OperatorProduct, values: ProductValues): ProductUpdate {
  const { optionNames, variants, sizeRows, ...fields } = pickChangedFields(convertToValues(product), values);
  return { ...fields, ...(sizeRows && { sizeChart: buildSizeChart(product.variants, sizeRows) }) };
}

/** Holds only what the operator changed. seenProduct has the stock that they last saw. */
export function buildVariantChanges(
  product: OperatorProduct,
  values: ProductValues,
  seenProduct: OperatorProduct,
): VariantChange[] {
  const initialValues = convertToValues(product);
  return values.variants.flatMap((variant): VariantChange[] => {
    const input = buildVariantInput(variant, values.optionNames);
    const initialVariant = initialValues.variants.find(({ variantId }) => variantId === variant.variantId);
    const seenVariant = seenProduct.variants.find(({ id }) => id === variant.variantId);
    if (initialVariant === undefined || seenVariant === undefined) {
      return [input];
    }
    const changedFields = pickChangedFields(
      buildVariantInput(initialVariant, initialValues.optionNames),
      input,
    );
    return Object.keys(changedFields).length === 0
      ? []
      : [{ ...changedFields, id: seenVariant.id, expectedStock: seenVariant.stock }];
  });
}
