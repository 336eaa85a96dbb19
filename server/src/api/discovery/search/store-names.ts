import type { Database } from '#database/database.js';
import { Dictionary } from '#text/dictionary.js';
import { Multimap } from '#text/multimap.js';
import { splitWords } from '#text/words.js';
import { getDataVersion, getStoreNamesJson, hasListedProducts } from './search-index.repository.js';

const MAX_STORE_COUNT = 3;

export interface StoreName {
  id: number;
  name: string;
  words: string[];
}

/** The stores' names, by their words. A store with no listed product is never returned. */
export class StoreNames {
  dictionary = new Dictionary();
  private stores: StoreName[] = [];
  private storesByWord = new Multimap<string, StoreName>();
  private storesJson = '';
  private dataVersion = '';

  constructor(private readonly database: Database) {}

  /** Stores have no revision, but they are few enough to compare after any write to the database. */
  applyChanges(): void {
    const dataVersion = getDataVersion(this.database);
    const storesJson = dataVersion === this.dataVersion ? this.storesJson : getStoreNamesJson(this.database);
    this.dataVersion = dataVersion;
    if (storesJson === this.storesJson) {
      return;
    }
    const rows = JSON.parse(storesJson) as Record<string, string>;
    this.storesJson = storesJson;
    this.stores = Object.entries(rows)
      .map(([id, name]) => ({ id: Number(id), name, words: splitWords(name) }))
      .sort((first, second) => first.words.length - second.words.length);
    this.dictionary = new Dictionary();
    this.storesByWord = new Multimap();
    for (const store of this.stores) {
      for (const word of new Set(store.words)) {
        this.dictionary.addWord(word);
        this.storesByWord.add(word, store);
      }
    }
  }

  /** Lists the stores whose whole name is among words. */
  listNamedStores(words: string[]): StoreName[] {
    const stores = new Set(words.flatMap((word) => this.storesByWord.get(word)));
    return this.selectStores([...stores], (store) => store.words.every((word) => words.includes(word)));
  }

  /** Lists the stores whose name has all of words, the shortest name first. */
  listStoresWithWords(words: string[]): StoreName[] {
    const stores = this.storesByWord.get(words[0] ?? '');
    return this.selectStores(stores, (store) => words.every((word) => store.words.includes(word)));
  }

  /** Lists the stores whose name starts with words, of which the last may be incomplete. */
  listStoresWithPrefix(words: string[]): StoreName[] {
    return this.selectStores(this.stores, (store) =>
      words.every((word, wordIndex) => store.words[wordIndex]?.startsWith(word)),
    );
  }

  private selectStores(stores: readonly StoreName[], isMatch: (store: StoreName) => boolean): StoreName[] {
    const matches: StoreName[] = [];
    for (const store of stores) {
      if (matches.length < MAX_STORE_COUNT && isMatch(store) && hasListedProducts(this.database, store.id)) {
        matches.push(store);
      }
    }
    return matches;
  }
}
