import type { Database } from '#database/database.js';
import { createCenteredScorer } from './centered-similarity.js';
import { HashIndex } from './hash-index.js';
import type { ImageSignature } from './image-features.repository.js';
import { listImageDescriptors } from './nearest-images.repository.js';

const hashIndexesByDatabase = new WeakMap<Database, HashIndex>();

export interface ScoredImage {
  url: string;
  score: number;
}

function getHashIndex(database: Database): HashIndex {
  const hashIndex = hashIndexesByDatabase.get(database) ?? new HashIndex(database);
  hashIndexesByDatabase.set(database, hashIndex);
  return hashIndex;
}

function viewAsInt8({ buffer, byteOffset, byteLength }: ArrayBufferView): Int8Array {
  return new Int8Array(buffer, byteOffset, byteLength);
}

/** Finds the limit nearest hashes, and scores the images of listed products by their descriptors, best first. */
export function listNearestImages(
  database: Database,
  signature: ImageSignature,
  limit: number,
): ScoredImage[] {
  const imageIds = getHashIndex(database).findNearestImageIds(signature.hash, limit);
  const images = listImageDescriptors(database, imageIds);
  const scoreDescriptor = createCenteredScorer(
    viewAsInt8(signature.descriptor),
    images.map(({ descriptor }) => viewAsInt8(descriptor)),
  );
  return images
    .map(({ url, descriptor }) => ({ url, score: scoreDescriptor(viewAsInt8(descriptor)) }))
    .sort((first, second) => second.score - first.score);
}
