import { z } from 'zod';
import { idSchema } from '#http/schemas.js';

export const shopperSummarySchema = z
  .object({ id: idSchema, displayName: z.string() })
  .meta({ id: 'ShopperSummary' });
export type ShopperSummary = z.infer<typeof shopperSummarySchema>;

export const shopperProfileSchema = z
  .object({
    ...shopperSummarySchema.shape,
    followerCount: z.int(),
    followingCount: z.int(),
    postCount: z.int(),
    isFollowed: z.boolean(),
  })
  .meta({ id: 'ShopperProfile' });
export type ShopperProfile = z.infer<typeof shopperProfileSchema>;

/** The id of the user who reads, or undefined for a guest. */
export type ViewerId = string | undefined;
