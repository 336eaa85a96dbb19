import { createFileError } from '../import-limits.js';
import { NumberStyle } from './number-style.js';
import { type Column, normalizeSpelling } from './spellings.js';

export class SheetHeader {
  readonly numberStyle: NumberStyle;
  private readonly normalizedNames: string[];
  private readonly indexesByColumn = new Map<Column, number | undefined>();

  constructor(
    readonly names: string[],
    delimiter: string,
  ) {
    this.numberStyle = new NumberStyle(delimiter);
    this.normalizedNames = names.map(normalizeSpelling);
  }

  hasColumn(column: Column): boolean {
    return this.findIndex(column) !== undefined;
  }

  findIndex(column: Column): number | undefined {
    if (!this.indexesByColumn.has(column)) {
      this.indexesByColumn.set(column, this.searchNames(column));
    }
    return this.indexesByColumn.get(column);
  }

  private searchNames(column: Column): number | undefined {
    for (const name of column) {
      const normalizedName = normalizeSpelling(name);
      const index = this.normalizedNames.indexOf(normalizedName);
      if (index !== this.normalizedNames.lastIndexOf(normalizedName)) {
        throw createFileError(`The header has two "${name}" columns. Remove one.`);
      }
      if (index !== -1) {
        return index;
      }
    }
    return undefined;
  }
}
