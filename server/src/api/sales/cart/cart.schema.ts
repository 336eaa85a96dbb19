import { z } from 'zod';
import { variantSummarySchema } from '#api/catalog/products/variant-summary.js';
import { createUsdSchema, idSchema, timestampSchema } from '#http/schemas.js';
import { MAX_PRICE_USD } from '#money.js';
import { arrivalWindowSchema } from '../delivery/delivery.schema.js';

export const MAX_LINE_COUNT = 100;
export const MAX_LINE_QUANTITY = 10;

const quantitySchema = z
  .int({
    error: (issue) =>
      `must be an integer between 1 and ${MAX_LINE_QUANTITY}, received ${typeof issue.input === 'number' ? issue.input : typeof issue.input}`,
  })
  .min(1)
  .max(MAX_LINE_QUANTITY);

export const cartLineSchema = z
  .object({
    id: idSchema,
    ...variantSummarySchema.shape,
    storeId: idSchema,
    storeName: z.string(),
    isLocal: z.boolean().describe('The store is in Lebanon.'),
    returnsOnlyIfFaulty: z.boolean().describe('It is returnable only when damaged or wrong.'),
    quantity: z.int(),
    stock: z.int(),
    weightGrams: z.int(),
    unitPriceUsd: z.number().describe("The variant's current price."),
    addedPriceUsd: z.number().describe('The price that the shopper last agreed to.'),
    issue: z
      .enum(['unavailable', 'insufficient_stock', 'price_changed'])
      .nullable()
      .describe('Why the line cannot be ordered as it is.'),
    addedAt: timestampSchema,
  })
  .meta({ id: 'CartLine' });
export type CartLineResponse = z.infer<typeof cartLineSchema>;

const shipmentSchema = z
  .object({
    subtotalUsd: z.number().describe('Excludes unavailable lines, as do the weight and the window.'),
    totalWeightGrams: z.int(),
    arrivalWindow: arrivalWindowSchema.nullable(),
  })
  .meta({ id: 'Shipment' });
export type ShipmentResponse = z.infer<typeof shipmentSchema>;

export const cartSchema = z
  .object({
    lines: z.array(cartLineSchema),
    ...shipmentSchema.shape,
    returnWindowDays: z.int().describe('Counted from delivery. 0 means no returns.'),
    separateShipments: z
      .object({ local: shipmentSchema, foreign: shipmentSchema })
      .nullable()
      .describe(
        'The two orders that deliverLocalItemsFirst places. null unless the cart mixes Lebanese and foreign stores.',
      ),
  })
  .meta({ id: 'Cart' });
export type CartResponse = z.infer<typeof cartSchema>;

export const newCartLineSchema = z
  .object({ variantId: idSchema, quantity: quantitySchema })
  .meta({ id: 'NewCartLine' });
export type NewCartLine = z.infer<typeof newCartLineSchema>;

export const cartLineUpdateSchema = z
  .object({
    quantity: quantitySchema.optional(),
    acceptedPriceUsd: createUsdSchema(0, MAX_PRICE_USD)
      .optional()
      .describe('The new price that the shopper saw and accepts.'),
  })
  .meta({ id: 'CartLineUpdate' });
