import sharp from 'sharp';
import type { MediaPurpose } from '#api/platform/media/media.schema.js';
import type { TestUser } from './users.js';

export function createTestImage({ width = 64, height = 48, background = '#14604B' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } }).jpeg();
}

/** Returns the image's URL. */
export async function uploadTestImage(
  user: TestUser,
  purpose: MediaPurpose,
  content?: Buffer,
): Promise<string> {
  const { body } = await user
    .post('/media')
    .field('purpose', purpose)
    .attach('file', content ?? (await createTestImage().toBuffer()), 'photo.jpg')
    .expect(200);
  return body.url;
}
