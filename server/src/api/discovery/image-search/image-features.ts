import type { Region } from 'sharp';
import { calculateColourHistogram, HISTOGRAM_INPUT_SIDE_PIXELS } from './colour-histogram.js';
import type { ImageFeatures } from './image-features.repository.js';
import {
  calculateActivations,
  INPUT_SIDE_PIXELS,
  PATCH_COUNT,
  PATCH_DIMENSION_COUNT,
  PATCH_GRID_SIDE,
} from './mobilenet.js';
import { extractSquare, isWhitePixel, type RgbImage } from './rgb-image.js';
import { calculateSimHash } from './simhash.js';
import { findSubjectRegion } from './subject-region.js';
import { MAX_INT8, normalizeVector, quantizeVector } from './vectors.js';

const CENTER_SIDE_FRACTION = 0.6;
// The weight of colour similarity, where the embedding's is 1.
const COLOUR_WEIGHT = 0.6;
const PATCH_SIDE_PIXELS = INPUT_SIDE_PIXELS / PATCH_GRID_SIDE;
const MIN_BACKGROUND_WHITE_FRACTION = 0.9;

function getCenterRegion(region: Region): Region {
  const side = Math.round(Math.max(region.width, region.height) * CENTER_SIDE_FRACTION);
  const width = Math.min(side, region.width);
  const height = Math.min(side, region.height);
  return {
    left: region.left + Math.floor((region.width - width) / 2),
    top: region.top + Math.floor((region.height - height) / 2),
    width,
    height,
  };
}

function isBackgroundPatch(view: RgbImage, patchIndex: number): boolean {
  const left = (patchIndex % PATCH_GRID_SIDE) * PATCH_SIDE_PIXELS;
  const top = Math.floor(patchIndex / PATCH_GRID_SIDE) * PATCH_SIDE_PIXELS;
  let whiteCount = 0;
  for (let y = top; y < top + PATCH_SIDE_PIXELS; y++) {
    for (let x = left; x < left + PATCH_SIDE_PIXELS; x++) {
      whiteCount += Number(isWhitePixel(view, y * view.width + x));
    }
  }
  return whiteCount >= PATCH_SIDE_PIXELS ** 2 * MIN_BACKGROUND_WHITE_FRACTION;
}

/** Gives each patch the length MAX_INT8. A background patch is zero, so it matches nothing. */
function encodePatches(view: RgbImage, patches: Float32Array): Int8Array {
  const encodedPatches = new Int8Array(patches.length);
  for (let patchIndex = 0; patchIndex < PATCH_COUNT; patchIndex++) {
    if (!isBackgroundPatch(view, patchIndex)) {
      const offset = patchIndex * PATCH_DIMENSION_COUNT;
      const patch = patches.subarray(offset, offset + PATCH_DIMENSION_COUNT);
      encodedPatches.set(normalizeVector(patch, MAX_INT8).map(Math.round), offset);
    }
  }
  return encodedPatches;
}

/** Centres the sum on its own mean, not the catalogue's, so that no import invalidates a stored descriptor. */
function combineEmbeddings(first: Float32Array, second: Float32Array): Float32Array {
  const embedding = first.map((value, index) => value + (second[index] ?? 0));
  const mean = embedding.reduce((sum, value) => sum + value, 0) / embedding.length;
  return embedding.map((value) => value - mean);
}

/** Describes two views: the subject, and its centre. */
export async function extractImageFeatures(image: RgbImage): Promise<ImageFeatures> {
  const region = findSubjectRegion(image);
  const subjectView = await extractSquare(image, region, INPUT_SIDE_PIXELS, 'contain');
  const centerView = await extractSquare(image, getCenterRegion(region), INPUT_SIDE_PIXELS, 'contain');
  const subject = calculateActivations(subjectView);
  const center = calculateActivations(centerView);
  const thumbnail = await extractSquare(image, region, HISTOGRAM_INPUT_SIDE_PIXELS, 'fill');
  const descriptor = quantizeVector(
    Float32Array.of(
      ...normalizeVector(
        combineEmbeddings(normalizeVector(subject.embedding), normalizeVector(center.embedding)),
      ),
      ...normalizeVector(calculateColourHistogram(thumbnail), Math.sqrt(COLOUR_WEIGHT)),
    ),
  );
  return {
    descriptor,
    hash: calculateSimHash(descriptor),
    patches: encodePatches(subjectView, subject.patches),
  };
}
