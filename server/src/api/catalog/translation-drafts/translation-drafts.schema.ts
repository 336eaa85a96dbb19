import { z } from 'zod';
import { MAX_TITLE_LENGTH } from '../products/product-limits.js';

// Keeps the translation within the model's output limit.
const MAX_SOURCE_DESCRIPTION_LENGTH = 5000;

export const translationSourceSchema = z
  .object({
    title: z.string().trim().min(1).max(MAX_TITLE_LENGTH),
    description: z.string().trim().max(MAX_SOURCE_DESCRIPTION_LENGTH).default(''),
  })
  .meta({ id: 'TranslationSource' });

export const translationDraftSchema = z
  .object({ title: z.string(), description: z.string() })
  .meta({ id: 'TranslationDraft' });
export type ProductText = z.infer<typeof translationDraftSchema>;

export const translationAvailabilitySchema = z
  .object({ isAvailable: z.boolean().describe('true when a model server is configured.') })
  .meta({ id: 'TranslationAvailability' });
