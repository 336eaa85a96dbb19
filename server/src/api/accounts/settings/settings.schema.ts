import { z } from 'zod';
import { createTextSchema, createUsdSchema } from '#http/schemas.js';
import { createBaseSchema } from '#merging/edit-conflicts.js';

export const orderValueLimitSchema = createUsdSchema(0, 10_000_000);
export const commissionPercentSchema = z.number().min(0).max(100).multipleOf(0.01);

/** Text that is empty or matches pattern. */
function createOptionalTextSchema(maxLength: number, pattern: RegExp, message: string): z.ZodString {
  return createTextSchema(0, maxLength).refine((text) => text === '' || pattern.test(text), message);
}

const APP_VERSION_PATTERN = /^\d+\.\d+\.\d+$/;

const storeUrlSchema = createOptionalTextSchema(300, /^https:\/\/\S+\.\S+$/, 'must start with https://');

const appSettingsShape = {
  minAppVersion: createOptionalTextSchema(
    20,
    APP_VERSION_PATTERN,
    'must be three numbers, such as 1.2.0',
  ).describe('An older app asks to be updated. Empty for none.'),
  appStoreUrl: storeUrlSchema,
  playStoreUrl: storeUrlSchema,
  appIdentifier: createTextSchema(1, 150)
    .regex(/^[\w-]+(\.[\w-]+)+$/, 'must be like app.wislet.shop')
    .describe('The iOS bundle identifier and the Android package name.'),
  appleTeamId: createOptionalTextSchema(10, /^[A-Z\d]{10}$/, 'must be 10 capital letters or digits'),
  androidFingerprints: createOptionalTextSchema(
    1000,
    /^([\dA-F]{2}(:[\dA-F]{2}){31}([\s,]+|$))+$/i,
    'must be SHA-256 fingerprints, such as 14:6D:E9:…, one on each line',
  ),
};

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
    commissionPercent: commissionPercentSchema.describe("The shop's share of a seller's price."),
    dailySmsCodeLimit: z.int().min(0).max(1_000_000),
    businessName: createTextSchema(1, 120),
    businessAddress: createTextSchema(0, 300),
    businessPhone: createTextSchema(0, 40),
    businessEmail: createOptionalTextSchema(254, z.regexes.email, 'must be an email address'),
    businessRegistrationNumber: createTextSchema(0, 60),
    ...appSettingsShape,
  })
  .meta({ id: 'Settings' });
export type Settings = z.infer<typeof settingsSchema>;

export const settingsEditSchema = settingsSchema
  .partial()
  .extend({ base: createBaseSchema(settingsSchema.shape) });

export const exchangeRateSchema = z
  .object({ lbpPerUsd: settingsSchema.shape.lbpPerUsd })
  .meta({ id: 'ExchangeRate' });

export const appBuildSchema = z.object({
  platform: z.enum(['ios', 'android']),
  version: z.string().max(20).regex(APP_VERSION_PATTERN),
});
export type AppBuild = z.infer<typeof appBuildSchema>;

export const appUpdateSchema = z
  .object({ isRequired: z.boolean(), storeUrl: z.string().describe('Empty if the settings have none.') })
  .meta({ id: 'AppUpdate' });
export type AppUpdate = z.infer<typeof appUpdateSchema>;
