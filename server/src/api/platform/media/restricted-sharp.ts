import sharp from 'sharp';

// Uploads are untrusted, so libvips may load only the common photo formats: no SVG, TIFF or PDF.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: [
    'VipsForeignLoadJpeg',
    'VipsForeignLoadPng',
    'VipsForeignLoadWebp',
    'VipsForeignLoadNsgif',
    'VipsForeignLoadHeif',
  ],
});
// No image is decoded twice, so the operation cache would only hold memory.
sharp.cache(false);

export const restrictedSharp = sharp;
