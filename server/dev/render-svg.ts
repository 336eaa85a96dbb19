import { restrictedSharp as sharp } from '#api/platform/media/restricted-sharp.js';

/** Returns a JPEG. Await one call before the next: the first to finish blocks the SVG loader again. */
export async function renderSvg(svg: string, background = 'white'): Promise<Buffer> {
  // restricted-sharp.ts blocks the SVG loader for the whole process.
  sharp.unblock({ operation: ['VipsForeignLoadSvg'] });
  try {
    return await sharp(Buffer.from(svg)).flatten({ background }).jpeg({ quality: 95 }).toBuffer();
  } finally {
    sharp.block({ operation: ['VipsForeignLoadSvg'] });
  }
}
