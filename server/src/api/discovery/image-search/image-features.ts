import type { Region } from 'sharp';
import { calculateColourHistogram, HISTOGRAM_INPUT_SIDE_PIXELS } from './colour-histogram.js';
import type { ImageFeatures, ImageSignature } from './image-features.repository.js';
import { calculateActivations } from './mobilenet.js';
import { createPatchSet, encodePatchSet, type DescribedPatchSet } from './patches.js';
import { extractSquare, type RgbImage } from './rgb-image.js';
import { calculateSimHash } from './simhash.js';
import { findSubjectRegion } from './subject-region.js';
import { averageVectors, normalizeVector, quantizeVector } from './vectors.js';

// Patches match only at a similar scale. A query's small view has the catalogue's scale if the query is a
// close-up, and its enlarged centre has it if the query shows the whole product.
const CATALOG_VIEW_SIDE_PIXELS = 320;
const SMALL_VIEW_SIDE_PIXELS = 128;
const CENTER_VIEW_SIDE_PIXELS = 192;
const CENTER_SIDE_FRACTION = 0.7;
// The weight of colour similarity, where the embedding's is 1.
const COLOUR_WEIGHT = 0.6;

export interface ViewFeatures {
  sidePixels: number;
  embedding: Float32Array;
  patches: DescribedPatchSet;
}

export interface QueryFeatures extends ImageSignature {
  /** A unit vector that combines the embeddings of views. */
  embedding: Float32Array;
  views: ViewFeatures[];
}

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

async function describeView(image: RgbImage, region: Region, sidePixels: number): Promise<ViewFeatures> {
  const view = await extractSquare(image, region, sidePixels, 'contain');
  const { embedding, patchMap } = calculateActivations(view);
  return { sidePixels, embedding: normalizeVector(embedding), patches: createPatchSet(view, patchMap) };
}

/** Centres the result on its own mean, not the catalogue's, so that no import invalidates a stored descriptor. */
function combineEmbeddings(views: ViewFeatures[]): Float32Array {
  const embedding = averageVectors(views.map((view) => view.embedding));
  const mean = embedding.reduce((sum, value) => sum + value, 0) / embedding.length;
  return normalizeVector(embedding.map((value) => value - mean));
}

async function describeColours(image: RgbImage, region: Region): Promise<Float32Array> {
  const thumbnail = await extractSquare(image, region, HISTOGRAM_INPUT_SIDE_PIXELS, 'fill');
  return normalizeVector(calculateColourHistogram(thumbnail), Math.sqrt(COLOUR_WEIGHT));
}

function createSignature(embedding: Float32Array, histogram: Float32Array): ImageSignature {
  const vector = new Float32Array(embedding.length + histogram.length);
  vector.set(embedding);
  vector.set(histogram, embedding.length);
  const descriptor = quantizeVector(vector);
  return { descriptor, hash: calculateSimHash(descriptor) };
}

/** A change to the result needs a migration that deletes the stored features. */
export async function extractImageFeatures(image: RgbImage): Promise<ImageFeatures> {
  const region = findSubjectRegion(image);
  const [histogram, view] = await Promise.all([
    describeColours(image, region),
    describeView(image, region, CATALOG_VIEW_SIDE_PIXELS),
  ]);
  return { ...createSignature(combineEmbeddings([view]), histogram), patches: encodePatchSet(view.patches) };
}

/** A change to the embedding needs `npm run generate:classifier`. */
export async function extractQueryFeatures(image: RgbImage): Promise<QueryFeatures> {
  const region = findSubjectRegion(image);
  // sharp scales the later views in its own threads while the model runs on the first.
  const [histogram, ...views] = await Promise.all([
    describeColours(image, region),
    describeView(image, region, SMALL_VIEW_SIDE_PIXELS),
    describeView(image, getCenterRegion(region), CENTER_VIEW_SIDE_PIXELS),
  ]);
  const embedding = combineEmbeddings(views);
  return { ...createSignature(embedding, histogram), embedding, views };
}
