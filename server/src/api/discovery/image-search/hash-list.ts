import { calculateHammingDistance } from './hamming-distance.js';

export const HASH_BYTE_COUNT = 128;

const HASH_WORD_COUNT = HASH_BYTE_COUNT / Int32Array.BYTES_PER_ELEMENT;
// The first quarter of a hash estimates the whole distance, with a standard error of at most 28 bits.
const PREFIX_FRACTION = 1 / 4;
const MAX_ESTIMATE_ERROR_BITS = 100;

function convertToWords(bytes: Uint8Array): Int32Array {
  return new Int32Array(new Uint8Array(bytes).buffer);
}

/** SimHashes in memory, each under an id. */
export class HashList {
  private readonly ids: number[] = [];
  /** The hashes of ids, one after another, and then spare capacity. */
  private words = new Int32Array(HASH_WORD_COUNT);

  addHash(id: number, hash: Uint8Array): void {
    const offset = this.ids.length * HASH_WORD_COUNT;
    if (offset === this.words.length) {
      const grownWords = new Int32Array(2 * offset);
      grownWords.set(this.words);
      this.words = grownWords;
    }
    this.words.set(convertToWords(hash), offset);
    this.ids.push(id);
  }

  /** id must be in the list. The last hash fills the gap. */
  removeHash(id: number): void {
    const index = this.ids.indexOf(id);
    const lastIndex = this.ids.length - 1;
    this.words.copyWithin(
      index * HASH_WORD_COUNT,
      lastIndex * HASH_WORD_COUNT,
      (lastIndex + 1) * HASH_WORD_COUNT,
    );
    this.ids.copyWithin(index, lastIndex).pop();
  }

  /** Returns the limit ids nearest to hash by Hamming distance. The prefix filter makes it approximate. */
  findNearestIds(hash: Uint8Array, limit: number): number[] {
    const { ids, words } = this;
    const hashWords = convertToWords(hash);
    const prefixWords = hashWords.subarray(0, HASH_WORD_COUNT * PREFIX_FRACTION);
    const candidates: { id: number; distance: number }[] = [];
    const dropFarthestCandidates = (): void => {
      candidates.sort((first, second) => first.distance - second.distance).splice(limit);
    };

    let maxDistance = HASH_BYTE_COUNT * 8 + 1;
    for (let index = 0; index < ids.length; index++) {
      const offset = index * HASH_WORD_COUNT;
      const estimatedDistance = calculateHammingDistance(prefixWords, words, offset) / PREFIX_FRACTION;
      if (estimatedDistance > maxDistance + MAX_ESTIMATE_ERROR_BITS) {
        continue;
      }
      const distance = calculateHammingDistance(hashWords, words, offset);
      if (distance < maxDistance) {
        candidates.push({ id: ids[index] ?? 0, distance });
      }
      if (candidates.length === 2 * limit) {
        dropFarthestCandidates();
        maxDistance = candidates.at(-1)?.distance ?? maxDistance;
      }
    }
    dropFarthestCandidates();
    return candidates.map(({ id }) => id);
  }
}
