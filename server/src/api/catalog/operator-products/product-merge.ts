import { parseInput } from '#http/parse-input.js';
import { assertNoConflicts } from '#merging/edit-conflicts.js';
import { mergeLists } from '#merging/merge-lists.js';
import { type Conflict, type Merge, mergeFields } from '#merging/merge-values.js';
import type { ProductAttribute } from '../products/products.schema.js';
import type { OperatorProduct } from './operator-products.schema.js';
import { type ProductUpdate, productUpdateSchema } from './product-input.schema.js';
import { mergeSizeChart, mergeVariantChanges } from './variant-merge.js';

/** An attribute has no id, so it is the same one while its name stays in either language. */
function getAttributeKeys({ name, value }: ProductAttribute): string[] {
  return [JSON.stringify([name.en, name.ar, value.en, value.ar]), name.en.toLowerCase(), name.ar];
}

/** Returns update with other writers' changes since update.base merged into it, or throws edit_conflict. */
export function mergeProductUpdate(
  stored: OperatorProduct,
  { base = {}, ...update }: ProductUpdate,
): ProductUpdate {
  const { title, description, attributes, images, sizeChart, variants, ...scalars } = update;
  const conflicts: Conflict[] = [];

  function collectMerge<Value>(merge: Merge<Value>): Value {
    conflicts.push(...merge.conflicts);
    return merge.value;
  }

  const merged: ProductUpdate = {
    ...update,
    ...collectMerge(mergeFields({ categoryId: stored.categoryId, active: stored.active }, scalars, base)),
    title: collectMerge(mergeFields(stored.title, title, base.title, 'title')),
    description: collectMerge(mergeFields(stored.description, description, base.description, 'description')),
  };
  if (images && base.images) {
    const lists = { base: base.images, submitted: images, stored: stored.images };
    merged.images = collectMerge(mergeLists(lists, 'images', (url) => [url]));
  }
  if (attributes && base.attributes) {
    const lists = { base: base.attributes, submitted: attributes, stored: stored.attributes };
    merged.attributes = collectMerge(mergeLists(lists, 'attributes', getAttributeKeys));
  }
  if (sizeChart !== undefined && base.sizeChart !== undefined) {
    merged.sizeChart = collectMerge(mergeSizeChart(stored, sizeChart, base.sizeChart));
  }
  if (variants) {
    merged.variants = collectMerge(mergeVariantChanges(stored, variants, base.variants));
  }
  assertNoConflicts(conflicts);
  // Two valid lists can merge into one that is too long.
  parseInput(productUpdateSchema, { images: merged.images, attributes: merged.attributes });
  return merged;
}
