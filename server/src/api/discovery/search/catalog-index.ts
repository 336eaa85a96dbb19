import { findSearchableText } from '#api/catalog/search-index/search-indexing.repository.js';
import type { Database } from '#database/database.js';
import { splitIntoBatches } from '#group-items.js';
import { Dictionary } from '#text/dictionary.js';
import { Multimap } from '#text/multimap.js';
import { hasDigit, splitWords } from '#text/words.js';
import { OccurrenceCache } from './occurrence-cache.js';
import { encodeOccurrence, isInTitle, type Occurrences } from './occurrences.js';
import { ScratchArrays } from './scratch-arrays.js';
import {
  type ChangedProduct,
  listChangedProducts,
  listIndexedWords,
  listSearchDocuments,
  type SearchDocument,
} from './search-index.repository.js';
import { StoreNames } from './store-names.js';

// Reading a rarer word from SQLite takes well under a millisecond.
const MIN_FREQUENT_FIELD_COUNT = 700;
// These two bound the heap that a catalogue takes, whatever its text. Any other word matches only as it is typed.
const MAX_DICTIONARY_WORD_COUNT = 250_000;
const MAX_DICTIONARY_WORD_LENGTH = 24;
const PRODUCT_BATCH_SIZE = 50;
// Above this share of changed products, reading the whole index is faster than splitting the products' text.
const MAX_INCREMENTAL_SHARE = 0.1;

/** The part of the search index that is kept in memory: words, frequent occurrences, and filter and sort keys. */
export class CatalogIndex {
  /** Indexed by product id. They are read for every match, where an object per product would be slow. */
  readonly titleEnWordCounts: number[] = [];
  readonly titleArWordCounts: number[] = [];
  readonly headPositions: number[] = [];
  /** It may hold words that no product has any longer; those have no occurrences. */
  readonly dictionary = new Dictionary();
  readonly titleWordsByFirstLetter = new Multimap<string, string>();
  readonly storeNames: StoreNames;
  readonly scratchArrays = new ScratchArrays(() => this.getIdCount());
  /** The words whose occurrences are slow to read, as of the last full load. */
  frequentWords: string[] = [];
  revision = 0;
  /** Indexed by product id, and read on first use. */
  private readonly documents: (SearchDocument | undefined)[] = [];
  private readonly titleCountsByWord = new Map<string, number>();
  private readonly occurrenceCache: OccurrenceCache;

  constructor(readonly database: Database) {
    this.occurrenceCache = new OccurrenceCache(database);
    this.storeNames = new StoreNames(database);
  }

  /** Reads the changes that any connection has committed since the last call. */
  applyChanges(): void {
    const { products, revision } = listChangedProducts(this.database, this.revision);
    products.forEach((product) => this.setProduct(product));
    if (products.length > this.getIdCount() * MAX_INCREMENTAL_SHARE) {
      this.reloadWords();
    } else {
      const productIds = products.map(({ productId }) => productId);
      splitIntoBatches(productIds, PRODUCT_BATCH_SIZE).forEach((batch) => this.updateWords(batch));
    }
    this.revision = revision;
    this.storeNames.applyChanges();
  }

  /** One more than the highest product id. */
  getIdCount(): number {
    return this.documents.length;
  }

  getDocument(productId: number): SearchDocument | undefined {
    if (this.documents[productId] === undefined) {
      this.cacheDocuments(productId, productId);
    }
    return this.documents[productId];
  }

  cacheDocuments(firstId: number, lastId: number): void {
    for (const document of listSearchDocuments(
      this.database,
      firstId,
      Math.min(lastId, this.getIdCount() - 1),
    )) {
      this.documents[document.productId] = document;
    }
  }

  getOccurrences(word: string): Occurrences {
    return this.occurrenceCache.getOccurrences(word);
  }

  /** True if a listed product has word. */
  hasWord(word: string): boolean {
    return (this.dictionary.hasWord(word) || !this.acceptsWord(word)) && this.getOccurrences(word).length > 0;
  }

  /** False for a word that dictionary omits even if the catalogue has it. */
  acceptsWord(word: string): boolean {
    const hasCapacity =
      this.dictionary.getWordCount() < MAX_DICTIONARY_WORD_COUNT || this.dictionary.hasWord(word);
    return hasCapacity && word.length <= MAX_DICTIONARY_WORD_LENGTH && !hasDigit(word);
  }

  /** An estimate, for ordering words by frequency: an edited product counts again. */
  getTitleCount(word: string): number {
    return this.titleCountsByWord.get(word) ?? 0;
  }

  private setProduct({ productId, titleEnWordCount, titleArWordCount, headPosition }: ChangedProduct): void {
    this.documents[productId] = undefined;
    this.titleEnWordCounts[productId] = titleEnWordCount;
    this.titleArWordCounts[productId] = titleArWordCount;
    this.headPositions[productId] = headPosition;
  }

  private addWord(word: string, titleCount: number): void {
    if (!this.acceptsWord(word)) {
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

  private reloadWords(): void {
    this.occurrenceCache.clearEntries();
    const words = listIndexedWords(this.database, MAX_DICTIONARY_WORD_COUNT, MAX_DICTIONARY_WORD_LENGTH);
    words.forEach(({ word, titleCount }) => this.addWord(word, titleCount));
    this.frequentWords = words
      .filter(({ fieldCount }) => fieldCount >= MIN_FREQUENT_FIELD_COUNT)
      .map(({ word }) => word);
  }

  private updateWords(productIds: number[]): void {
    const newOccurrences: [string, number][] = [];
    for (const productId of productIds) {
      const text = findSearchableText(this.database, String(productId));
      const fieldTexts =
        text === undefined ? [] : [text.titleEn, text.titleAr, text.details, text.description];
      for (const [field, fieldText] of fieldTexts.entries()) {
        for (const [position, word] of splitWords(fieldText).entries()) {
          const occurrence = encodeOccurrence(productId, field, position);
          newOccurrences.push([word, occurrence]);
          this.addWord(word, this.getTitleCount(word) + Number(isInTitle(occurrence)));
        }
      }
    }
    this.occurrenceCache.replaceProducts(productIds, newOccurrences);
  }
}
