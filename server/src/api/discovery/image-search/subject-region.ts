import type { Region } from 'sharp';
import type { RgbImage } from './rgb-image.js';

const EDGE_THRESHOLD = 14;
// Lines are read without their ends, so that a frame or a chat bubble's border is not content.
const IGNORED_MARGIN_FRACTION = 0.04;
const MIN_WIDTH_FRACTION = 0.1;
// A line of text or an icon is lower than this fraction of the image's shorter side.
const MIN_HEIGHT_FRACTION = 0.15;
const CUT_COUNT = 3;
const MIN_SCREEN_ASPECT_RATIO = 1.7;

/** A range of rows or columns. stride is the distance in bytes between neighbours. */
interface Span {
  start: number;
  length: number;
  stride: number;
}

function hasEdge(pixels: Uint8Array, lineOffset: number, { start, length, stride }: Span): boolean {
  const margin = Math.ceil(length * IGNORED_MARGIN_FRACTION);
  for (let position = start + margin; position < start + length - margin; position++) {
    for (let channel = 0; channel < 3; channel++) {
      const offset = lineOffset + position * stride + channel;
      if (Math.abs((pixels[offset - stride] ?? 0) - (pixels[offset + stride] ?? 0)) > EDGE_THRESHOLD) {
        return true;
      }
    }
  }
  return false;
}

/** Returns the longest run of lines that have an edge within crossSpan, or all lines if none reaches minLength. */
function findContentSpan(pixels: Uint8Array, lines: Span, crossSpan: Span, minLength: number): Span {
  let longestRun = { ...lines, length: 0 };
  let runLength = 0;
  for (let line = lines.start; line < lines.start + lines.length; line++) {
    runLength = hasEdge(pixels, line * lines.stride, crossSpan) ? runLength + 1 : 0;
    if (runLength > longestRun.length) {
      longestRun = { ...lines, start: line + 1 - runLength, length: runLength };
    }
  }
  return longestRun.length >= minLength ? longestRun : lines;
}

function containsMidpoint({ start, length }: Span, totalLength: number): boolean {
  return start <= totalLength * 0.45 && start + length >= totalLength * 0.55;
}

/**
 * A recursive XY cut: flat rows and columns separate blocks, and the largest block is kept. It removes a
 * screenshot's interface and a product photo's plain background, and leaves a photo of a scene whole.
 */
export function findSubjectRegion({ pixels, width, height }: RgbImage): Region {
  const shorterSide = Math.min(width, height);
  let rows: Span = { start: 0, length: height, stride: width * 3 };
  let columns: Span = { start: 0, length: width, stride: 3 };
  for (let cutIndex = 0; cutIndex < CUT_COUNT; cutIndex++) {
    rows = findContentSpan(pixels, rows, columns, shorterSide * MIN_HEIGHT_FRACTION);
    columns = findContentSpan(pixels, columns, rows, shorterSide * MIN_WIDTH_FRACTION);
  }
  // In an image that is not a screenshot, a uniform centre is part of the subject, such as plain fabric.
  if (
    height < width * MIN_SCREEN_ASPECT_RATIO &&
    !(containsMidpoint(rows, height) && containsMidpoint(columns, width))
  ) {
    return { left: 0, top: 0, width, height };
  }
  return { left: columns.start, top: rows.start, width: columns.length, height: rows.length };
}
