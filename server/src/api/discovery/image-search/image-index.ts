import type { Database } from '#database/database.js';
import { HashList } from './hash-list.js';
import { listImageHashes } from './image-features.repository.js';

const BATCH_SIZE = 500;

/** Every image's hash, for photo search. A deleted image's hash stays until the server restarts. */
export class ImageIndex {
  private readonly hashes = new HashList();
  private lastImageId = 0;

  constructor(private readonly database: Database) {}

  findNearestImageIds(hash: Uint8Array, limit: number): number[] {
    this.loadNewHashes();
    return this.hashes.findNearestIds(hash, limit);
  }

  private loadNewHashes(): void {
    let rows: ReturnType<typeof listImageHashes>;
    do {
      rows = listImageHashes(this.database, this.lastImageId, BATCH_SIZE);
      for (const { imageId, hash } of rows) {
        this.hashes.addHash(imageId, hash);
        this.lastImageId = imageId;
      }
    } while (rows.length === BATCH_SIZE);
  }
}
