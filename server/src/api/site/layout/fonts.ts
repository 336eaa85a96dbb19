import { createRequire } from 'node:module';
import express, { type Router } from 'express';

const FONT_PATH = '/fonts';
const UNICODE_RANGES = { latin: 'U+0000-00FF,U+2010-2027', arabic: 'U+0600-06FF' };

const FONTS = (
  [
    ['IBM Plex Sans Arabic', 'latin', 400],
    ['IBM Plex Sans Arabic', 'latin', 700],
    ['IBM Plex Sans Arabic', 'arabic', 400],
    ['IBM Plex Sans Arabic', 'arabic', 700],
    ['Space Grotesk', 'latin', 700],
  ] as const
).map(([family, subset, weight]) => {
  const packageName = family.toLowerCase().replaceAll(' ', '-');
  return { family, subset, weight, packageName, fileName: `${packageName}-${subset}-${weight}-normal.woff2` };
});

export const FONT_FACES_CSS = FONTS.map(
  ({ family, subset, weight, fileName }) => `
@font-face { font-family: '${family}'; font-weight: ${weight}; font-display: swap;
  src: url(${FONT_PATH}/${fileName}); unicode-range: ${UNICODE_RANGES[subset]}; }`,
).join('');

export function createFontRouter(): Router {
  const router = express.Router();
  for (const { packageName, fileName } of FONTS) {
    const filePath = createRequire(import.meta.url).resolve(`@fontsource/${packageName}/files/${fileName}`);
    router.get(`${FONT_PATH}/${fileName}`, (_request, response) =>
      response.sendFile(filePath, { immutable: true, maxAge: '1y', dotfiles: 'allow' }),
    );
  }
  return router;
}
