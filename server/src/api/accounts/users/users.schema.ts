import { z } from 'zod';
import { createTextSchema, idSchema, localeSchema, timestampSchema } from '#http/schemas.js';

export const roleSchema = z.enum(['shopper', 'operator']).meta({ id: 'Role' });

// Hangul fillers and the Arabic tatweel are letters to Unicode, but spell nothing.
const VISIBLE_CHARACTER_PATTERN =
  /(?!\p{Default_Ignorable_Code_Point}|ـ)[\p{L}\p{N}\p{Extended_Pictographic}]/u;

export const displayNameSchema = createTextSchema(1, 60).refine(
  (name) => VISIBLE_CHARACTER_PATTERN.test(name),
  'must have a letter, a digit or an emoji',
);

const notificationSettingsSchema = z
  .object({ orders: z.boolean(), offers: z.boolean(), social: z.boolean() })
  .meta({ id: 'NotificationSettings' });

export const userSchema = z
  .object({
    id: idSchema,
    authId: z.string(),
    role: roleSchema,
    storeId: idSchema.nullable().describe('The store that the user runs as a seller.'),
    displayName: z.string().describe('Empty until a shopper who signed up by phone chooses one.'),
    isNameHidden: z.boolean().describe('Other shoppers see no name until an operator has reviewed it.'),
    locale: localeSchema,
    email: z.string().nullable(),
    phone: z.string().nullable(),
    hasPassword: z.boolean(),
    acceptedTermsVersion: z.int().nullable().describe('Signing in and ordering accept the current terms.'),
    notificationSettings: notificationSettingsSchema,
    createdAt: timestampSchema,
    deletionRequestedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const userUpdateSchema = z.object({
  displayName: displayNameSchema.optional(),
  locale: localeSchema.optional(),
  notificationSettings: notificationSettingsSchema.partial().optional(),
});
export type UserUpdate = z.infer<typeof userUpdateSchema>;
