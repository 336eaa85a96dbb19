import { z } from 'zod';
import { cashAmountSchema } from '#api/sales/totals/totals.schema.js';
import { pageQuerySchema } from '#http/pagination.js';
import { createTextSchema, createUsdSchema, idSchema, timestampSchema } from '#http/schemas.js';

const MAX_ORDER_COUNT = 1000;
const amountSchema = createUsdSchema(0, 100_000_000);

export const settlementInputSchema = z
  .object({
    courierId: idSchema,
    orderIds: z
      .array(idSchema)
      .max(MAX_ORDER_COUNT)
      .describe(
        'Orders whose cash the courier holds. With none, the settlement pays off an earlier shortfall.',
      ),
    receivedUsd: amountSchema,
    receivedLbp: z.int().min(0).max(1_000_000_000_000),
    feeUsd: amountSchema.default(0).describe('What the courier keeps out of the cash.'),
    note: createTextSchema(0, 300).default(''),
    expectedSettlementCount: z
      .int()
      .optional()
      .describe("The courier's settlementCount that the operator saw. Another count refuses the settlement."),
  })
  .meta({ id: 'SettlementInput' });
export type SettlementInput = z.infer<typeof settlementInputSchema>;

export const settlementSchema = z
  .object({
    id: idSchema,
    number: z.string(),
    courierId: idSchema,
    orders: z.array(z.object({ id: idSchema, number: z.string() })),
    expected: cashAmountSchema,
    received: cashAmountSchema,
    feeUsd: z.number(),
    shortfall: cashAmountSchema,
    note: z.string(),
    createdAt: timestampSchema,
    reversedAt: timestampSchema.nullable(),
  })
  .meta({
    id: 'Settlement',
    description: 'shortfall is expected − feeUsd − received. A negative amount was handed over in excess.',
  });
export type SettlementResponse = z.infer<typeof settlementSchema>;

export const settlementListQuerySchema = pageQuerySchema.extend({ courierId: idSchema.optional() });
export type SettlementListQuery = z.infer<typeof settlementListQuerySchema>;
