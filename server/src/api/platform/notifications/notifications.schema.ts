import { z } from 'zod';
import { idSchema, localizedTextSchema, timestampSchema } from '#http/schemas.js';

export const notificationSchema = z
  .object({
    id: idSchema,
    kind: z.enum(['order', 'offer', 'update', 'social']).meta({ id: 'NotificationKind' }),
    title: localizedTextSchema,
    body: localizedTextSchema,
    target: z.string().describe('The path of a wislet:// link, such as `orders/12`; empty for none.'),
    isSilent: z.boolean().describe("The shopper's toggle was off: the app raises no alert."),
    readAt: timestampSchema.nullable(),
    sentAt: timestampSchema,
  })
  .meta({ id: 'Notification' });
export type Notification = z.infer<typeof notificationSchema>;
export type NotificationContent = Pick<Notification, 'title' | 'body'>;

export const inboxUpdateQuerySchema = z.object({
  afterId: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional()
    .describe("The previous poll's latestId. Without it, newItems is empty."),
});

export const inboxUpdateSchema = z
  .object({
    unreadCount: z.int(),
    latestId: z.string().describe('"0" for an empty inbox.'),
    newItems: z
      .array(notificationSchema)
      .describe('The newest unread notifications after afterId, oldest first.'),
  })
  .meta({ id: 'InboxUpdate' });
export type InboxUpdate = z.infer<typeof inboxUpdateSchema>;

export const deviceTokenSchema = z.object({
  token: z
    .string()
    .regex(/^[\w:.-]{1,200}$/)
    .describe('A random installation identifier.'),
  platform: z.enum(['ios', 'android']),
});
export type DeviceToken = z.infer<typeof deviceTokenSchema>;
