import Papa from 'papaparse';
import type { Database } from '#database/database.js';
import { GOVERNORATE_NAMES } from '../delivery/governorate-names.js';
import { listCourierOrders } from './operator-orders.repository.js';
import type { CourierSheetQuery } from './operator-orders.schema.js';
import type { Order } from '../orders/orders.schema.js';

// Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
const BYTE_ORDER_MARK = '\ufeff';
const LEFT_TO_RIGHT_MARK = '\u200e';
const FORMULA_PATTERN = /^[=+\-@\t\r]/;
const NUMERIC_TEXT_PATTERN = /^[+-]?\d[\d/.:-]+$/;

/** An invisible mark keeps a spreadsheet from reading `+9613123456` as a number, or building `3-4` as a date. */
function protectNumericText(text: string): string {
  return NUMERIC_TEXT_PATTERN.test(text) ? `${LEFT_TO_RIGHT_MARK}${text}` : text;
}

const COLUMNS: Record<string, (order: Order) => string | number> = {
  Order: (order) => order.number,
  Recipient: (order) => order.addressSnapshot.recipientName,
  Phone: (order) => order.addressSnapshot.phone,
  Governorate: (order) => GOVERNORATE_NAMES[order.addressSnapshot.governorate].en,
  City: (order) => order.addressSnapshot.city,
  Street: (order) => order.addressSnapshot.street,
  Building: (order) => order.addressSnapshot.building,
  Floor: (order) => order.addressSnapshot.floor,
  Landmark: (order) => order.addressSnapshot.landmark,
  Items: (order) => order.lines.reduce((count, line) => count + line.qty, 0),
  'Weight (g)': (order) => order.lines.reduce((grams, line) => grams + line.qty * line.weightGrams, 0),
  'Total (USD)': (order) => order.totalUsd,
  'Collect USD': (order) => order.cashDue.usd,
  'Collect LBP': (order) => order.cashDue.lbp,
};

export function buildCourierSheet(database: Database, query: CourierSheetQuery): string {
  const rows = listCourierOrders(database, query).map((order) =>
    Object.values(COLUMNS)
      .map((getCell) => getCell(order))
      .map((cell) => (typeof cell === 'string' ? protectNumericText(cell) : cell)),
  );
  return BYTE_ORDER_MARK + Papa.unparse([Object.keys(COLUMNS), ...rows], { escapeFormulae: FORMULA_PATTERN });
}
