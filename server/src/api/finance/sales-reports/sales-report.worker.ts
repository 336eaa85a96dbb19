import { getStore } from '#api/catalog/stores/stores.service.js';
import { DELIVERY_STORE_ID } from '#api/sales/sales-entries/sales-entries.repository.js';
import type { Database } from '#database/database.js';
import { groupItems } from '#group-items.js';
import { convertCentsToUsd } from '#money.js';
import {
  type FigureRow,
  listFigureRows,
  listUncostedOrders,
  type NO_FIGURES,
} from './sales-figures.repository.js';
import type { Period, SalesFiguresResponse, SalesReport } from './sales-reports.schema.js';

function isDeliveryRow({ storeId }: FigureRow): boolean {
  return storeId === DELIVERY_STORE_ID;
}

function sumFigure(rows: FigureRow[], name: keyof typeof NO_FIGURES): number {
  return rows.reduce((sum, row) => sum + row[name], 0);
}

function sumRows(rows: FigureRow[]): SalesFiguresResponse {
  const deliveryRows = rows.filter(isDeliveryRow);
  const salesCents = sumFigure(rows, 'salesCents');
  const refundsCents = sumFigure(rows, 'refundsCents');
  const costCents = sumFigure(rows, 'costCents');
  const courierFeesCents = sumFigure(rows, 'courierFeesCents');
  const vatCents = sumFigure(rows, 'vatCents');
  return {
    // Every delivered order has exactly one delivery entry.
    orderCount: sumFigure(deliveryRows.length > 0 ? deliveryRows : rows, 'orderCount'),
    salesUsd: convertCentsToUsd(salesCents),
    refundsUsd: convertCentsToUsd(refundsCents),
    discountsUsd: convertCentsToUsd(sumFigure(rows, 'discountsCents')),
    deliveryUsd: convertCentsToUsd(sumFigure(deliveryRows, 'salesCents')),
    costUsd: convertCentsToUsd(costCents),
    courierFeesUsd: convertCentsToUsd(courierFeesCents),
    vatUsd: convertCentsToUsd(vatCents),
    marginUsd: convertCentsToUsd(salesCents - refundsCents - vatCents - costCents - courierFeesCents),
    uncostedLineCount: sumFigure(rows, 'uncostedLineCount'),
  };
}

export function buildSalesReport(database: Database, period: Period): SalesReport {
  const rows = listFigureRows(database, period);
  const days = [...groupItems(rows, ({ date }) => date)].map(([date, dayRows]) => ({
    date,
    ...sumRows(dayRows),
  }));
  const rowsByStoreId = groupItems(
    rows.filter((row) => !isDeliveryRow(row)),
    ({ storeId }) => storeId,
  );
  const stores = [...rowsByStoreId].map(([storeId, storeRows]) => ({
    storeId,
    storeName: getStore(database, storeId).name,
    ...sumRows(storeRows),
  }));
  return {
    ...period,
    ...sumRows(rows),
    uncostedOrders: listUncostedOrders(database, period),
    days: days.sort((first, second) => first.date.localeCompare(second.date)),
    stores: [
      ...stores.sort((first, second) => second.salesUsd - first.salesUsd),
      { storeId: null, storeName: 'Delivery', ...sumRows(rows.filter(isDeliveryRow)) },
    ],
  };
}
