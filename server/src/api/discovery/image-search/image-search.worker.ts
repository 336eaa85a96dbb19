import type { Database } from '#database/database.js';
import { createDatabaseSingleton } from '#workers/database-singleton.js';
import { rankBySimilarity } from './centered-similarity.js';
import { extractQueryFeatures, type ViewFeatures } from './image-features.js';
import {
  findImagePatches,
  type ListedImage,
  listImagesOfListedProducts,
} from './image-features.repository.js';
import { ImageIndex } from './image-index.js';
import { isNonProductImage } from './non-product-classifier.js';
import { findMutualMatches } from './patch-matching.js';
import { decodePatchSet } from './patches.js';
import type { RgbImage } from './rgb-image.js';
import { scoreSpatialConsistency } from './spatial-verification.js';

const SHORTLIST_IMAGE_COUNT = 500;
const VERIFIED_IMAGE_COUNT = 25;
const RESULT_COUNT = 30;
const SPATIAL_SCORE_WEIGHT = 23;
// Correct matches start at this score. Most photos of an unstocked product reach it too.
const MIN_MATCH_SCORE = 0.5;
// Nine in ten photos of an unstocked product stay below this score.
const MIN_RECOGNITION_SCORE = 1;
// An unrelated image can reach MIN_RECOGNITION_SCORE by chance, but rarely this share of a true match's score.
const MIN_SHARE_OF_BEST_SCORE = 0.8;

interface ImageMatches {
  productIds: number[];
  isRecognized: boolean;
}

type ScoredImage = ListedImage & { score: number };

const NO_MATCHES: ImageMatches = { productIds: [], isRecognized: false };

const getImageIndex = createDatabaseSingleton((database) => new ImageIndex(database));

function addSpatialScore(database: Database, image: ScoredImage, views: ViewFeatures[]): ScoredImage {
  const patches = decodePatchSet(findImagePatches(database, image.imageId) ?? new Uint8Array());
  // Dividing by sidePixels keeps the view with more patches from dominating.
  const spatialScore = views.reduce(
    (sum, view) => sum + scoreSpatialConsistency(findMutualMatches(view.patches, patches)) / view.sidePixels,
    0,
  );
  return { ...image, score: image.score + SPATIAL_SCORE_WEIGHT * spatialScore };
}

/** Keeps the images of match's root category, in order, with those of its own category first. */
function listRelatedImages(match: ListedImage, images: ListedImage[]): ListedImage[] {
  return [
    ...images.filter(({ categoryId }) => categoryId === match.categoryId),
    ...images.filter(({ rootCategoryId }) => rootCategoryId === match.rootCategoryId),
  ];
}

export async function findImageMatches(database: Database, image: RgbImage): Promise<ImageMatches> {
  const features = await extractQueryFeatures(image);
  if (isNonProductImage(features.embedding)) {
    return NO_MATCHES;
  }
  const imageIds = getImageIndex(database).findNearestImageIds(features.hash, SHORTLIST_IMAGE_COUNT);
  const shortlist = rankBySimilarity(features.descriptor, listImagesOfListedProducts(database, imageIds));
  const verifiedImages = shortlist
    .slice(0, VERIFIED_IMAGE_COUNT)
    .map((candidate) => addSpatialScore(database, candidate, features.views))
    .sort((first, second) => second.score - first.score);
  const bestScore = verifiedImages[0]?.score ?? 0;
  if (bestScore < MIN_MATCH_SCORE) {
    return NO_MATCHES;
  }

  const images = [...verifiedImages, ...shortlist.slice(VERIFIED_IMAGE_COUNT)];
  const minScore = Math.max(MIN_RECOGNITION_SCORE, MIN_SHARE_OF_BEST_SCORE * bestScore);
  const recognizedImages = verifiedImages.filter((candidate) => candidate.score >= minScore);
  const [match] = recognizedImages;
  // Products in the recognised product's category rank above other visually similar products.
  const relatedImages = match === undefined ? [] : listRelatedImages(match, images);
  const productIds = new Set(
    [...recognizedImages, ...relatedImages, ...images].map(({ productId }) => productId),
  );
  return { productIds: [...productIds].slice(0, RESULT_COUNT), isRecognized: match !== undefined };
}
