import { z } from 'zod';
import { dateSchema, idSchema } from '#http/schemas.js';

export const periodSchema = z.object({ from: dateSchema, to: dateSchema });
export type Period = z.infer<typeof periodSchema>;

const salesFiguresSchema = z.object({
  orderCount: z.int().describe("The orders delivered. An order with two stores counts in both stores' rows."),
  salesUsd: z.number().describe('The total of the orders delivered: after discounts, with delivery and VAT.'),
  refundsUsd: z.number().describe('The refunds of the returns completed.'),
  discountsUsd: z.number(),
  deliveryUsd: z.number().describe('The part of salesUsd that is delivery charges.'),
  costUsd: z
    .number()
    .describe('The cost of the units delivered or written off, less that of restocked returns.'),
  courierFeesUsd: z.number(),
  vatUsd: z.number().describe('The VAT in salesUsd, less that in refundsUsd.'),
  marginUsd: z.number().describe('salesUsd − refundsUsd − vatUsd − costUsd − courierFeesUsd.'),
  uncostedLineCount: z.int().describe('The lines that have no cost, and so raise the margin.'),
});
export type SalesFiguresResponse = z.infer<typeof salesFiguresSchema>;

export const salesReportSchema = z
  .object({
    from: z.iso.date(),
    to: z.iso.date(),
    ...salesFiguresSchema.shape,
    uncostedOrders: z
      .array(z.object({ id: idSchema, number: z.string() }))
      .describe('The first 10 that have a line with no cost.'),
    days: z
      .array(salesFiguresSchema.extend({ date: z.iso.date() }).meta({ id: 'DaySales' }))
      .describe('The days on which anything was counted, oldest first.'),
    stores: z
      .array(
        salesFiguresSchema
          .extend({ storeId: idSchema.nullable(), storeName: z.string() })
          .meta({ id: 'StoreSales' }),
      )
      .describe('By sales. The last row has no storeId, and holds delivery charges and courier fees.'),
  })
  .meta({ id: 'SalesReport' });
export type SalesReport = z.infer<typeof salesReportSchema>;
