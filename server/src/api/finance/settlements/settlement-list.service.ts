import type { Database } from '#database/database.js';
import { mapPage, type Page } from '#database/pages.js';
import { mapSettlement } from './settlements.mapper.js';
import { listSettlements } from './settlements.repository.js';
import type { SettlementListQuery, SettlementResponse } from './settlements.schema.js';

export function buildSettlementPage(
  database: Database,
  query: SettlementListQuery,
): Page<SettlementResponse> {
  return mapPage(listSettlements(database, query), mapSettlement);
}
