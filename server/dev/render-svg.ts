import { restrictedSharp as sharp } from '#api/platform/media/restricted-sharp.js';

let activeRenderCount = 0;

/** Returns a JPEG. */
export async function renderSvg(svg: string, background = 'white'): Promise<Buffer> {
  // restricted-sharp.ts blocks the SVG loader for the whole process, so the last render to end blocks it again.
  sharp.unblock({ operation: ['VipsForeignLoadSvg'] });
  activeRenderCount++;
  try {
    return await sharp(Buffer.from(svg)).flatten({ background }).jpeg({ quality: 95 }).toBuffer();
  } finally {
    activeRenderCount--;
    if (activeRenderCount === 0) {
      sharp.block({ operation: ['VipsForeignLoadSvg'] });
    }
  }
}
