import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createProduct, type ProductCreation } from '#api/catalog/product-writer/product-writer.service.js';
import { insertStore } from '#api/catalog/stores/stores.repository.js';
import type { StorageContext } from '#storage.js';
import type { LocalizedText } from '#text/localized-text.js';
import { hasArabicLetter } from '#text/words.js';

export type SetText = string | Partial<LocalizedText>;

export function readJsonFile<Content>(directory: string, fileName: string): Content {
  return JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')) as Content;
}

export function localizeText(text: SetText): LocalizedText {
  if (typeof text !== 'string') {
    return { ar: text.ar ?? '', en: text.en ?? '' };
  }
  return hasArabicLetter(text) ? { ar: text, en: '' } : { ar: '', en: text };
}

function findOrInsertStore({ database }: StorageContext, name: string, country: string): string {
  const row = database.findRow<{ id: number }>('SELECT id FROM stores WHERE name = @name', { name });
  return row === undefined
    ? insertStore(database, {
        name,
        country,
        logoUrl: null,
        isLocal: country === 'LB',
        minLeadTimeDays: null,
        maxLeadTimeDays: null,
      })
    : String(row.id);
}

/** Returns the product's id. By default it has one $10 variant. */
export function createSetProduct(
  context: StorageContext,
  fields: Pick<ProductCreation, 'handle' | 'title' | 'description' | 'attributes'> & Partial<ProductCreation>,
  store = { name: 'Evaluation', country: '' },
): string {
  const storeId = findOrInsertStore(context, store.name, store.country);
  return context.database.runTransaction(() =>
    createProduct(
      context,
      { storeId, source: 'import' },
      {
        categoryId: 'lifestyle',
        active: true,
        images: [],
        variants: [{ priceCents: 1000, stock: 100 }],
        ...fields,
      },
    ),
  );
}
