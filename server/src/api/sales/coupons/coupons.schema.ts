import { z } from 'zod';
import { pageQuerySchema } from '#http/pagination.js';
import { createTextSchema, createUsdSchema, dateSchema, idSchema, timestampSchema } from '#http/schemas.js';
import { createBaseSchema } from '#merging/edit-conflicts.js';
import { MAX_PRICE_USD } from '#money.js';
import { convertToLatinDigits } from '#numbers.js';

function normalizeCouponCode(code: string): string {
  return convertToLatinDigits(code.normalize('NFKC'))
    .replace(/[\s\p{Cf}]/gu, '')
    .toUpperCase();
}

export const couponCodeSchema = createTextSchema(1, 60)
  .overwrite(normalizeCouponCode)
  .describe('Letter case, spaces and the script of digits are ignored.');

const couponKindSchema = z.enum(['percent', 'amount', 'free_delivery']).meta({ id: 'CouponKind' });

export const couponTermsSchema = z.object({
  code: z.string(),
  kind: couponKindSchema,
  value: z.number().nullable().describe('A percentage, or US dollars. null for free delivery.'),
  minSubtotalUsd: z.number().nullable().describe("With a storeId, only that store's lines count."),
  storeId: idSchema.nullable(),
  storeName: z.string().nullable(),
  startsAt: timestampSchema,
  endsAt: timestampSchema.nullable(),
});
export type CouponTerms = z.infer<typeof couponTermsSchema>;

const couponStatusSchema = z
  .enum(['running', 'not_started', 'ended', 'used_up'])
  .meta({ id: 'CouponStatus' });

export const offeredCouponSchema = z
  .object({ ...couponTermsSchema.shape, status: couponStatusSchema })
  .meta({ id: 'OfferedCoupon' });
export type OfferedCoupon = z.infer<typeof offeredCouponSchema>;

export const couponSchema = z
  .object({
    id: idSchema,
    ...offeredCouponSchema.shape,
    active: z.boolean(),
    maxUseCount: z.int().nullable(),
    useCount: z.int(),
  })
  .meta({ id: 'Coupon' });
export type Coupon = z.infer<typeof couponSchema>;

export const couponRefusalSchema = z.enum([
  'unknown',
  'not_started',
  'ended',
  'used_up',
  'already_used',
  'other_store',
  'below_minimum',
]);
export type CouponRefusal = z.infer<typeof couponRefusalSchema>;

const timeSchema = z
  .string()
  .max(40)
  .refine(
    (time) =>
      dateSchema.safeParse(time.slice(0, 10)).success &&
      z.iso
        .date()
        .or(z.iso.datetime({ offset: true }))
        .safeParse(time).success,
    'must be a date or a timestamp',
  )
  .describe('A timestamp, or a whole day in Asia/Beirut.');
const maxUseCountSchema = z.int().min(1).max(100_000_000).nullable();

export const couponInputSchema = z
  .object({
    code: couponCodeSchema.refine(
      (code) => /^[\p{L}\d_-]{3,40}$/u.test(code),
      'must be 3 to 40 letters, digits or hyphens',
    ),
    kind: couponKindSchema,
    value: createUsdSchema(0, MAX_PRICE_USD).nullable().default(null),
    minSubtotalUsd: createUsdSchema(0, MAX_PRICE_USD).nullable().default(null),
    storeId: idSchema.nullable().default(null),
    maxUseCount: maxUseCountSchema.default(null),
    startsAt: timeSchema.nullish(),
    endsAt: timeSchema.nullable().default(null),
  })
  .refine(({ kind, value }) => kind === 'free_delivery' || Boolean(value), {
    path: ['value'],
    error: 'is required',
  })
  .refine(({ kind, value }) => kind !== 'percent' || Number(value) <= 100, {
    path: ['value'],
    error: 'must be at most 100',
  })
  .meta({ id: 'CouponInput' });
export type CouponInput = z.infer<typeof couponInputSchema>;

export const couponEditSchema = z
  .object({
    active: z.boolean(),
    maxUseCount: maxUseCountSchema,
    endsAt: timeSchema.nullable(),
    base: createBaseSchema(couponSchema.pick({ active: true, maxUseCount: true, endsAt: true }).shape),
  })
  .partial();
export type CouponEdit = z.infer<typeof couponEditSchema>;

export const couponListQuerySchema = pageQuerySchema.extend({
  q: createTextSchema(0, 60).overwrite(normalizeCouponCode).default('').describe('Part of the code.'),
});
export type CouponListQuery = z.infer<typeof couponListQuerySchema>;
