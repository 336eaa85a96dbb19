import { NON_PRODUCT_BIAS, NON_PRODUCT_WEIGHTS } from './generated/non-product-weights.js';
import { calculateDotProduct } from './vectors.js';

// Above 0, because refusing a product costs the shopper more than answering a blank image.
const MIN_LOG_ODDS = 0.75;

/** Tells whether a query's embedding is that of a blank, obscured or noisy image, or of text. */
export function isNonProductImage(embedding: Float32Array): boolean {
  return calculateDotProduct(NON_PRODUCT_WEIGHTS, embedding) + NON_PRODUCT_BIAS >= MIN_LOG_ODDS;
}
