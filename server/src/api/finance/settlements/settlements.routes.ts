import type { AppContext } from '#context.js';
import { CONSOLE_READ_QUEUE } from '#http/limits/fair-queue.js';
import { createPageSchema } from '#http/pagination.js';
import { defineRoute } from '#http/route.js';
import { idParamsSchema } from '#http/schemas.js';
import { defineConsoleRead } from '#workers/console-read.js';
import { buildSettlementPage } from './settlement-list.service.js';
import { mapSettlement } from './settlements.mapper.js';
import {
  settlementInputSchema,
  settlementListQuerySchema,
  type SettlementResponse,
  settlementSchema,
} from './settlements.schema.js';
import { createSettlement, getSettlement, reverseSettlement } from './settlements.service.js';

const readSettlementPage = defineConsoleRead(
  new URL('./settlement-list.service.js', import.meta.url),
  buildSettlementPage,
);

const SETTLEMENT_IDEMPOTENCY = {
  getRecordId: ({ id }: SettlementResponse): string => id,
  replayRequest: ({ context }: { context: AppContext }, id: string): SettlementResponse =>
    mapSettlement(getSettlement(context.database, id)),
};

export const settlementRoutes = [
  defineRoute({
    method: 'get',
    path: '/operator/settlements',
    operationId: 'listSettlements',
    summary: 'List settlements, newest first',
    access: 'operator',
    queue: CONSOLE_READ_QUEUE,
    query: settlementListQuerySchema,
    response: createPageSchema(settlementSchema),
    handler: ({ context, query }) => readSettlementPage(context.workerPools, query),
  }),
  defineRoute({
    method: 'post',
    path: '/operator/settlements',
    operationId: 'createSettlement',
    summary: 'Settle with a courier',
    access: 'operator',
    body: settlementInputSchema,
    response: settlementSchema,
    audit: { getSubject: ({ number }) => number },
    handler: ({ context, body }) => mapSettlement(createSettlement(context, body)),
    idempotency: SETTLEMENT_IDEMPOTENCY,
  }),
  defineRoute({
    method: 'post',
    path: '/operator/settlements/:id/reverse',
    operationId: 'reverseSettlement',
    summary: 'Reverse a settlement',
    access: 'operator',
    params: idParamsSchema,
    response: settlementSchema,
    audit: { getSubject: ({ number }) => number },
    handler: ({ context, params }) => mapSettlement(reverseSettlement(context, params.id)),
    idempotency: SETTLEMENT_IDEMPOTENCY,
  }),
];
