import { z } from 'zod';
import { createSinglePage } from '#database/pages.js';
import { createPageSchema } from '#http/pagination.js';
import { defineRoute } from '#http/route.js';
import { mapDeliveryRate } from './delivery.mapper.js';
import { getDeliveryRate, listDeliveryRates } from './delivery.repository.js';
import {
  deliveryRateEditSchema,
  deliveryRateSchema,
  deliveryRatesEditSchema,
  governorateSchema,
} from './delivery.schema.js';
import { editDeliveryRate, editDeliveryRates } from './delivery.service.js';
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
    body: deliveryRateEditSchema,
    response: deliveryRateSchema,
    auditFields: ['baseUsd', 'perKgUsd', 'available'],
    audit: {
      getSubject: ({ governorate }) => GOVERNORATE_NAMES[governorate].en,
      readParts: ({ context, params }) => [
        { values: mapDeliveryRate(getDeliveryRate(context.database, params.governorate)) },
      ],
    },
    handler: ({ context, params, body }) => editDeliveryRate(context.database, params.governorate, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/operator/delivery-rates',
    operationId: 'updateDeliveryRates',
    summary: 'Set the delivery rates',
    access: 'operator',
    body: deliveryRatesEditSchema,
    response: createPageSchema(deliveryRateSchema),
    audit: {
      readParts: ({ context }) =>
        listDeliveryRates(context.database).map((rate) => ({
          name: GOVERNORATE_NAMES[rate.governorate].en,
          values: mapDeliveryRate(rate),
        })),
    },
    handler: ({ context, body }) => createSinglePage(editDeliveryRates(context.database, body)),
  }),
];
