import { groupItems } from '#group-items.js';

// A new page is rewritten once for each level of the index, and about ten rows fill a page.
const MERGED_PAGES_PER_TRANSACTION = 16;
const MERGED_PAGES_PER_ROW = 2;

interface SqlStatement {
  sql: string;
  parameters: object;
}

/** A statement that inserts, replaces or deletes one row of the FTS5 table tableName. */
export interface FullTextWrite extends SqlStatement {
  tableName: string;
}

/** Follows each table's writes with a merge in proportion to them, because the tables have automerge off. */
export function appendMerges(writes: FullTextWrite[]): SqlStatement[] {
  return [...groupItems(writes, ({ tableName }) => tableName)].flatMap(([tableName, tableWrites]) => [
    ...tableWrites,
    {
      sql: `INSERT INTO ${tableName} (${tableName}, rank) VALUES ('merge', @pageCount)`,
      parameters: { pageCount: MERGED_PAGES_PER_TRANSACTION + MERGED_PAGES_PER_ROW * tableWrites.length },
    },
  ]);
}
