import { z } from 'zod';
import { productSummarySchema } from '#api/catalog/products/products.schema.js';
import { mediaUrlSchema } from '#api/platform/media/media.schema.js';
import { orderSchema } from '#api/sales/orders/orders.schema.js';
import { roleSchema, userSchema } from '#api/accounts/users/users.schema.js';
import { pageQuerySchema } from '#http/pagination.js';
import { createTextSchema, idSchema, timestampSchema } from '#http/schemas.js';

const MAX_PHOTO_COUNT = 3;
const MAX_MESSAGE_LENGTH = 2000;

/** How many of its latest replies a ticket carries, by itself and as an item of a page. */
export const EMBEDDED_REPLY_COUNTS = { single: 100, listed: 3 };

const messageSchema = createTextSchema(1, MAX_MESSAGE_LENGTH);
const photosSchema = z.array(z.string()).describe('Private images: each request needs the bearer token.');
const photosInputSchema = z.array(mediaUrlSchema).max(MAX_PHOTO_COUNT).default([]);

const ticketStatusSchema = z.enum(['open', 'answered', 'closed']).meta({ id: 'TicketStatus' });

export const ticketReplySchema = z
  .object({ id: idSchema, from: roleSchema, text: z.string(), photos: photosSchema, at: timestampSchema })
  .meta({ id: 'TicketReply' });
export type TicketReply = z.infer<typeof ticketReplySchema>;

export const ticketSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    orderId: idSchema.nullable(),
    orderNumber: z.string().nullable(),
    product: z.union([productSummarySchema, z.null()]),
    message: z.string(),
    photos: photosSchema,
    status: ticketStatusSchema,
    replies: z
      .array(ticketReplySchema)
      .describe(
        `The latest ${EMBEDDED_REPLY_COUNTS.single} replies, or ${EMBEDDED_REPLY_COUNTS.listed} in a list of tickets, oldest first.`,
      ),
    replyCount: z.int(),
    earlierRepliesCursor: z
      .string()
      .nullable()
      .describe("The cursor at which the ticket's reply list continues; null if replies holds them all."),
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
    productId: idSchema
      .nullable()
      .default(null)
      .describe('A product that is for sale, or that the shopper has asked the assistant about.'),
    message: messageSchema,
    photos: photosInputSchema,
  })
  .meta({ id: 'TicketInput' });
export type TicketInput = z.infer<typeof ticketInputSchema>;

export const replyInputSchema = z
  .object({
    text: createTextSchema(0, MAX_MESSAGE_LENGTH).describe('Can be empty only if photos is not.'),
    photos: photosInputSchema,
  })
  .refine(({ text, photos }) => text !== '' || photos.length > 0, {
    path: ['text'],
    error: 'must not be empty in a reply without photos',
  })
  .meta({ id: 'TicketReplyInput' });
export type ReplyInput = z.infer<typeof replyInputSchema>;

export const ticketPreconditionSchema = z.object({
  expectedReplyCount: z
    .int()
    .min(0)
    .optional()
    .describe(
      "The replyCount that the operator saw. If it is no longer the ticket's, the response is ticket_changed.",
    ),
});
export type TicketPrecondition = z.infer<typeof ticketPreconditionSchema>;

export const answerInputSchema = ticketPreconditionSchema
  .extend({ text: messageSchema })
  .meta({ id: 'TicketAnswerInput' });
export type AnswerInput = z.infer<typeof answerInputSchema>;

export const ticketQueueQuerySchema = pageQuerySchema.extend({
  status: ticketStatusSchema.optional(),
  userId: idSchema.optional(),
});
export type TicketQueueQuery = z.infer<typeof ticketQueueQuerySchema>;
