import { z } from 'zod';
import { createUsdSchema, timestampSchema } from '#http/schemas.js';
import { createBaseSchema } from '#merging/edit-conflicts.js';

export const governorateSchema = z
  .enum(['akkar', 'baalbek_hermel', 'beirut', 'beqaa', 'mount_lebanon', 'nabatieh', 'north', 'south'])
  .meta({ id: 'Governorate' });
export type Governorate = z.infer<typeof governorateSchema>;

const rateShape = {
  baseUsd: createUsdSchema(0, 1000),
  perKgUsd: createUsdSchema(0, 1000),
  available: z.boolean(),
};

export const deliveryRateEditSchema = z.object({ ...rateShape, base: createBaseSchema(rateShape) });

export const deliveryRateSchema = z
  .object({ governorate: governorateSchema, ...rateShape })
  .meta({ id: 'DeliveryRate' });
export type DeliveryRateResponse = z.infer<typeof deliveryRateSchema>;

const ratesShape = { rates: z.array(deliveryRateSchema).max(governorateSchema.options.length) };

export const deliveryRatesEditSchema = z.object({ ...ratesShape, base: createBaseSchema(ratesShape) });
export type DeliveryRatesEdit = z.infer<typeof deliveryRatesEditSchema>;

export const arrivalWindowSchema = z.object({ earliestAt: timestampSchema, latestAt: timestampSchema });
export type ArrivalWindow = z.infer<typeof arrivalWindowSchema>;
