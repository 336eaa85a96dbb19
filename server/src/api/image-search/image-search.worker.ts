import type { Database } from '../../database/database.js';
import { extractImageFeatures } from './image-features.js';
import { findImagePatches, type ImageFeatures } from './image-features.repository.js';
import { listNearestImages, listPicturedProductIds, type ScoredImage } from './nearest-images.repository.js';
import { findMutualMatches } from './patch-matching.js';
import type { RgbImage } from './rgb-image.js';
import { scoreSpatialConsistency } from './spatial-verification.js';

const SHORTLIST_IMAGE_COUNT = 600;
const VERIFIED_IMAGE_COUNT = 40;
const RESULT_COUNT = 30;
const SPATIAL_SCORE_WEIGHT = 0.04;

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
  return listPicturedProductIds(
    database,
    [...verifiedImages, ...shortlist.slice(VERIFIED_IMAGE_COUNT)],
    RESULT_COUNT,
  );
}
