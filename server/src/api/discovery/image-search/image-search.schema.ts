import { z } from 'zod';
import { productSummarySchema } from '#api/catalog/products/products.schema.js';

export const imageSearchPageSchema = z
  .object({
    items: z.array(productSummarySchema),
    nextCursor: z.string().nullable(),
    isRecognized: z.boolean().meta({ description: 'False if the items only resemble the photo' }),
  })
  .meta({ id: 'ImageSearchPage' });
export type ImageSearchPage = z.infer<typeof imageSearchPageSchema>;
