import { z } from 'zod';
import { decodeCursor, type Page } from '#database/pages.js';

/** A cursor is the sort key of a page's last row: one or more integers. Clients treat it as opaque. */
export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,16}(_\d{1,16}){0,7}$/, 'must be the nextCursor of an earlier page')
    .transform(decodeCursor)
    .optional(),
  limit: z.coerce.number().int().min(1).max(100).default(20),
});

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
