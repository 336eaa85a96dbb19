import { z } from 'zod';
import type { SalePeriod } from '#api/catalog/products/price-schedules.js';
import type { SupplierPrice } from '#api/catalog/supplier-values/supplier-prices.js';
import { addDays, getBeirutDayStart } from '#beirut-days.js';
import { convertToLatinDigits } from '#numbers.js';
import { readAmount } from '../sheets/cell-numbers.js';
import type { SheetRow } from '../sheets/sheet-row.js';
import type { Column } from '../sheets/spellings.js';

const DATE_PATTERN =
  /^(\d{1,4})[-/.](\d{1,2})[-/.](\d{1,4})(?:[T ](\d{1,2}):(\d\d)(?::(\d\d)(?:\.\d+)?)? ?(Z|[-+]\d\d:?\d\d)?)?$/;

export interface PriceColumns {
  price: Column;
  salePrice: Column;
  saleStart: Column;
  saleEnd: Column;
  compareAtPrice?: Column;
  /** Holds both dates, as `START/END`. */
  salePeriod?: Column;
}

/** Returns the valid readings of three numbers as YYYY-MM-DD: the year is first, or last with the day and month in either order. */
function listDateReadings(first: string, second: string, third: string): string[] {
  const readings =
    first.length === 4
      ? [[first, second, third]]
      : [
          [third, second, first],
          [third, first, second],
        ];
  const dates = readings.map((parts) => parts.map((part) => part.padStart(2, '0')).join('-'));
  return [...new Set(dates)].filter((date) => z.regexes.date.test(date));
}

/** A time without a zone is Beirut's. An end without a time of day includes its whole day. */
function parseSaleBound(row: SheetRow, column: Column, text: string, bound: 'start' | 'end'): string | null {
  if (text === '') {
    return null;
  }
  const [, first = '', second = '', third = '', hour = '0', minute = '00', seconds = '00', zone] =
    DATE_PATTERN.exec(convertToLatinDigits(text)) ?? [];
  const [date, otherDate] = listDateReadings(first, second, third);
  const timeOfDayMs = Date.parse(`1970-01-01T${hour.padStart(2, '0')}:${minute}:${seconds}${zone ?? 'Z'}`);
  if (date === undefined || otherDate !== undefined || Number.isNaN(timeOfDayMs)) {
    throw row.createCellError(
      column,
      `is ${otherDate === undefined ? 'not a date' : 'ambiguous'}: write it as YYYY-MM-DD`,
    );
  }
  if (zone !== undefined) {
    return new Date(Date.parse(date) + timeOfDayMs).toISOString();
  }
  const dayStart = getBeirutDayStart(bound === 'end' && timeOfDayMs === 0 ? addDays(date, 1) : date);
  return new Date(Date.parse(dayStart) + timeOfDayMs).toISOString();
}

function readSalePeriod(row: SheetRow, { saleStart, saleEnd, salePeriod }: PriceColumns): SalePeriod {
  if (salePeriod !== undefined && row.header.hasColumn(salePeriod)) {
    const [start = '', end = ''] = row.getLiteral(salePeriod).split(/ ?\/ ?/);
    return {
      startsAt: parseSaleBound(row, salePeriod, start, 'start'),
      endsAt: parseSaleBound(row, salePeriod, end, 'end'),
    };
  }
  return {
    startsAt: parseSaleBound(row, saleStart, row.getLiteral(saleStart), 'start'),
    endsAt: parseSaleBound(row, saleEnd, row.getLiteral(saleEnd), 'end'),
  };
}

export function readCompareAtAmount(row: SheetRow, column: Column | undefined): number | undefined {
  return column !== undefined && row.header.hasColumn(column) ? (readAmount(row, column) ?? 0) : undefined;
}

/** A sale price without dates is the price, and the regular one its compare-at price. The amount of an unpriced row is 0. */
export function readSupplierPrice(row: SheetRow, columns: PriceColumns): SupplierPrice {
  const amount = readAmount(row, columns.price) ?? 0;
  const saleAmount = readAmount(row, columns.salePrice) ?? 0;
  const compareAtAmount =
    readCompareAtAmount(row, columns.compareAtPrice) ??
    (row.header.hasColumn(columns.salePrice) ? 0 : undefined);
  if (saleAmount <= 0 || (amount > 0 && saleAmount >= amount)) {
    return { amount, compareAtAmount };
  }
  const period = readSalePeriod(row, columns);
  return period.startsAt === null && period.endsAt === null
    ? { amount: saleAmount, compareAtAmount: amount }
    : { amount, compareAtAmount, sale: { ...period, amount: saleAmount } };
}
