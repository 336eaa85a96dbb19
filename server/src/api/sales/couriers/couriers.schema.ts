import { z } from 'zod';
import { createTextSchema, idSchema, phoneSchema } from '#http/schemas.js';
import { createBaseSchema } from '#merging/edit-conflicts.js';

export const courierSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    phone: z.string().nullable(),
    active: z.boolean().describe('An inactive courier takes no more orders, and can still be settled with.'),
  })
  .meta({ id: 'Courier' });
export type Courier = z.infer<typeof courierSchema>;

export const courierInputSchema = z
  .object({
    name: createTextSchema(1, 80),
    phone: phoneSchema.nullable().default(null),
    active: z.boolean().default(true),
  })
  .meta({ id: 'CourierInput' });
export type CourierInput = z.infer<typeof courierInputSchema>;

export const courierEditSchema = z.object({
  ...courierInputSchema.shape,
  base: createBaseSchema(courierSchema.omit({ id: true }).shape),
});
