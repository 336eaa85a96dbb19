import { z } from 'zod';
import { normalizePhoneNumber } from '#phone-number.js';

/** An identifier is an INTEGER key in SQL and a string everywhere else; SQLite converts it when it is bound. */
export const idSchema = z.string().regex(/^[1-9]\d{0,14}$/, 'must be an identifier that the API returned');
export const idParamsSchema = z.object({ id: idSchema });

export const timestampSchema = z.iso.datetime();

/** A calendar day. The bounds keep date arithmetic within four-digit years. */
export const dateSchema = z.iso
  .date()
  .refine((date) => date >= '2000' && date < '3000', 'must be a date from 2000 to 2999')
  .describe('A day in Asia/Beirut.');

/** A list of 1 to maxLength items, no two of which have the same key. */
export function createUniqueListSchema<Item extends z.ZodType>(
  itemSchema: Item,
  maxLength: number,
  getKey: (item: z.output<Item>) => string,
): z.ZodArray<Item> {
  return z
    .array(itemSchema)
    .min(1)
    .max(maxLength)
    .refine((items) => new Set(items.map(getKey)).size === items.length, 'must not name a record twice');
}

export const localeSchema = z.enum(['ar', 'en']).meta({ id: 'Locale' });

/** Text that a person typed, trimmed. SQLite's string functions stop at a NUL character, so it is refused. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine((text) => !text.includes('\0'), 'must not contain a NUL character');
}

export const localizedTextSchema = z
  .object({ ar: z.string(), en: z.string() })
  .meta({ id: 'LocalizedText', description: 'A missing translation is an empty string.' });

export function createUsdSchema(minUsd: number, maxUsd: number): z.ZodNumber {
  return (
    z
      .number()
      .min(minUsd)
      .max(maxUsd)
      // The tolerance admits a client's floating-point sum, such as 0.1 + 0.2.
      .refine((usd) => Math.abs(usd - Number(usd.toFixed(2))) < 1e-6, 'must have at most 2 decimal places')
  );
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.email, 'must be an email address');

export const phoneSchema = z
  .string()
  .max(40)
  .overwrite(normalizePhoneNumber)
  .refine(
    (phone) => /^\+961\d{7,8}$/.test(phone),
    'must be a Lebanese number: +961 followed by 7 or 8 digits',
  )
  .meta({
    description: 'A Lebanese number as people type it; it is stored in E.164.',
    example: '03 123 456',
  });

export const idempotencyKeySchema = z.string().min(1).max(200);

export const idempotencyHeadersSchema = z.object({ 'idempotency-key': idempotencyKeySchema.optional() });
