const CURSOR_SEPARATOR = '_';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface PageQuery {
  /** The sort key of the previous page's last row. */
  cursor?: number[];
  limit: number;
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

export function mapPage<Item, MappedItem>(
  { items, nextCursor }: Page<Item>,
  mapItem: (item: Item) => MappedItem,
): Page<MappedItem> {
  return { items: items.map((item) => mapItem(item)), nextCursor };
}

export function encodeCursor(sortKey: number[]): string {
  return sortKey.join(CURSOR_SEPARATOR);
}

export function decodeCursor(cursor: string): number[] {
  return cursor.split(CURSOR_SEPARATOR).map(Number);
}

/** For a list whose size is bounded, such as the eight delivery rates. */
export function createSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
