import { rmSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import type { RowGrouping } from '../formats/source-product.js';
import type { Group } from '#group-items.js';
import { assertWithinLimit, MAX_PRODUCT_ROW_COUNT } from '../import-limits.js';
import type { SheetHeader } from '../sheets/sheet-header.js';
import { SheetRow } from '../sheets/sheet-row.js';

/** A product's rows can be anywhere in the file. They are brought together on disk, so memory does not grow with it. */
export class RowGroups {
  lastGroupKey = '';
  private readonly connection: Sqlite.Database;
  private readonly statements: Record<
    'insertCells' | 'insertKey' | 'insertAlias' | 'selectCells',
    Sqlite.Statement
  >;

  constructor(
    private readonly filePath: string,
    private readonly header: SheetHeader,
  ) {
    this.connection = new Sqlite(filePath).exec(`
      PRAGMA synchronous = OFF;
      BEGIN;
      CREATE TABLE cells (row_number INTEGER PRIMARY KEY, json TEXT);
      CREATE TABLE group_keys (row_number INTEGER PRIMARY KEY, group_key TEXT);
      CREATE TABLE aliases (alias TEXT PRIMARY KEY, target_key TEXT) WITHOUT ROWID;`);
    this.statements = {
      insertCells: this.connection.prepare('INSERT INTO cells VALUES (?, ?)'),
      insertKey: this.connection.prepare('INSERT INTO group_keys VALUES (?, ?)'),
      insertAlias: this.connection.prepare('INSERT OR IGNORE INTO aliases VALUES (?, ?)'),
      selectCells: this.connection.prepare('SELECT json FROM cells WHERE row_number = ?').pluck(),
    };
  }

  addRow({ rowNumber, cells }: SheetRow, { groupKey, aliases = [] }: RowGrouping): void {
    this.lastGroupKey = groupKey;
    this.statements.insertCells.run(rowNumber, JSON.stringify(cells));
    this.statements.insertKey.run(rowNumber, groupKey.normalize());
    aliases.forEach((alias) => this.statements.insertAlias.run(alias.normalize(), groupKey.normalize()));
  }

  /** Yields the groups in the order of their first rows. */
  *iterateGroups(): Generator<Group<SheetRow>> {
    const rowNumberLists = this.connection
      .prepare<[], string>(
        `SELECT json_group_array(row_number ORDER BY row_number) FROM group_keys LEFT JOIN aliases ON alias = group_key
         GROUP BY coalesce(target_key, group_key) ORDER BY min(row_number)`,
      )
      .pluck();
    for (const json of rowNumberLists.iterate()) {
      const rowNumbers = JSON.parse(json) as Group<number>;
      assertWithinLimit(rowNumbers.length, MAX_PRODUCT_ROW_COUNT, 'rows for one product', rowNumbers[0]);
      yield rowNumbers.map((rowNumber) => this.readRow(rowNumber)) as Group<SheetRow>;
    }
  }

  deleteFile(): void {
    this.connection.close();
    rmSync(this.filePath);
  }

  private readRow(rowNumber: number): SheetRow {
    const cells = JSON.parse(this.statements.selectCells.get(rowNumber) as string) as string[];
    return new SheetRow(this.header, rowNumber, cells);
  }
}
