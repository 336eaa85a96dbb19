import { z } from 'zod';
import { idSchema, timestampSchema } from '#http/schemas.js';

const unitPreferenceSchema = z.enum(['metric', 'imperial']).meta({ id: 'UnitPreference' });

export const bodyProfileInputSchema = z
  .object({
    heightCm: z.number().min(50).max(250),
    weightKg: z.number().min(10).max(350),
    chestCm: z.number().min(40).max(200).nullable().default(null),
    waistCm: z.number().min(30).max(200).nullable().default(null),
    hipsCm: z.number().min(40).max(200).nullable().default(null),
    inseamCm: z.number().min(20).max(130).nullable().default(null),
    footCm: z.number().min(10).max(40).nullable().default(null),
    unitPref: unitPreferenceSchema.default('metric'),
  })
  .meta({ id: 'BodyProfileInput' });
export type BodyProfileInput = z.infer<typeof bodyProfileInputSchema>;

export const bodyProfileSchema = z
  .object({
    userId: idSchema,
    heightCm: z.number(),
    weightKg: z.number(),
    chestCm: z.number().nullable(),
    waistCm: z.number().nullable(),
    hipsCm: z.number().nullable(),
    inseamCm: z.number().nullable(),
    footCm: z.number().nullable(),
    unitPref: unitPreferenceSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'BodyProfile' });
export type BodyProfile = z.infer<typeof bodyProfileSchema>;
