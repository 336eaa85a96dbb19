import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { renderSvg } from './render-svg.js';

const require = createRequire(import.meta.url);
export const PHOTO_DIRECTORY = path.join(
  path.dirname(require.resolve('@vendure/create/package.json')),
  'assets/images',
);
const DRAWING_BACKGROUNDS = ['#EFE9DD', '#E4F1EA', '#FBE9E4', '#E6ECF3', '#FCF1DA'];

interface IconSet {
  icons: Record<string, { body: string }>;
}

async function renderDrawing(name: string, sidePixels: number): Promise<Buffer> {
  const icon = (require('@iconify-json/fluent-emoji/icons.json') as IconSet).icons[name];
  if (icon === undefined) {
    throw new Error(`drawing ${name} is not in the icon set`);
  }
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sidePixels}" height="${sidePixels}" viewBox="-10 -10 52 52">${icon.body}</svg>`;
  return renderSvg(svg, DRAWING_BACKGROUNDS[name.length % DRAWING_BACKGROUNDS.length]);
}

/** reference is `photo:FILE` or `drawing:ICON`. */
export function readDemoImage(reference: string, drawingSidePixels = 900): Promise<Buffer> {
  const [kind, name = ''] = reference.split(':');
  return kind === 'photo'
    ? readFile(path.join(PHOTO_DIRECTORY, name))
    : renderDrawing(name, drawingSidePixels);
}
