import { z } from 'zod';
import { createUsdSchema, timestampSchema } from '#http/schemas.js';

export const governorateSchema = z
  .enum(['akkar', 'baalbek_hermel', 'beirut', 'beqaa', 'mount_lebanon', 'nabatieh', 'north', 'south'])
  .meta({ id: 'Governorate' });
export type Governorate = z.infer<typeof governorateSchema>;

export const deliveryRateUpdateSchema = z.object({
  baseUsd: createUsdSchema(0, 1000),
  perKgUsd: createUsdSchema(0, 1000),
  available: z.boolean(),
});

export const deliveryRateSchema = z
  .object({ governorate: governorateSchema, ...deliveryRateUpdateSchema.shape })
  .meta({ id: 'DeliveryRate' });
export type DeliveryRateResponse = z.infer<typeof deliveryRateSchema>;

export const arrivalWindowSchema = z.object({ earliestAt: timestampSchema, latestAt: timestampSchema });
export type ArrivalWindow = z.infer<typeof arrivalWindowSchema>;
