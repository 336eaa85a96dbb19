import { z } from 'zod';
import { createSinglePage } from '#database/pages.js';
import { createPageSchema } from '#http/pagination.js';
import { defineRoute } from '#http/route.js';
import { mapDeliveryRate, parseDeliveryRate } from './delivery.mapper.js';
import { getDeliveryRate, listDeliveryRates, updateDeliveryRate } from './delivery.repository.js';
import { deliveryRateSchema, deliveryRateUpdateSchema, governorateSchema } from './delivery.schema.js';
import { GOVERNORATE_NAMES } from './governorate-names.js';

export const deliveryRoutes = [
  defineRoute({
    method: 'get',
    path: '/delivery-rates',
    operationId: 'listDeliveryRates',
    summary: "List each governorate's delivery rate",
    access: 'public',
    response: createPageSchema(deliveryRateSchema),
    handler: ({ context }) => createSinglePage(listDeliveryRates(context.database).map(mapDeliveryRate)),
  }),
  defineRoute({
    method: 'put',
    path: '/operator/delivery-rates/:governorate',
    operationId: 'updateDeliveryRate',
    summary: 'Set a delivery rate',
    access: 'operator',
    params: z.object({ governorate: governorateSchema }),
    body: deliveryRateUpdateSchema,
    response: deliveryRateSchema,
    auditFields: ['baseUsd', 'perKgUsd', 'available'],
    audit: {
      getSubject: ({ governorate }) => GOVERNORATE_NAMES[governorate].en,
      readParts: ({ context, params }) => [
        { values: mapDeliveryRate(getDeliveryRate(context.database, params.governorate)) },
      ],
    },
    handler: ({ context, params, body }) =>
      mapDeliveryRate(updateDeliveryRate(context.database, parseDeliveryRate({ ...params, ...body }))),
  }),
];
