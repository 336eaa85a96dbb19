import { getBeirutDate } from '#clock.js';
import type { Database } from '#database/database.js';
import { mapPage, type Page } from '#database/pages.js';
import { mapOperatorOrder } from './operator-orders.mapper.js';
import { listOperatorOrders } from './operator-orders.repository.js';
import type { OperatorOrderListQuery, OperatorOrderResponse } from './operator-orders.schema.js';

/** It runs in a worker thread, which has no AppContext, so it takes the time and the key as values. */
export function buildOrderPage(
  database: Database,
  { query, timeMs, secretKey }: { query: OperatorOrderListQuery; timeMs: number; secretKey: string },
): Page<OperatorOrderResponse> {
  const clock = { getTimeMs: () => timeMs };
  return mapPage(listOperatorOrders(database, query, getBeirutDate(clock)), (order) =>
    mapOperatorOrder({ database, clock, config: { secretKey } }, order),
  );
}
