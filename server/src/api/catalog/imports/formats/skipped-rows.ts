import type { ImportReport } from '../catalog-import.schema.js';
import { groupItems } from '#group-items.js';
import { SkippedRowError, UnreadableCellError } from '../sheets/sheet-row.js';

export const UNPUBLISHED_CAUSE = 'Unpublished or draft';
export const NOT_SHIPPED_CAUSE = 'Needs no shipping';

const MAX_LISTED_ROW_COUNT = 10_000;

interface NumberedRow {
  rowNumber: number;
}

/** Collects the rows that are not offered for sale. */
export class SkippedRows {
  unreadableCount = 0;
  readonly rowNumbers = new Set<number>();
  private readonly causesByRowNumber = new Map<number, string>();

  addRows(rows: NumberedRow[], cause: string): void {
    for (const { rowNumber } of rows) {
      this.rowNumbers.add(rowNumber);
      if (this.causesByRowNumber.size < MAX_LISTED_ROW_COUNT) {
        this.causesByRowNumber.set(rowNumber, cause);
      }
    }
  }

  /** Returns what readItems returns. If it throws a SkippedRowError, skips rows and returns no items. */
  readOrSkip<Item>(rows: NumberedRow[], readItems: () => Item[]): Item[] {
    try {
      return readItems();
    } catch (error) {
      if (!(error instanceof SkippedRowError)) {
        throw error;
      }
      this.unreadableCount += Number(error instanceof UnreadableCellError);
      this.addRows(rows, error.message);
      return [];
    }
  }

  groupByCause(): ImportReport['skippedRows'] {
    const entries = [...this.causesByRowNumber].sort(([first], [second]) => first - second);
    return [...groupItems(entries, ([, cause]) => cause)].map(([cause, group]) => ({
      cause,
      rowNumbers: group.map(([rowNumber]) => rowNumber),
    }));
  }
}
