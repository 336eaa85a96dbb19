import { z } from 'zod';
import { createTextSchema, idSchema, localeSchema, timestampSchema } from '#http/schemas.js';

export const roleSchema = z.enum(['shopper', 'operator']).meta({ id: 'Role' });

export const displayNameSchema = createTextSchema(1, 60);

const notificationSettingsSchema = z
  .object({ orders: z.boolean(), offers: z.boolean(), social: z.boolean() })
  .meta({ id: 'NotificationSettings' });

export const userSchema = z
  .object({
    id: idSchema,
    authId: z.string(),
    role: roleSchema,
    displayName: z.string().describe('Empty until a shopper who signed up by phone chooses one.'),
    locale: localeSchema,
    email: z.string().nullable(),
    phone: z.string().nullable(),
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
