import { LRUCache } from 'lru-cache';
import type { Database } from '../../database/database.js';
import { Dictionary } from '../../text/dictionary.js';
import { Multimap } from '../../text/multimap.js';
import { hasDigit, splitWords } from '../../text/words.js';
import type { Occurrences } from './occurrences.js';
import {
  findSearchableText,
  getLatestRevision,
  listIndexedWords,
  listOccurrences,
  listSearchDocuments,
  type SearchDocument,
} from './search-index.repository.js';

const OCCURRENCE_CACHE_BYTES = 32 * 1024 * 1024;
const CACHE_ENTRY_OVERHEAD_BYTES = 256;
// Above this share of changed products, reading the index's words is faster than splitting the products' text.
const MAX_INCREMENTAL_SHARE = 0.1;

/** The part of the search index that is kept in memory: its words, and each product's filter and sort keys. */
export class CatalogIndex {
  /** Indexed by product id. */
  readonly documents: (SearchDocument | undefined)[] = [];
  /** Omits words with digits. It may hold words that no product has any longer; those have no occurrences. */
  readonly dictionary = new Dictionary();
  readonly titleWordsByFirstLetter = new Multimap<string, string>();
  revision = 0;
  private readonly titleCountsByWord = new Map<string, number>();
  private readonly occurrencesByWord = new LRUCache<string, Occurrences>({
    maxSize: OCCURRENCE_CACHE_BYTES,
    sizeCalculation: (occurrences) => occurrences.byteLength + CACHE_ENTRY_OVERHEAD_BYTES,
    memoMethod: (word) => listOccurrences(this.database, word),
  });

  constructor(readonly database: Database) {}

  /** Reads the changes that any connection has committed since the last call. */
  applyChanges(): void {
    const latestRevision = getLatestRevision(this.database);
    if (latestRevision === this.revision) {
      return;
    }
    const changedDocuments = listSearchDocuments(this.database, this.revision);
    for (const document of changedDocuments) {
      this.documents[document.productId] = document;
    }
    if (changedDocuments.length > this.documents.length * MAX_INCREMENTAL_SHARE) {
      for (const { word, titleCount } of listIndexedWords(this.database)) {
        this.addWord(word, titleCount);
      }
    } else {
      for (const { productId } of changedDocuments) {
        this.addProductWords(String(productId));
      }
    }
    this.occurrencesByWord.clear();
    this.revision = latestRevision;
  }

  getOccurrences(word: string): Occurrences {
    return this.occurrencesByWord.memo(word);
  }

  /** An estimate, for ordering words by frequency: an edited product counts again. */
  getTitleCount(word: string): number {
    return this.titleCountsByWord.get(word) ?? 0;
  }

  private addWord(word: string, titleCount: number): void {
    if (hasDigit(word)) {
      return;
    }
    this.dictionary.addWord(word);
    if (titleCount > 0) {
      if (!this.titleCountsByWord.has(word)) {
        this.titleWordsByFirstLetter.add(word.charAt(0), word);
      }
      this.titleCountsByWord.set(word, titleCount);
    }
  }

  private addProductWords(productId: string): void {
    const text = findSearchableText(this.database, productId);
    if (text === undefined) {
      return;
    }
    for (const word of splitWords(`${text.titleEn} ${text.titleAr}`)) {
      this.addWord(word, this.getTitleCount(word) + 1);
    }
    for (const word of splitWords(`${text.details} ${text.description}`)) {
      this.addWord(word, 0);
    }
  }
}
