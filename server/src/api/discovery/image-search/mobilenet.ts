import '@tensorflow/tfjs-backend-wasm';
import { loadGraphModelSync, type GraphModel } from '@tensorflow/tfjs-converter';
import * as tf from '@tensorflow/tfjs-core';
import type { ModelDefinition } from 'nsfwjs/core';
import { MobileNetV2MidModel } from 'nsfwjs/models/mobilenet_v2_mid';
import type { RgbImage } from './rgb-image.js';
import { createCenterWeights } from './vectors.js';

export const PATCH_SIDE_PIXELS = 16;
export const PATCH_DIMENSION_COUNT = 184;

const LAYER_PREFIX =
  'StatefulPartitionedCall/sequential/keras_layer/StatefulPartitionedCall/StatefulPartitionedCall/StatefulPartitionedCall/predict';
// The graph's placeholder accepts only 224 px. This later node takes values from -1 to 1, at any size.
const INPUT_LAYER = `${LAYER_PREFIX}/hub_input/Sub`;
const OUTPUT_LAYERS = ['expanded_conv_5/add', 'expanded_conv_12/add', 'Conv_1/Relu6'].map(
  (name) => `${LAYER_PREFIX}/MobilenetV2/${name}`,
);
const LAST_LAYER_STRIDE_PIXELS = 32;
const POOLING_SIGMA = 0.3;

interface Activations {
  /** The last convolution, pooled over the image. */
  embedding: Float32Array;
  /** PATCH_DIMENSION_COUNT values for each patch, row by row, from an early and a middle layer. */
  patchMap: Float32Array;
}

async function loadModel(definition: ModelDefinition): Promise<GraphModel<tf.io.IOHandlerSync>> {
  await tf.setBackend('wasm');
  const { default: modelJson } = await definition.modelJson();
  const bundles = await Promise.all(definition.weightBundles.map((importBundle) => importBundle()));
  const weights = Buffer.concat(bundles.map((bundle) => Buffer.from(bundle.default, 'base64')));
  return loadGraphModelSync([modelJson, new Uint8Array(weights).buffer]);
}

const model = await loadModel(MobileNetV2MidModel as ModelDefinition);

/** Reads and frees tensor. Call it outside tf.tidy, which inspects every element of a returned typed array. */
export function consumeTensor(tensor: tf.Tensor): Float32Array {
  const values = tensor.dataSync<'float32'>();
  tensor.dispose();
  return values;
}

function normalizePatches(map: tf.Tensor): tf.Tensor {
  return tf.div(map, tf.sqrt(tf.sum(tf.square(map), -1, true)));
}

/** image is a square whose side is a multiple of LAST_LAYER_STRIDE_PIXELS. */
export function calculateActivations(image: RgbImage): Activations {
  const poolingWeights = createCenterWeights(image.width / LAST_LAYER_STRIDE_PIXELS, POOLING_SIGMA);
  const outputs = tf.tidy(() => {
    const pixels = tf.tensor4d(new Float32Array(image.pixels), [1, image.height, image.width, 3]);
    const inputs = { [INPUT_LAYER]: tf.sub(tf.div(pixels, 127.5), 1) };
    const [earlyMap, middleMap, lastMap] = model.execute(inputs, OUTPUT_LAYERS) as [
      tf.Tensor4D,
      tf.Tensor4D,
      tf.Tensor4D,
    ];
    // The early layer has twice the middle layer's resolution.
    const patchMaps = [tf.avgPool(earlyMap, 2, 2, 'valid'), middleMap];
    const energies = tf.reshape(tf.square(lastMap), [poolingWeights.length, -1]);
    const pooledEnergies = tf.matMul(tf.tensor2d(poolingWeights, [1, poolingWeights.length]), energies);
    // The square root of the root mean square keeps a few strong channels from dominating.
    return {
      embedding: tf.pow(pooledEnergies, 0.25),
      patchMap: tf.concat(patchMaps.map(normalizePatches), -1),
    };
  });
  return { embedding: consumeTensor(outputs.embedding), patchMap: consumeTensor(outputs.patchMap) };
}
