import type { ProductAttribute } from '#api/catalog/products/products.schema.js';
import { applySupplierPrice } from '#api/catalog/supplier-values/supplier-prices.js';
import type { ProductValues, VariantValues } from '#api/catalog/supplier-values/supplier-values.js';
import type { LocalizedText } from '#text/localized-text.js';
import { isArabicText } from '../formats/languages.js';
import type { ImportedProduct, ImportedVariant } from '../imported-product.js';
import type { PlanSettings } from './plan.js';

const EMPTY_TEXT: LocalizedText = { ar: '', en: '' };
const ARABIC_ATTRIBUTE_NAMES = new Map(
  Object.entries({ Brand: 'الماركة', Material: 'الخامة', Pattern: 'النقشة' }),
);

function mergeText(storedText: LocalizedText, text: string): LocalizedText {
  return { ...storedText, [isArabicText(text) ? 'ar' : 'en']: text };
}

function mergeAttributes(storedAttributes: ProductAttribute[], product: ImportedProduct): ProductAttribute[] {
  const attributes = storedAttributes.map((attribute) => ({ ...attribute }));
  for (const [name, value] of product.attributes) {
    const attribute = attributes.find(
      (stored) => stored.name.ar === name || stored.name.en.toLowerCase() === name.toLowerCase(),
    );
    if (attribute === undefined) {
      attributes.push({
        name: mergeText({ ar: ARABIC_ATTRIBUTE_NAMES.get(name) ?? '', en: '' }, name),
        value: mergeText(EMPTY_TEXT, value),
      });
    } else {
      attribute.value = mergeText(attribute.value, value);
    }
  }
  return attributes;
}

export function createEmptyProductValues(categoryId: string): ProductValues {
  return {
    titleEn: '',
    titleAr: '',
    descriptionEn: '',
    descriptionAr: '',
    categoryId,
    attributes: [],
    images: [],
  };
}

/** Returns values with what the file carries. */
export function overlayProductValues(values: ProductValues, product: ImportedProduct): ProductValues {
  return { ...values, attributes: mergeAttributes(values.attributes, product), ...product.values };
}

const EMPTY_VARIANT_VALUES: VariantValues = {
  options: {},
  price: { priceCents: 0, compareAtPriceCents: null },
  sale: null,
  sku: '',
  weightGrams: null,
  active: true,
};

/** Returns values, or a new variant's, with what the file carries. */
export function overlayVariantValues(
  storedValues: VariantValues | undefined,
  variant: ImportedVariant,
  { options: rule, now }: PlanSettings,
): VariantValues {
  const values = storedValues ?? EMPTY_VARIANT_VALUES;
  const { options, sku = values.sku, weightGrams = values.weightGrams, active = true } = variant;
  return applySupplierPrice({ ...values, options, sku, weightGrams, active }, variant.price, rule, now);
}
