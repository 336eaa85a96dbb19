import { isDeepStrictEqual } from 'node:util';
import type { Database } from '#database/database.js';
import { ApiError } from '#http/api-error.js';
import { splitWords } from '#text/words.js';
import {
  deleteIndexedText,
  findSearchableText,
  replaceIndexedText,
  replaceSearchDocument,
  type SearchableText,
} from './search-indexing.repository.js';

// Text search packs a product id into 22 bits.
const MAX_PRODUCT_ID = 2 ** 22 - 1;
const NOUN_PHRASE_END_PATTERN = /[,(|:[]\D|\s(?:[-–—/]|with|for|in|by)\s/i;
const TRAILING_WORD_PATTERN = /\d|^(?:.{1,2}|set|pack|kit|pair|pcs|pieces?|inch|mah|spf|pro|max|plus|mini)$/;

/** Returns the index of the title's head noun: `case` in "Phone case with strap", `lamp` in "Table lamp 40 cm". */
function findHeadPosition(englishTitle: string): number {
  const [nounPhrase = ''] = englishTitle.split(NOUN_PHRASE_END_PATTERN, 1);
  return splitWords(nounPhrase).findLastIndex((word) => !TRAILING_WORD_PATTERN.test(word));
}

/**
 * The index holds words as they are written. Stems and synonyms apply to the query, so they need no reindexing.
 * If the text still equals previousText it is not written again, because every write adds to FTS5's merging.
 */
export function indexProduct(database: Database, productId: string, previousText?: SearchableText): void {
  database.assertInTransaction();
  if (Number(productId) > MAX_PRODUCT_ID) {
    throw new ApiError(
      'invalid_state',
      `product id ${productId} exceeds the search index's limit of ${MAX_PRODUCT_ID}`,
    );
  }
  const text = findSearchableText(database, productId);
  const titleEnWords = splitWords(text?.titleEn ?? '');
  const titleArWords = splitWords(text?.titleAr ?? '');
  replaceSearchDocument(database, productId, {
    titleEnWordCount: titleEnWords.length,
    titleArWordCount: titleArWords.length,
    headPosition: findHeadPosition(text?.titleEn ?? ''),
  });
  if (text === undefined) {
    deleteIndexedText(database, productId);
    return;
  }
  if (isDeepStrictEqual(text, previousText)) {
    return;
  }
  replaceIndexedText(database, productId, {
    titleEn: titleEnWords.join(' '),
    titleAr: titleArWords.join(' '),
    details: splitWords(text.details).join(' '),
    description: splitWords(text.description).join(' '),
  });
}
