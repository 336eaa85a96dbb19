import type { Database } from '#database/database.js';
import { convertCentsToUsd } from '#money.js';
import { BYTE_ORDER_MARK, escapeNumericText, formatCsvRows } from '#text/spreadsheet-csv.js';
import { GOVERNORATE_NAMES } from '../delivery/governorate-names.js';
import { calculateCashDue, type Order } from '../orders/order.js';
import { calculateWeightGrams } from '../totals/order-totals.js';
import { listCourierOrders } from './operator-orders.repository.js';
import type { CourierSheetQuery } from './operator-orders.schema.js';

function describePickupLine({ title, options, quantity }: Order['pickupLines'][number]): string {
  return `${quantity} × ${[title.en || title.ar, ...Object.values(options)].join(', ')}`;
}

const COLUMNS: Record<string, (order: Order) => string | number> = {
  Order: (order) => order.number,
  Recipient: (order) => order.address.recipientName,
  Phone: (order) => order.address.phone,
  Governorate: (order) => GOVERNORATE_NAMES[order.address.governorate].en,
  City: (order) => order.address.city,
  Street: (order) => order.address.street,
  Building: (order) => order.address.building,
  Floor: (order) => order.address.floor,
  Landmark: (order) => order.address.landmark,
  Items: (order) => order.lines.reduce((count, line) => count + line.quantity, 0),
  'Weight (g)': (order) => calculateWeightGrams(order.lines),
  'Total (USD)': (order) => convertCentsToUsd(order.totalCents),
  'Collect USD': (order) => calculateCashDue(order).usd,
  'Collect LBP': (order) => calculateCashDue(order).lbp,
  'Take back': (order) => order.pickupLines.map(describePickupLine).join('; '),
};

export function buildCourierSheet(
  database: Database,
  { query, today }: { query: CourierSheetQuery; today: string },
): string {
  const rows = listCourierOrders(database, query, today).map((order) =>
    Object.values(COLUMNS)
      .map((getCell) => getCell(order))
      .map((cell) => (typeof cell === 'string' ? escapeNumericText(cell) : cell)),
  );
  return BYTE_ORDER_MARK + formatCsvRows([Object.keys(COLUMNS), ...rows]);
}
