import { z } from 'zod';
import { idSchema, localizedTextSchema } from '#http/schemas.js';
import { arabicLabelSchema, type VariantOptions, variantOptionsSchema } from './products.schema.js';

/** The fields that identify a variant in a cart, an order and the purchase list. */
export const variantSummarySchema = z.object({
  variantId: idSchema,
  productId: idSchema,
  title: localizedTextSchema,
  labelAr: arabicLabelSchema,
  options: variantOptionsSchema,
  sku: z.string(),
  imageUrl: z.string().nullable(),
});

export type VariantSummary = z.infer<typeof variantSummarySchema>;

export interface VariantSummaryRow {
  variantId: number;
  productId: number;
  titleAr: string;
  titleEn: string;
  labelAr: string | null;
  options: string;
  sku: string;
  imageUrl: string | null;
}

export function mapVariantSummaryRow(row: VariantSummaryRow): VariantSummary {
  return {
    variantId: String(row.variantId),
    productId: String(row.productId),
    title: { ar: row.titleAr, en: row.titleEn },
    labelAr: row.labelAr,
    options: JSON.parse(row.options) as VariantOptions,
    sku: row.sku,
    imageUrl: row.imageUrl,
  };
}

export function pickVariantSummary({
  variantId,
  productId,
  title,
  labelAr,
  options,
  sku,
  imageUrl,
}: VariantSummary): VariantSummary {
  return { variantId, productId, title, labelAr, options, sku, imageUrl };
}
