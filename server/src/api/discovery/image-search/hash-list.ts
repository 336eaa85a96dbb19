import type { Database } from '#database/database.js';
import { listImageHashes } from './image-features.repository.js';

const BATCH_SIZE = 500;
// The first quarter of a hash estimates the whole distance, with a standard error of at most 28 bits.
const PREFIX_FRACTION = 1 / 4;
const MAX_ESTIMATE_ERROR_BITS = 100;

interface HashBatch {
  imageIds: number[];
  /** The hashes of imageIds, one after another. */
  words: Int32Array;
}

function convertToWords(bytes: Uint8Array): Int32Array {
  return new Int32Array(new Uint8Array(bytes).buffer);
}

/** The parallel bit count: it sums pairs of bits, then nibbles, then bytes. */
function countSetBits(word: number): number {
  // `| 0` keeps the difference a 32-bit integer.
  const pairSums = (word - ((word >>> 1) & 0x55555555)) | 0;
  const nibbleSums = (pairSums & 0x33333333) + ((pairSums >>> 2) & 0x33333333);
  return Math.imul((nibbleSums + (nibbleSums >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

function calculateHammingDistance(hash: Int32Array, words: Int32Array, offset: number): number {
  let distance = 0;
  for (let index = 0; index < hash.length; index++) {
    distance += countSetBits((hash[index] ?? 0) ^ (words[offset + index] ?? 0));
  }
  return distance;
}

/** Keeps every image's hash in memory. A deleted image's hash stays until the server restarts. */
export class HashIndex {
  private readonly batches: HashBatch[] = [];

  constructor(private readonly database: Database) {}

  /** Returns the ids of the limit images nearest to hash by Hamming distance. The prefix filter makes it approximate. */
  findNearestImageIds(hash: Uint8Array, limit: number): number[] {
    this.loadNewHashes();
    const hashWords = convertToWords(hash);
    const prefixWords = hashWords.subarray(0, hashWords.length * PREFIX_FRACTION);
    const nearestImages: { imageId: number; distance: number }[] = [];
    let maxDistance = Infinity;
    const dropFarthestImages = (): void => {
      nearestImages.sort((first, second) => first.distance - second.distance).splice(limit);
      maxDistance = nearestImages[limit - 1]?.distance ?? Infinity;
    };

    for (const { imageIds, words } of this.batches) {
      for (let index = 0; index < imageIds.length; index++) {
        const offset = index * hashWords.length;
        const estimatedDistance = calculateHammingDistance(prefixWords, words, offset) / PREFIX_FRACTION;
        if (estimatedDistance > maxDistance + MAX_ESTIMATE_ERROR_BITS) {
          continue;
        }
        const distance = calculateHammingDistance(hashWords, words, offset);
        if (distance < maxDistance) {
          nearestImages.push({ imageId: imageIds[index] ?? 0, distance });
        }
      }
      if (nearestImages.length > 2 * limit) {
        dropFarthestImages();
      }
    }
    dropFarthestImages();
    return nearestImages.map(({ imageId }) => imageId);
  }

  private loadNewHashes(): void {
    for (;;) {
      const lastImageId = this.batches.at(-1)?.imageIds.at(-1) ?? 0;
      const rows = listImageHashes(this.database, lastImageId, BATCH_SIZE);
      if (rows.length === 0) {
        return;
      }
      this.batches.push({
        imageIds: rows.map((row) => row.imageId),
        words: convertToWords(Buffer.concat(rows.map((row) => row.hash))),
      });
    }
  }
}
