import type { Database } from '#database/database.js';
import { mapPage, type Page } from '#database/pages.js';
import { listReturns } from '../returns/returns.repository.js';
import { mapOperatorReturn } from './returns.mapper.js';
import type { OperatorReturnResponse, ReturnListQuery } from './returns.schema.js';

export function buildReturnPage(database: Database, query: ReturnListQuery): Page<OperatorReturnResponse> {
  return mapPage(listReturns(database, query), (orderReturn) => mapOperatorReturn(database, orderReturn));
}
