import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import type { Database } from '#database/database.js';
import type { StorageContext } from '#storage.js';
import type { LocalizedText } from '#text/localized-text.js';
import { findStoredProduct, type StoredProduct } from '../product-writer/stored-products.repository.js';
import { MAX_DESCRIPTION_LENGTH } from '../products/product-limits.js';
import type { ValueChange } from '../supplier-values/supplier-values.schema.js';
import { describeDifferences } from '../supplier-values/value-differences.js';
import { editProducts } from './bulk-edits.service.js';
import { getProductSubject } from './product-audit.js';
import type { BulkReplacement, ReplacementPreview } from './product-input.schema.js';

const MAX_PREVIEWED_CHANGE_COUNT = 20;

/** Returns text as it is if it has no match, or if the result would be too long. */
function replaceInText(text: string, { find, replacement, replacesWholeLine }: BulkReplacement): string {
  const pattern = new RegExp(find.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'), 'gi');
  const matchCount = text.match(pattern)?.length ?? 0;
  if (
    matchCount === 0 ||
    text.length + matchCount * (replacement.length - find.length) > MAX_DESCRIPTION_LENGTH
  ) {
    return text;
  }
  const result = replacesWholeLine
    ? text
        .split('\n')
        .flatMap((line) => (line.search(pattern) === -1 ? line : replacement || []))
        .join('\n')
    : text.replace(pattern, () => replacement);
  return result.replace(/\n{3,}/g, '\n\n').trim();
}

/** Returns undefined if the description stays as it is. */
function planDescription(
  { fields: { description } }: StoredProduct,
  request: BulkReplacement,
): LocalizedText | undefined {
  const result = { en: replaceInText(description.en, request), ar: replaceInText(description.ar, request) };
  return isDeepStrictEqual(result, description) ? undefined : result;
}

export function replaceInDescriptions(context: StorageContext, request: BulkReplacement): Promise<number> {
  return editProducts(context, request.productIds, (product) => {
    const description = planDescription(product, request);
    return description && { fields: { description } };
  });
}

function describeChanges({ id, fields }: StoredProduct, description: LocalizedText): ValueChange[] {
  return describeDifferences<'descriptionEn' | 'descriptionAr'>(
    { descriptionEn: fields.description.en, descriptionAr: fields.description.ar },
    { descriptionEn: description.en, descriptionAr: description.ar },
  ).map((difference) => ({
    productId: id,
    productTitle: getProductSubject(fields),
    variantName: '',
    ...difference,
  }));
}

export async function previewDescriptionReplacement(
  database: Database,
  request: BulkReplacement,
): Promise<ReplacementPreview> {
  const preview: ReplacementPreview = { changedCount: 0, changes: [] };
  for (const productId of new Set(request.productIds)) {
    const product = findStoredProduct(database, productId);
    const description = product && planDescription(product, request);
    if (product && description) {
      preview.changedCount++;
      if (preview.changes.length < MAX_PREVIEWED_CHANGE_COUNT) {
        preview.changes.push(...describeChanges(product, description));
      }
    }
    await yieldToEventLoop();
  }
  return preview;
}
