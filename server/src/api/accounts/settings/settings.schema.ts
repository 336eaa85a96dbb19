import { z } from 'zod';
import { createTextSchema, createUsdSchema } from '#http/schemas.js';
import { createBaseSchema } from '#merging/edit-conflicts.js';

export const orderValueLimitSchema = createUsdSchema(0, 10_000_000);

export const settingsSchema = z
  .object({
    lbpPerUsd: z.int().min(1).max(10_000_000).nullable(),
    maxPlacedOrderCount: z.int().min(1).max(1_000_000),
    maxOpenOrderValueUsd: orderValueLimitSchema.describe(
      "The most that one shopper's open orders can total.",
    ),
    maxUnverifiedOrderValueUsd: orderValueLimitSchema.describe('Open orders above it need a verified phone.'),
    maxUnverifiedOrderCount: z
      .int()
      .min(0)
      .max(100_000)
      .describe('Once this many orders of unverified accounts are placed, a new one needs a verified phone.'),
    unverifiedOrderExpiryDays: z
      .int()
      .min(1)
      .max(365)
      .describe("An unverified account's order that is still placed after this many days is cancelled."),
    returnWindowDays: z
      .int()
      .min(0)
      .max(365)
      .describe('Counted from delivery. An order keeps the window of its checkout.'),
    vatRatePercent: z
      .number()
      .min(0.01)
      .max(100)
      .multipleOf(0.01)
      .nullable()
      .describe('Included in prices. null if the shop charges no VAT.'),
    vatNumber: createTextSchema(0, 60),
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
