import { z } from 'zod';
import {
  operatorProductListQuerySchema,
  operatorProductSchema,
  operatorProductSummarySchema,
} from '#api/catalog/operator-products/operator-products.schema.js';
import { productInputSchema } from '#api/catalog/operator-products/product-input.schema.js';
import { submissionStateSchema } from '../submissions/submissions.schema.js';

const submissionShape = {
  submission: submissionStateSchema
    .optional()
    .describe('Absent if nothing waits for approval or was rejected.'),
};

export const sellerProductSchema = z.object({ ...operatorProductSchema.shape, ...submissionShape }).meta({
  id: 'SellerProduct',
  description: 'The product as its seller last saved it, with the changes that are not approved yet.',
});
export type SellerProduct = z.infer<typeof sellerProductSchema>;

export const sellerProductSummarySchema = z
  .object({ ...operatorProductSummarySchema.shape, ...submissionShape })
  .meta({ id: 'SellerProductSummary' });
export type SellerProductSummary = z.infer<typeof sellerProductSummarySchema>;

export const sellerProductListQuerySchema = operatorProductListQuerySchema.omit({ storeId: true });
export type SellerProductListQuery = z.infer<typeof sellerProductListQuerySchema>;

export const sellerProductInputSchema = productInputSchema
  .omit({ storeId: true })
  .meta({ id: 'SellerProductInput' });
export type SellerProductInput = z.infer<typeof sellerProductInputSchema>;
