import { z } from 'zod';
import { mediaUrlSchema } from '#api/platform/media/media.schema.js';
import { orderSchema } from '#api/sales/orders/orders.schema.js';
import { roleSchema, userSchema } from '#api/accounts/users/users.schema.js';
import { pageQuerySchema } from '#http/pagination.js';
import { createTextSchema, idSchema, timestampSchema } from '#http/schemas.js';

const MAX_PHOTO_COUNT = 3;

const messageSchema = createTextSchema(1, 2000);

const ticketStatusSchema = z.enum(['open', 'answered', 'closed']).meta({ id: 'TicketStatus' });

const ticketReplySchema = z
  .object({ from: roleSchema, text: z.string(), at: timestampSchema })
  .meta({ id: 'TicketReply' });
export type TicketReply = z.infer<typeof ticketReplySchema>;

export const ticketSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    orderId: idSchema.nullable(),
    orderNumber: z.string().nullable(),
    message: z.string(),
    photos: z.array(z.string()).describe('Private images: each request needs the bearer token.'),
    status: ticketStatusSchema,
    replies: z.array(ticketReplySchema).describe('Oldest first.'),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'SupportTicket' });
export type SupportTicket = z.infer<typeof ticketSchema>;

export const operatorTicketSchema = z
  .object({ ...ticketSchema.shape, shopper: userSchema, order: z.union([orderSchema, z.null()]) })
  .meta({ id: 'OperatorTicket' });
export type OperatorTicket = z.infer<typeof operatorTicketSchema>;

export const ticketInputSchema = z
  .object({
    orderId: idSchema.nullable().default(null),
    message: messageSchema,
    photos: z.array(mediaUrlSchema).max(MAX_PHOTO_COUNT).default([]),
  })
  .meta({ id: 'TicketInput' });
export type TicketInput = z.infer<typeof ticketInputSchema>;

export const replyInputSchema = z.object({ text: messageSchema }).meta({ id: 'TicketReplyInput' });

export const ticketQueueQuerySchema = pageQuerySchema.extend({
  status: ticketStatusSchema.optional(),
  userId: idSchema.optional(),
});
export type TicketQueueQuery = z.infer<typeof ticketQueueQuerySchema>;
