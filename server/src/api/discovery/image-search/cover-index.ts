import type { Database } from '#database/database.js';
import { splitIntoBatches } from '#group-items.js';
import { listChangedProducts } from '../search/search-index.repository.js';
import { type Cover, getLastImageId, listCovers, listNewlyIndexedProductIds } from './covers.repository.js';
import { HashList } from './hash-list.js';

const BATCH_SIZE = 500;

/** The hash of each listed product's first image, by root category, for similar products. */
export class CoverIndex {
  private readonly hashesByRootCategoryId = new Map<string, HashList>();
  private readonly hashesByProductId = new Map<number, HashList>();
  private revision = 0;
  private lastImageId: number;

  constructor(private readonly database: Database) {
    // Reading every revision also finds the images that are indexed by now.
    this.lastImageId = getLastImageId(database);
  }

  findNearestProductIds(rootCategoryId: string, hash: Uint8Array, limit: number): number[] {
    this.applyChanges();
    return this.hashesByRootCategoryId.get(rootCategoryId)?.findNearestIds(hash, limit) ?? [];
  }

  /** A cover changes with its product, and again when its image is indexed. */
  private applyChanges(): void {
    const { products, revision } = listChangedProducts(this.database, this.revision);
    const productIds = products.map(({ productId }) => productId);
    const lastImageId = getLastImageId(this.database);
    const indexedProductIds = listNewlyIndexedProductIds(this.database, this.lastImageId);
    for (const batch of splitIntoBatches(productIds.concat(indexedProductIds), BATCH_SIZE)) {
      listCovers(this.database, batch).forEach((cover) => this.setCover(cover));
    }
    this.revision = revision;
    this.lastImageId = lastImageId;
  }

  private setCover({ productId, rootCategoryId, hash }: Cover): void {
    this.hashesByProductId.get(productId)?.removeHash(productId);
    this.hashesByProductId.delete(productId);
    if (hash !== null) {
      const hashes = this.hashesByRootCategoryId.get(rootCategoryId) ?? new HashList();
      hashes.addHash(productId, hash);
      this.hashesByRootCategoryId.set(rootCategoryId, hashes);
      this.hashesByProductId.set(productId, hashes);
    }
  }
}
