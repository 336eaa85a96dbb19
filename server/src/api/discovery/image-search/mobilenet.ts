import '@tensorflow/tfjs-backend-wasm';
import { loadGraphModelSync, type GraphModel } from '@tensorflow/tfjs-converter';
import * as tf from '@tensorflow/tfjs-core';
import type { ModelDefinition } from 'nsfwjs/core';
import { MobileNetV2MidModel } from 'nsfwjs/models/mobilenet_v2_mid';
import type { RgbImage } from './rgb-image.js';
import { createCenterWeights } from './vectors.js';

export const INPUT_SIDE_PIXELS = 224;
export const PATCH_GRID_SIDE = 14;
export const PATCH_COUNT = PATCH_GRID_SIDE ** 2;
export const PATCH_DIMENSION_COUNT = 136;

const LAYER_PREFIX =
  'StatefulPartitionedCall/sequential/keras_layer/StatefulPartitionedCall/StatefulPartitionedCall/StatefulPartitionedCall/predict/MobilenetV2';
const OUTPUT_LAYERS = [`${LAYER_PREFIX}/expanded_conv_12/add`, `${LAYER_PREFIX}/Conv_1/Relu6`];
const LAST_GRID_SIDE = 7;
const POOLING_WEIGHTS = createCenterWeights(LAST_GRID_SIDE, 0.3);

interface Activations {
  /** The last convolution, pooled over the image. */
  embedding: Float32Array;
  /** PATCH_COUNT rows of PATCH_DIMENSION_COUNT values from a middle layer. */
  patches: Float32Array;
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

/** image is INPUT_SIDE_PIXELS square. */
export function calculateActivations(image: RgbImage): Activations {
  const outputs = tf.tidy(() => {
    const input = tf.div(tf.tensor4d(new Float32Array(image.pixels), [1, image.height, image.width, 3]), 255);
    const [patchMap, lastMap] = model.execute(input, OUTPUT_LAYERS) as [tf.Tensor, tf.Tensor];
    const energies = tf.reshape(tf.square(lastMap), [LAST_GRID_SIDE ** 2, -1]);
    const pooledEnergies = tf.matMul(tf.tensor2d(POOLING_WEIGHTS, [1, LAST_GRID_SIDE ** 2]), energies);
    // The square root of the root mean square keeps a few strong channels from dominating.
    return { embedding: tf.pow(pooledEnergies, 0.25), patchMap };
  });
  return { embedding: consumeTensor(outputs.embedding), patches: consumeTensor(outputs.patchMap) };
}
