import type { Database } from '#database/database.js';
import { extractImageFeatures } from './image-features.js';
import type { ImageFeatures } from './image-features.repository.js';
import type { RgbImage } from './rgb-image.js';

export function describeCatalogImage(_database: Database, image: RgbImage): Promise<ImageFeatures> {
  return extractImageFeatures(image);
}
