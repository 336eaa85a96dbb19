import type { AppContext } from '#context.js';
import { CONSOLE_READ_QUEUE } from '#http/limits/fair-queue.js';
import { createPageSchema } from '#http/pagination.js';
import { defineRoute } from '#http/route.js';
import { idParamsSchema } from '#http/schemas.js';
import { defineConsoleRead } from '#workers/console-read.js';
import { getReturn } from '../return-events/return-events.service.js';
import { correctRefund } from './refunds.service.js';
import { buildReturnPage } from './return-list.service.js';
import { changeReturnStatus } from './return-status.service.js';
import { mapOperatorReturn } from './returns.mapper.js';
import {
  type OperatorReturnResponse,
  operatorReturnSchema,
  refundCorrectionSchema,
  returnListQuerySchema,
  returnUpdateSchema,
} from './returns.schema.js';

const readReturnPage = defineConsoleRead(
  new URL('./return-list.service.js', import.meta.url),
  buildReturnPage,
);

function readReturn({
  context,
  params,
}: {
  context: AppContext;
  params: { id: string };
}): OperatorReturnResponse {
  return mapOperatorReturn(context.database, getReturn(context.database, params.id));
}

export const operatorReturnRoutes = [
  defineRoute({
    method: 'get',
    path: '/operator/returns',
    operationId: 'listOperatorReturns',
    summary: 'List returns: oldest first in a status that waits for an operator, and otherwise newest first',
    access: 'operator',
    queue: CONSOLE_READ_QUEUE,
    query: returnListQuerySchema,
    response: createPageSchema(operatorReturnSchema),
    handler: ({ context, query }) => readReturnPage(context.workerPools, query),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/returns/:id',
    operationId: 'getOperatorReturn',
    summary: 'Get a return with its valid next statuses',
    access: 'operator',
    params: idParamsSchema,
    response: operatorReturnSchema,
    handler: readReturn,
  }),
  defineRoute({
    method: 'post',
    path: '/operator/returns/:id/status',
    operationId: 'changeReturnStatus',
    summary: "Change a return's status",
    access: 'operator',
    params: idParamsSchema,
    body: returnUpdateSchema,
    response: operatorReturnSchema,
    audit: {
      getSubject: ({ number }) => number,
      readParts: ({ context, params }) => [
        { values: { status: getReturn(context.database, params.id).status } },
      ],
    },
    handler: ({ context, params, body }) =>
      mapOperatorReturn(context.database, changeReturnStatus(context, params.id, body)),
    idempotency: { replayRequest: readReturn },
  }),
  defineRoute({
    method: 'post',
    path: '/operator/returns/:id/refund-corrections',
    operationId: 'correctRefund',
    summary: 'Correct how a refund was paid',
    access: 'operator',
    params: idParamsSchema,
    body: refundCorrectionSchema,
    response: operatorReturnSchema,
    auditFields: ['refundMethod'],
    audit: { getSubject: ({ number }) => number },
    handler: ({ context, params, body }) =>
      mapOperatorReturn(context.database, correctRefund(context, params.id, body)),
    idempotency: { replayRequest: readReturn },
  }),
];
