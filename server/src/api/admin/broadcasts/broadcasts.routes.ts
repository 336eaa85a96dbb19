import { z } from 'zod';
import { CONSOLE_READ_QUEUE } from '#http/limits/fair-queue.js';
import { createPageSchema, pageQuerySchema } from '#http/pagination.js';
import { defineRoute } from '#http/route.js';
import { defineConsoleRead } from '#workers/console-read.js';
import { getBroadcast, listBroadcasts } from './broadcasts.repository.js';
import { audienceQuerySchema, broadcastInputSchema, broadcastSchema } from './broadcasts.schema.js';
import { createBroadcast } from './broadcasts.service.js';
import { countRecipients } from './recipients.repository.js';

const readRecipientCount = defineConsoleRead(
  new URL('./recipients.repository.js', import.meta.url),
  countRecipients,
);

export const broadcastRoutes = [
  defineRoute({
    method: 'get',
    path: '/operator/broadcasts',
    operationId: 'listBroadcasts',
    summary: 'List offers and updates, newest first',
    access: 'operator',
    query: pageQuerySchema,
    response: createPageSchema(broadcastSchema),
    handler: ({ context, query }) => listBroadcasts(context.database, query),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/broadcasts/recipient-count',
    operationId: 'countBroadcastRecipients',
    summary: 'Count the shoppers whom an offer or update would reach',
    access: 'operator',
    queue: CONSOLE_READ_QUEUE,
    query: audienceQuerySchema,
    response: z.object({ recipientCount: z.int() }),
    handler: ({ context, query }) =>
      readRecipientCount(context.workerPools, { kind: query.kind, storeId: query.storeId ?? null }),
  }),
  defineRoute({
    method: 'post',
    path: '/operator/broadcasts',
    operationId: 'createBroadcast',
    summary: 'Send an offer or update',
    access: 'operator',
    body: broadcastInputSchema,
    response: broadcastSchema,
    auditFields: ['kind', 'storeId', 'title'],
    handler: ({ context, body }) => createBroadcast(context, body),
    idempotency: {
      getRecordId: ({ id }) => id,
      replayRequest: ({ context }, id) => getBroadcast(context.database, id),
    },
  }),
];
