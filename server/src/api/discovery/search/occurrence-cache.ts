import { LRUCache } from 'lru-cache';
import type { Database } from '#database/database.js';
import { encodeOccurrence, findLowerBound, getProductId, type Occurrences } from './occurrences.js';
import { listOccurrences } from './search-index.repository.js';

const CACHE_BYTES = 40 * 1024 * 1024;
const ENTRY_OVERHEAD_BYTES = 2048;
// Bounds the memory that additions take for a word that is never queried.
const MAX_ADDITION_SHARE = 0.03;

interface Entry {
  /** The cache's revision that occurrences reflects. */
  revision: number;
  occurrences: Occurrences;
  /** The word's occurrences in the products that changed after revision. */
  additions: { occurrence: number; revision: number }[];
}

/** Caches each word's occurrences. A list is patched when it is next read, so a change costs only its own words. */
export class OccurrenceCache {
  private revision = 0;
  private readonly revisionsByProductId: number[] = [];
  /** Both fields ascend, so the first change after a revision has the lowest id that changed since. */
  private changes: { revision: number; minProductId: number }[] = [];
  private readonly entriesByWord = new LRUCache<string, Entry>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ occurrences }) => occurrences.byteLength + ENTRY_OVERHEAD_BYTES,
    memoMethod: (word) => this.createEntry(listOccurrences(this.database, word)),
  });

  constructor(private readonly database: Database) {}

  getOccurrences(word: string): Occurrences {
    const entry = this.entriesByWord.memo(word);
    return entry.revision === this.revision ? entry.occurrences : this.patchEntry(word, entry);
  }

  clearEntries(): void {
    this.entriesByWord.clear();
  }

  /** newOccurrences holds every occurrence that productIds have now. Each call is one revision. */
  replaceProducts(productIds: number[], newOccurrences: [string, number][]): void {
    const revision = ++this.revision;
    const minProductId = productIds.reduce((min, productId) => Math.min(min, productId));
    this.changes = this.changes.filter((change) => change.minProductId < minProductId);
    this.changes.push({ revision, minProductId });
    for (const productId of productIds) {
      // An array with gaps would be slow to read.
      while (this.revisionsByProductId.length < productId) {
        this.revisionsByProductId.push(0);
      }
      this.revisionsByProductId[productId] = revision;
    }
    for (const [word, occurrence] of newOccurrences) {
      this.entriesByWord.peek(word)?.additions.push({ occurrence, revision });
    }
    for (const [word] of newOccurrences) {
      const entry = this.entriesByWord.peek(word);
      if (entry !== undefined && entry.additions.length > entry.occurrences.length * MAX_ADDITION_SHARE) {
        this.patchEntry(word, entry);
      }
    }
  }

  private createEntry(occurrences: Occurrences): Entry {
    return { revision: this.revision, occurrences, additions: [] };
  }

  private getProductRevision(occurrence: number): number {
    return this.revisionsByProductId[getProductId(occurrence)] ?? 0;
  }

  /** An import adds products at the end of every list, so most of a list can be copied without being read. */
  private countUnchangedPrefix({ revision, occurrences }: Entry): number {
    const firstChange = this.changes[this.changes.findLastIndex((change) => change.revision <= revision) + 1];
    return findLowerBound(occurrences, encodeOccurrence(firstChange?.minProductId ?? 0, 0, 0));
  }

  /** Merges the occurrences of unchanged products with the latest additions of the changed ones. */
  private patchEntry(word: string, entry: Entry): Occurrences {
    const added = entry.additions
      .filter(({ occurrence, revision }) => this.getProductRevision(occurrence) === revision)
      .map(({ occurrence }) => occurrence)
      .sort((first, second) => first - second);
    const unchangedCount = this.countUnchangedPrefix(entry);
    const merged = new Uint32Array(entry.occurrences.length + added.length);
    merged.set(entry.occurrences.subarray(0, unchangedCount));
    let mergedCount = unchangedCount;
    let addedIndex = 0;
    for (let index = unchangedCount; index < entry.occurrences.length; index++) {
      const occurrence = entry.occurrences[index] ?? 0;
      while (addedIndex < added.length && (added[addedIndex] ?? 0) < occurrence) {
        merged[mergedCount++] = added[addedIndex++] ?? 0;
      }
      if (this.getProductRevision(occurrence) <= entry.revision) {
        merged[mergedCount++] = occurrence;
      }
    }
    const remaining = added.slice(addedIndex);
    merged.set(remaining, mergedCount);
    const occurrences = merged.subarray(0, mergedCount + remaining.length);
    this.entriesByWord.set(word, this.createEntry(occurrences));
    return occurrences;
  }
}
