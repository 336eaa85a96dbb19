import { expect, it } from 'vitest';
import { ImageIndex } from '#api/discovery/image-search/image-index.js';
import { insertImageFeatures } from '#api/discovery/image-search/image-features.repository.js';
import { deleteMediaIfUnused, insertMedia } from '#api/platform/media/media.repository.js';
import { createTestServer } from '../../support/test-server.js';

function createHash(setBitCount: number) {
  return Buffer.from((2n ** BigInt(setBitCount) - 1n).toString(16).padStart(256, '0'), 'hex');
}

async function createIndexFixture() {
  const { database, mediaStore } = (await createTestServer()).context;
  function addImage(setBitCount: number) {
    const url = mediaStore.createUrl('public');
    const features = {
      descriptor: new Int8Array(1),
      patches: new Uint8Array(1),
      hash: createHash(setBitCount),
    };
    insertMedia(database, { url, ownerId: null, purpose: 'product', createdAt: '2027-01-01' });
    insertImageFeatures(database, url, features);
    return url;
  }
  return { database, index: new ImageIndex(database), addImage };
}

it('returns the nearest hashes of all batches, nearest first', async () => {
  const { database, index, addImage } = await createIndexFixture();
  database.runTransaction(() => Array.from({ length: 1024 }, (_, imageIndex) => addImage(imageIndex + 1)));

  expect(index.findNearestImageIds(createHash(500), 3)).toEqual([500, 499, 501]);
});

it('finds an image that was indexed after the newest one was deleted', async () => {
  const { database, index, addImage } = await createIndexFixture();
  const deletedUrl = addImage(0);
  index.findNearestImageIds(createHash(0), 1);
  deleteMediaIfUnused(database, deletedUrl);

  addImage(100);

  expect(index.findNearestImageIds(createHash(100), 1)).toEqual([2]);
});
