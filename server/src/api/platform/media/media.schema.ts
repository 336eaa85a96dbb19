import { z } from 'zod';

export const IMAGE_SIZES = ['small', 'medium', 'large'] as const;
export type ImageSize = (typeof IMAGE_SIZES)[number];

export type MediaVisibility = 'public' | 'private';

export const mediaPurposeSchema = z.enum(['post', 'support', 'logo', 'product']).meta({ id: 'MediaPurpose' });
export type MediaPurpose = z.infer<typeof mediaPurposeSchema>;

export const mediaUrlSchema = z
  .string()
  .regex(/^\/media\/(public|private)\/[0-9a-f]{24}$/, 'must be a url that POST /media returned');

export const mediaParamsSchema = z.object({ key: z.string().regex(/^[0-9a-f]{24}$/) });

export const mediaQuerySchema = z.object({
  size: z.enum(IMAGE_SIZES).default('large').describe('The longest side is at most 200, 520 or 1200 pixels.'),
});
