import { z } from 'zod';
import { variantSummarySchema } from '#api/catalog/products/variant-summary.js';
import { createTextSchema, createUniqueListSchema, createUsdSchema, idSchema } from '#http/schemas.js';
import { createBaseSchema } from '#merging/edit-conflicts.js';
import { MAX_PRICE_USD } from '#money.js';
import { MAX_LINE_COUNT } from '../cart/cart.schema.js';

const unitCostSchema = createUsdSchema(0, MAX_PRICE_USD).nullable();
const supplierReferenceSchema = createTextSchema(0, 80);

export const estimatedCostSchema = z
  .number()
  .nullable()
  .describe("The supplier's price times the store's cost multiplier. null if either is unknown.");

const purchaseLineSchema = z
  .object({
    ...variantSummarySchema.shape,
    quantity: z.int(),
    estimatedUnitCostUsd: estimatedCostSchema,
    orders: z.array(
      z.object({
        id: idSchema,
        number: z.string(),
        lineId: idSchema,
        quantity: z.int(),
        awaitsPickup: z.boolean().optional().describe("The order also has a seller's line to collect."),
      }),
    ),
  })
  .meta({ id: 'PurchaseLine' });
export type PurchaseLine = z.infer<typeof purchaseLineSchema>;

export const storePurchasesSchema = z
  .object({ storeId: idSchema, storeName: z.string(), lines: z.array(purchaseLineSchema) })
  .meta({ id: 'StorePurchases' });
export type StorePurchases = z.infer<typeof storePurchasesSchema>;

const purchasedLineSchema = z.object({
  lineId: idSchema,
  expectedQuantity: z
    .int()
    .optional()
    .describe('The purchase is refused if the line now has another quantity.'),
  unitCostUsd: unitCostSchema.optional().describe('Defaults to the estimated cost. null means unknown.'),
});
export type PurchasedLine = z.infer<typeof purchasedLineSchema>;

export const purchaseSchema = z
  .object({
    lines: createUniqueListSchema(purchasedLineSchema, MAX_LINE_COUNT, ({ lineId }) => lineId),
    supplierReference: supplierReferenceSchema.default(''),
  })
  .meta({ id: 'Purchase' });
export type Purchase = z.infer<typeof purchaseSchema>;

const purchaseDetailsSchema = z.object({
  unitCostUsd: unitCostSchema,
  supplierReference: supplierReferenceSchema,
});
export type PurchaseDetails = z.infer<typeof purchaseDetailsSchema>;

export const purchaseEditSchema = purchaseDetailsSchema
  .partial()
  .extend({ base: createBaseSchema(purchaseDetailsSchema.shape) });
