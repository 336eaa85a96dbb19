import { defineRoute } from '#http/route.js';
import { phoneBlockSchema, phoneHistorySchema, phoneQuerySchema } from './phone-history.schema.js';
import { getPhoneHistory, isPhoneBlocked, setPhoneBlocked } from './phone-history.service.js';

export const phoneHistoryRoutes = [
  defineRoute({
    method: 'get',
    path: '/operator/phone-history',
    operationId: 'getPhoneHistory',
    summary: "Get how a phone's orders ended, and whether it is blocked",
    access: 'operator',
    query: phoneQuerySchema,
    response: phoneHistorySchema,
    handler: ({ context, query }) => getPhoneHistory(context, query.phone),
  }),
  defineRoute({
    method: 'put',
    path: '/operator/phone-blocks',
    operationId: 'setPhoneBlocked',
    summary: 'Block or unblock a phone',
    access: 'operator',
    body: phoneBlockSchema,
    response: phoneHistorySchema,
    audit: {
      readParts: ({ context, body }) => [{ values: { isBlocked: isPhoneBlocked(context, body.phone) } }],
    },
    handler: ({ context, body }) => {
      setPhoneBlocked(context, body.phone, body.isBlocked);
      return getPhoneHistory(context, body.phone);
    },
  }),
];
