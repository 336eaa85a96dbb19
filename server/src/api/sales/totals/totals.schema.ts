import { z } from 'zod';

export const totalsSchema = z.object({
  subtotalUsd: z.number(),
  discountUsd: z.number(),
  deliveryUsd: z.number(),
  totalUsd: z.number().describe('subtotalUsd − discountUsd + deliveryUsd.'),
});
export type TotalsResponse = z.infer<typeof totalsSchema>;

export const cashAmountSchema = z.object({ usd: z.number(), lbp: z.int() }).meta({ id: 'CashAmount' });
