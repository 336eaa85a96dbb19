import { isWhitePixel, type RgbImage } from './rgb-image.js';
import { createCenterWeights } from './vectors.js';

export const HISTOGRAM_INPUT_SIDE_PIXELS = 56;

const BRIGHTNESS_BIN_COUNT = 8;
const CHROMA_BIN_COUNT = 13;
const CHROMA_GAIN = 3;
// Added to the intensity, so that noise in a dark pixel does not read as a strong colour.
const INTENSITY_OFFSET = 0.3;
const WHITE_POINT_QUANTILE = 0.99;
const MIN_WHITE_POINT = 128;
const PIXEL_WEIGHTS = createCenterWeights(HISTOGRAM_INPUT_SIDE_PIXELS, 0.2);

/** Returns one channel from 0 to 1, with its brightest values as white. This undoes dim light and colour casts. */
function extractBalancedChannel({ pixels }: RgbImage, channel: number): Float32Array {
  const values = new Uint8Array(pixels.length / 3).map((_value, index) => pixels[index * 3 + channel] ?? 0);
  const brightValue = values.toSorted()[Math.floor(values.length * WHITE_POINT_QUANTILE)] ?? 0;
  const whitePoint = Math.max(brightValue, MIN_WHITE_POINT);
  return new Float32Array(values).map((value) => Math.min(1, value / whitePoint));
}

/** Shares value, from 0 to 1, between its two nearest bins. */
function interpolateBins(value: number, binCount: number): { index: number; weight: number }[] {
  const position = value * (binCount - 1);
  const index = Math.min(Math.floor(position), binCount - 2);
  return [
    { index, weight: 1 - (position - index) },
    { index: index + 1, weight: position - index },
  ];
}

function interpolateChromaBins(difference: number, intensity: number): { index: number; weight: number }[] {
  const chroma = Math.tanh((CHROMA_GAIN * difference) / (intensity + INTENSITY_OFFSET));
  return interpolateBins((chroma + 1) / 2, CHROMA_BIN_COUNT);
}

function addColour(
  histogram: Float32Array,
  [red = 0, green = 0, blue = 0]: (number | undefined)[],
  weight: number,
): void {
  const intensity = red + green + blue;
  const redGreenBins = interpolateChromaBins(red - green, intensity);
  const yellowBlueBins = interpolateChromaBins((red + green) / 2 - blue, intensity);
  for (const brightness of interpolateBins(Math.max(red, green, blue), BRIGHTNESS_BIN_COUNT)) {
    for (const redGreen of redGreenBins) {
      for (const yellowBlue of yellowBlueBins) {
        const index =
          (brightness.index * CHROMA_BIN_COUNT + redGreen.index) * CHROMA_BIN_COUNT + yellowBlue.index;
        histogram[index] =
          (histogram[index] ?? 0) + weight * brightness.weight * redGreen.weight * yellowBlue.weight;
      }
    }
  }
}

/** Returns the square roots of a centre-weighted histogram over brightness and the two opponent colour axes. */
export function calculateColourHistogram(image: RgbImage): Float32Array {
  const channels = [0, 1, 2].map((channel) => extractBalancedChannel(image, channel));
  const histogram = new Float32Array(BRIGHTNESS_BIN_COUNT * CHROMA_BIN_COUNT ** 2);
  for (const [pixelIndex, weight] of PIXEL_WEIGHTS.entries()) {
    if (!isWhitePixel(image, pixelIndex)) {
      const colour = channels.map((values) => values[pixelIndex]);
      addColour(histogram, colour, weight);
    }
  }
  return histogram.map(Math.sqrt);
}
