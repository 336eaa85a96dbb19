import { z } from 'zod';

const CURSOR_SEPARATOR = '_';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** A cursor is the sort key of a page's last row: one or more integers. Clients treat it as opaque. */
export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,16}(_\d{1,16}){0,7}$/, 'must be the nextCursor of an earlier page')
    .transform((cursor) => cursor.split(CURSOR_SEPARATOR).map(Number))
    .optional(),
  limit: z.coerce.number().int().min(1).max(100).default(20),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** The parameters of `WHERE id < @beforeId ORDER BY id DESC LIMIT @limit + 1`. */
export function getPageBounds({ cursor, limit }: PageQuery): { beforeId: number; limit: number } {
  return { beforeId: cursor?.[0] ?? Number.MAX_SAFE_INTEGER, limit };
}

/** rows come from `LIMIT @limit + 1`: the extra row only shows that another page exists. */
export function createPage<Row extends { id: number }, Item>(
  rows: Row[],
  limit: number,
  mapRow: (row: Row) => Item,
  getSortKey: (row: Row) => number[] = (row) => [row.id],
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => mapRow(row)),
    nextCursor: lastRow === undefined ? null : encodeCursor(getSortKey(lastRow)),
  };
}

export function encodeCursor(sortKey: number[]): string {
  return sortKey.join(CURSOR_SEPARATOR);
}

/** For a list whose size is bounded, such as the eight delivery rates. */
export function createSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
