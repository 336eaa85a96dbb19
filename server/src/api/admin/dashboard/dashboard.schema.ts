import { z } from 'zod';
import { orderStatusSchema } from '#api/sales/orders/orders.schema.js';
import { cashAmountSchema } from '#api/sales/totals/totals.schema.js';

const queueCountsSchema = z.object({
  openTicketCount: z.int(),
  openProductRequestCount: z.int(),
  activeApplicationCount: z.int(),
  pendingDeletionCount: z.int(),
});
export type QueueCounts = z.infer<typeof queueCountsSchema>;

const openOrdersSchema = z.object({ status: orderStatusSchema, orderCount: z.int(), totalUsd: z.number() });
export type OpenOrders = z.infer<typeof openOrdersSchema>;

const returnQueuesSchema = z.object({
  requestedReturnCount: z.int(),
  approvedReturnCount: z.int(),
  receivedReturnCount: z.int(),
  refundsOwedUsd: z.number().describe('For the returns that are approved or received.'),
});
export type ReturnQueues = z.infer<typeof returnQueuesSchema>;

const dailySalesSchema = z.object({ date: z.iso.date(), orderCount: z.int(), revenueUsd: z.number() }).meta({
  id: 'DailySales',
  description: 'The orders delivered on a day in Asia/Beirut.',
});
export type DailySales = z.infer<typeof dailySalesSchema>;

export const dashboardSchema = z
  .object({
    openOrders: z.array(openOrdersSchema),
    courierCash: cashAmountSchema,
    ...returnQueuesSchema.shape,
    lateOrderCount: z.int(),
    rebookOrderCount: z.int().describe('Back from a delivery attempt, with no next date or one that is due.'),
    restockOrderCount: z.int().describe('Failed deliveries with lines to restock or write off.'),
    ...queueCountsSchema.shape,
    productSubmissionCount: z.int(),
    readyPickupCount: z.int().describe("Sellers' lines that are ready for pickup."),
    moderationCaseCount: z.int(),
    reportedPostCount: z.int().describe('The moderation cases that are about a post.'),
    missingTranslationCount: z.int(),
    missingImageCount: z.int(),
    failedImageCount: z.int(),
    failedJobCount: z.int(),
    dailySales: z.array(dailySalesSchema).describe('The last 30 days, oldest first.'),
  })
  .meta({ id: 'Dashboard' });
export type Dashboard = z.infer<typeof dashboardSchema>;
