import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { extractQueryFeatures } from '#api/discovery/image-search/image-features.js';
import { decodeRgbImage } from '#api/discovery/image-search/rgb-image.js';
import { averageVectors, calculateDotProduct } from '#api/discovery/image-search/vectors.js';
import { restrictedSharp as sharp } from '#api/platform/media/restricted-sharp.js';
import { readDemoImage } from '../dev/demo-images.js';
import { drawNonProductImage, NON_PRODUCT_KINDS, TRAINING_SEED_COUNT } from '../dev/non-product-images.js';

const CATALOG_DIRECTORY = new URL('../dev/demo-catalog/', import.meta.url);
const OUTPUT_DIRECTORY = new URL('../src/api/discovery/image-search/generated/', import.meta.url);
const EPOCH_COUNT = 600;
const LEARNING_RATE = 4;
const WEIGHT_DECAY = 0.0002;

interface Example {
  embedding: Float32Array;
  /** 1 for an image without a product. */
  label: number;
}

async function createExample(content: Buffer, label: number): Promise<Example> {
  const { embedding } = await extractQueryFeatures(await decodeRgbImage(content));
  return { embedding, label };
}

async function listDemoImageReferences(): Promise<string[]> {
  const fileNames = (await readdir(CATALOG_DIRECTORY)).sort();
  const texts = await Promise.all(
    fileNames.map((name) => readFile(new URL(name, CATALOG_DIRECTORY), 'utf8')),
  );
  return texts.flatMap((text) =>
    (JSON.parse(text) as { images?: string[] }[]).flatMap((row) => row.images ?? []),
  );
}

/** A close-up or a dim, blurred photo still shows a product. index alternates between them. */
function degradePhoto(content: Buffer, index: number): Promise<Buffer> {
  const image = sharp(content).resize(600, 600);
  return index % 2 === 0
    ? image.extract({ left: 180, top: 170, width: 240, height: 260 }).toBuffer()
    : image.linear(0.4).blur(2.5).toBuffer();
}

async function listExamples(): Promise<Example[]> {
  const examples: Example[] = [];
  for (const kind of NON_PRODUCT_KINDS) {
    for (let seed = 0; seed < TRAINING_SEED_COUNT; seed++) {
      examples.push(await createExample(await drawNonProductImage(kind, seed), 1));
    }
  }
  for (const [index, reference] of (await listDemoImageReferences()).entries()) {
    const content = await readDemoImage(reference);
    examples.push(
      await createExample(content, 0),
      await createExample(await degradePhoto(content, index), 0),
    );
  }
  return examples;
}

/** Minimises the L2-regularised log loss by full-batch gradient descent. */
function fitLogisticRegression(examples: Example[]): { weights: Float32Array; bias: number } {
  let weights = new Float32Array(examples[0]?.embedding.length ?? 0);
  let bias = 0;
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    let biasGradient = 0;
    const gradients = examples.map(({ embedding, label }) => {
      const error = 1 / (1 + Math.exp(-calculateDotProduct(weights, embedding) - bias)) - label;
      biasGradient += error / examples.length;
      return embedding.map((value) => value * error);
    });
    const gradient = averageVectors(gradients);
    weights = weights.map(
      (weight, index) => weight - LEARNING_RATE * ((gradient[index] ?? 0) + WEIGHT_DECAY * weight),
    );
    bias -= LEARNING_RATE * biasGradient;
  }
  return { weights, bias };
}

const { weights, bias } = fitLogisticRegression(await listExamples());
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeFile(
  new URL('non-product-weights.ts', OUTPUT_DIRECTORY),
  `// Written by \`npm run generate:classifier\`. Do not edit.
export const NON_PRODUCT_BIAS = ${bias.toFixed(3)};
export const NON_PRODUCT_WEIGHTS = new Float32Array([${Array.from(weights, (weight) => weight.toFixed(2)).join()}]);
`,
);
