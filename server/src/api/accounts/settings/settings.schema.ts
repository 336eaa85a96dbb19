import { z } from 'zod';
import { createTextSchema } from '#http/schemas.js';
import { createBaseSchema } from '#merging/edit-conflicts.js';

export const settingsSchema = z
  .object({
    lbpPerUsd: z.int().min(1).max(10_000_000).nullable(),
    maxPlacedOrderCount: z.int().min(1).max(1_000_000),
    dailySmsCodeLimit: z.int().min(0).max(1_000_000),
    businessName: createTextSchema(1, 120),
    businessAddress: createTextSchema(0, 300),
    businessPhone: createTextSchema(0, 40),
    businessRegistrationNumber: createTextSchema(0, 60),
  })
  .meta({ id: 'Settings' });
export type Settings = z.infer<typeof settingsSchema>;

export const settingsEditSchema = settingsSchema
  .partial()
  .extend({ base: createBaseSchema(settingsSchema.shape) });

export const exchangeRateSchema = z
  .object({ lbpPerUsd: settingsSchema.shape.lbpPerUsd })
  .meta({ id: 'ExchangeRate' });
