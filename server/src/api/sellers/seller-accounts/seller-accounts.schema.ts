import { z } from 'zod';
import { commissionPercentSchema } from '#api/accounts/settings/settings.schema.js';
import {
  leadTimeDaysSchema,
  storeDescriptionSchema,
  storeSchema,
} from '#api/catalog/stores/stores.schema.js';
import { mediaUrlSchema } from '#api/platform/media/media.schema.js';
import { createTextSchema, emailSchema, idSchema, phoneSchema } from '#http/schemas.js';
import { createBaseSchema } from '#merging/edit-conflicts.js';
import { earningsSchema } from '../earnings/earnings.schema.js';

const pickupShape = { pickupAddress: z.string(), pickupPhone: z.string() };
const pickupInputShape = { pickupAddress: createTextSchema(0, 300), pickupPhone: phoneSchema };

const sellerTermsSchema = z.object({
  ...pickupShape,
  commissionPercent: commissionPercentSchema
    .nullable()
    .describe('null if the setting of the same name applies.'),
});
export type SellerTerms = z.infer<typeof sellerTermsSchema>;

export const sellerTermsEditSchema = sellerTermsSchema
  .extend(pickupInputShape)
  .partial()
  .extend({ base: createBaseSchema(sellerTermsSchema.shape) });

export const sellerAccountSchema = z
  .object({
    id: idSchema.describe("The store's."),
    storeName: z.string(),
    ...sellerTermsSchema.shape,
    defaultCommissionPercent: z.number(),
    members: z.array(
      z.object({
        id: idSchema,
        displayName: z.string(),
        email: z.string().nullable(),
        phone: z.string().nullable(),
        isActive: z.boolean().describe('The account is neither suspended nor deleted.'),
      }),
    ),
    earnings: earningsSchema,
  })
  .meta({ id: 'SellerAccount' });
export type SellerAccount = z.infer<typeof sellerAccountSchema>;

export const newMemberSchema = z
  .object({ email: emailSchema.optional(), phone: phoneSchema.optional() })
  .describe("The email or the verified phone of the member's account.");
export type NewMember = z.infer<typeof newMemberSchema>;

export const sellerStoreSchema = z
  .object({
    ...storeSchema.shape,
    ...pickupShape,
    isPaused: z.boolean(),
    commissionPercent: z.number(),
    lineToPrepareCount: z.int(),
    rejectedProductCount: z.int(),
  })
  .meta({ id: 'SellerStore' });
export type SellerStore = z.infer<typeof sellerStoreSchema>;

const { logoUrl, description, minLeadTimeDays, maxLeadTimeDays } = storeSchema.shape;

export const sellerStoreEditSchema = z
  .object({
    logoUrl: mediaUrlSchema.nullable(),
    description: storeDescriptionSchema.describe('It may hold no link, phone number or listed word.'),
    minLeadTimeDays: leadTimeDaysSchema,
    maxLeadTimeDays: leadTimeDaysSchema,
    ...pickupInputShape,
    base: createBaseSchema({ logoUrl, description, minLeadTimeDays, maxLeadTimeDays, ...pickupShape }),
  })
  .partial()
  .meta({ id: 'SellerStoreEdit' });
export type SellerStoreEdit = z.infer<typeof sellerStoreEditSchema>;
