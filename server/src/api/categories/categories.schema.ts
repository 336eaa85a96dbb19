import { z } from 'zod';
import { localizedTextSchema } from '../../http/schemas.js';

export const categoryIdSchema = z
  .string()
  .regex(/^[a-z0-9-]{1,60}$/, 'must be a category identifier, such as fashion');

export const categorySchema = z
  .object({
    id: categoryIdSchema,
    name: localizedTextSchema,
    parentId: categoryIdSchema.nullable(),
    sizeSupported: z.boolean(),
    hasProducts: z.boolean(),
  })
  .meta({ id: 'Category' });
export type Category = z.infer<typeof categorySchema>;
