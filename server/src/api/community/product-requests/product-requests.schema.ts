import { find as findLinks } from 'linkifyjs';
import { z } from 'zod';
import { productInputSchema } from '#api/catalog/operator-products/product-input.schema.js';
import { productSummarySchema } from '#api/catalog/products/products.schema.js';
import { mediaUrlSchema } from '#api/platform/media/media.schema.js';
import { pageQuerySchema } from '#http/pagination.js';
import { createTextSchema, idSchema, timestampSchema } from '#http/schemas.js';
import { shopperSummarySchema } from '../profiles/profiles.schema.js';

const requestStatusSchema = z.enum(['open', 'answered', 'declined']).meta({ id: 'ProductRequestStatus' });

/** A store's Share button copies a sentence with the link in it. */
function extractLink(text: string): string {
  const links = findLinks(text, 'url', { defaultProtocol: 'https' });
  return (links.find(({ value }) => value.includes('://')) ?? links[0])?.href ?? text;
}

const linkSchema = createTextSchema(1, 2000)
  .overwrite(extractLink)
  .refine((link) => z.httpUrl().safeParse(link).success, 'must be a web address')
  .describe('A web address, or text that holds one. The server never requests it.');

export const productRequestInputSchema = z
  .object({
    link: linkSchema.nullable().default(null),
    photoUrl: mediaUrlSchema.nullable().default(null).describe('Uploaded with purpose `support`.'),
    note: createTextSchema(0, 500).default(''),
  })
  .refine(({ link, photoUrl }) => link !== null || photoUrl !== null, {
    path: ['link'],
    error: 'is required without a photo',
  })
  .meta({ id: 'ProductRequestInput' });
export type ProductRequestInput = z.infer<typeof productRequestInputSchema>;

export const productRequestSchema = z
  .object({
    id: idSchema,
    shopper: shopperSummarySchema,
    status: requestStatusSchema,
    link: z.string().nullable(),
    photoUrl: z.string().nullable(),
    note: z.string(),
    product: productSummarySchema.optional().describe('The answer.'),
    declineReason: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'ProductRequest' });
export type ProductRequest = z.infer<typeof productRequestSchema>;

export const requestListQuerySchema = pageQuerySchema.extend({
  status: requestStatusSchema.optional().describe('Open requests are listed oldest first.'),
});
export type RequestListQuery = z.infer<typeof requestListQuerySchema>;

export const requestAnswerSchema = z.object({
  productId: idSchema.optional(),
  newProduct: productInputSchema.optional().describe('Creates the product, instead of naming one.'),
});
export type RequestAnswer = z.infer<typeof requestAnswerSchema>;

export const requestDeclineSchema = z
  .object({ reason: createTextSchema(1, 500).describe('The shopper reads it untranslated.') })
  .meta({ id: 'RequestDecline' });
