import type { LocalizedText } from '#text/localized-text.js';
import type { ProductFields } from '../products/products.repository.js';
import type { ProductAttribute } from '../products/products.schema.js';
import type { ImportedProduct } from './imported-product.js';

const EMPTY_TEXT: LocalizedText = { ar: '', en: '' };
const BRAND_NAME: LocalizedText = { ar: 'الماركة', en: 'Brand' };
const ARABIC_WORD_PATTERN = /[\u0621-\u0652]+/g;
const LATIN_WORD_PATTERN = /[a-z]+/gi;
const STARTS_IN_ARABIC_PATTERN = /^\P{L}*[\u0621-\u064a]/u;

/** Arabic product text often holds Latin brand and model names, so a third of its words is enough. */
function isArabicText(text: string): boolean {
  const arabicWordCount = text.match(ARABIC_WORD_PATTERN)?.length ?? 0;
  if (arabicWordCount === 0) {
    return false;
  }
  return (
    STARTS_IN_ARABIC_PATTERN.test(text) ||
    2 * arabicWordCount >= (text.match(LATIN_WORD_PATTERN)?.length ?? 0)
  );
}

function mergeText(storedText: LocalizedText, text: string): LocalizedText {
  return text === '' ? storedText : { ...storedText, [isArabicText(text) ? 'ar' : 'en']: text };
}

function mergeAttributes(storedAttributes: ProductAttribute[], product: ImportedProduct): ProductAttribute[] {
  const attributes = structuredClone(storedAttributes);
  for (const [name, value] of product.attributes) {
    const attribute = attributes.find(
      (stored) => stored.name.ar === name || stored.name.en.toLowerCase() === name.toLowerCase(),
    );
    if (attribute === undefined) {
      attributes.push({
        name: name === BRAND_NAME.en ? BRAND_NAME : mergeText(EMPTY_TEXT, name),
        value: mergeText(EMPTY_TEXT, value),
      });
    } else {
      attribute.value = mergeText(attribute.value, value);
    }
  }
  return attributes;
}

/** Only an operator changes `active`. An import unlists a product by deactivating its variants. */
export function mergeProductFields(
  stored: ProductFields | undefined,
  product: ImportedProduct,
  defaultCategoryId: string,
): ProductFields {
  return {
    categoryId: product.categoryId ?? stored?.categoryId ?? defaultCategoryId,
    title: mergeText(stored?.title ?? EMPTY_TEXT, product.title),
    description: mergeText(stored?.description ?? EMPTY_TEXT, product.description),
    attributes: mergeAttributes(stored?.attributes ?? [], product),
    active: stored?.active ?? true,
  };
}
