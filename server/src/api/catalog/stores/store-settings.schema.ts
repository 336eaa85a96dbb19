import { z } from 'zod';

export const MAX_MULTIPLIER = 1_000_000;

export const priceRoundingSchema = z.enum(['none', 'ninety_nine', 'whole_dollar']).meta({
  id: 'PriceRounding',
  description: 'whole_dollar rounds up to a whole dollar, and ninety_nine to a cent below that.',
});

const multiplierSchema = z.number().positive().max(MAX_MULTIPLIER);

export const storePricingSchema = z
  .object({
    priceMultiplier: multiplierSchema
      .nullable()
      .describe("US dollars charged per unit of the supplier's currency. null until it is first set."),
    costMultiplier: multiplierSchema
      .nullable()
      .describe("US dollars that the shop pays per unit of the supplier's currency."),
    priceRounding: priceRoundingSchema,
  })
  .meta({ id: 'StorePricing' });
export type StorePricing = z.infer<typeof storePricingSchema>;
