import type { Database } from '#database/database.js';
import { extractImageFeatures } from './image-features.js';
import { findImagePatches, type ImageFeatures } from './image-features.repository.js';
import { listNearestImages, type ScoredImage } from './nearest-images.js';
import { listImageProductIds, listRelatedProductIds } from './nearest-images.repository.js';
import { findMutualMatches } from './patch-matching.js';
import type { RgbImage } from './rgb-image.js';
import { scoreSpatialConsistency } from './spatial-verification.js';

const SHORTLIST_IMAGE_COUNT = 500;
const VERIFIED_IMAGE_COUNT = 25;
const RESULT_COUNT = 30;
const SPATIAL_SCORE_WEIGHT = 0.04;
// Cosine similarity is at most 1, so this score needs dozens of spatially consistent patch matches.
const MIN_RECOGNITION_SCORE = 2;

function addSpatialScore(database: Database, image: ScoredImage, queryPatches: Int8Array): ScoredImage {
  const patches = findImagePatches(database, image.url);
  if (patches === undefined) {
    return image;
  }
  const spatialScore = scoreSpatialConsistency(findMutualMatches(queryPatches, patches));
  return { ...image, score: image.score + SPATIAL_SCORE_WEIGHT * spatialScore };
}

export function describeCatalogImage(_database: Database, image: RgbImage): Promise<ImageFeatures> {
  return extractImageFeatures(image);
}

export async function findProductIdsByImage(database: Database, image: RgbImage): Promise<number[]> {
  const features = await extractImageFeatures(image);
  const shortlist = listNearestImages(database, features, SHORTLIST_IMAGE_COUNT);
  const verifiedImages = shortlist
    .slice(0, VERIFIED_IMAGE_COUNT)
    .map((candidate) => addSpatialScore(database, candidate, features.patches))
    .sort((first, second) => second.score - first.score);
  const images = [...verifiedImages, ...shortlist.slice(VERIFIED_IMAGE_COUNT)];
  const productIds = listImageProductIds(database, images, SHORTLIST_IMAGE_COUNT);
  const recognizedImages = verifiedImages.filter((candidate) => candidate.score >= MIN_RECOGNITION_SCORE);
  const recognizedIds = listImageProductIds(database, recognizedImages, RESULT_COUNT);
  // Products in the recognised product's category rank above other visually similar products.
  const relatedIds =
    recognizedIds.length === 0 ? [] : listRelatedProductIds(database, String(recognizedIds[0]), productIds);
  return [...new Set([...recognizedIds, ...relatedIds, ...productIds])].slice(0, RESULT_COUNT);
}
