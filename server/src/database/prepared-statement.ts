import type Sqlite from 'better-sqlite3';

type Row = Record<string, unknown>;

/** Reads rows as arrays and names their values here, which is up to twice as fast as better-sqlite3's own objects. */
export class PreparedStatement {
  /** Read once, so a `SELECT *` must not be run both before and after a migration on one connection. */
  private readonly columnNames: string[];

  constructor(private readonly statement: Sqlite.Statement<[object], unknown[]>) {
    this.columnNames = (statement.reader ? statement.raw().columns() : []).map(({ name }) => name);
  }

  findRow(parameters: object): Row | undefined {
    const values = this.statement.get(parameters);
    return values && this.createRow(values);
  }

  listRows(parameters: object): Row[] {
    return this.statement.all(parameters).map((values) => this.createRow(values));
  }

  runStatement(parameters: object): Sqlite.RunResult {
    return this.statement.run(parameters);
  }

  private createRow(values: unknown[]): Row {
    const row: Row = {};
    this.columnNames.forEach((name, index) => (row[name] = values[index]));
    return row;
  }
}
