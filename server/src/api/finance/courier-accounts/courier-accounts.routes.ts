import { findCourier } from '#api/sales/couriers/couriers.repository.js';
import { courierEditSchema, courierInputSchema, courierSchema } from '#api/sales/couriers/couriers.schema.js';
import { createCourier, editCourier, getCourier } from '#api/sales/couriers/couriers.service.js';
import { formatOrderNumber } from '#api/sales/orders/order-numbers.js';
import { getOrder } from '#api/sales/orders/orders.service.js';
import { CONSOLE_READ_QUEUE } from '#http/limits/fair-queue.js';
import { createPageSchema, pageQuerySchema } from '#http/pagination.js';
import { defineRoute } from '#http/route.js';
import { idParamsSchema } from '#http/schemas.js';
import { defineConsoleRead } from '#workers/console-read.js';
import { listCourierAccounts, listHeldOrders, loadCourierAccount } from './courier-accounts.repository.js';
import { courierAccountSchema, courierAssignmentSchema, heldOrderSchema } from './courier-accounts.schema.js';
import { changeOrderCourier } from './courier-assignments.service.js';

const readCourierAccounts = defineConsoleRead(
  new URL('./courier-accounts.repository.js', import.meta.url),
  listCourierAccounts,
);

export const courierAccountRoutes = [
  defineRoute({
    method: 'get',
    path: '/operator/couriers',
    operationId: 'listCouriers',
    summary: 'List the couriers, with the cash that each holds',
    access: 'operator',
    queue: CONSOLE_READ_QUEUE,
    response: createPageSchema(courierAccountSchema),
    handler: ({ context }) => readCourierAccounts(context.workerPools, undefined),
  }),
  defineRoute({
    method: 'post',
    path: '/operator/couriers',
    operationId: 'createCourier',
    summary: 'Add a courier',
    access: 'operator',
    body: courierInputSchema,
    response: courierSchema,
    audit: { getSubject: ({ name }) => name },
    handler: ({ context, body }) => createCourier(context.database, body),
    idempotency: {
      getRecordId: ({ id }) => id,
      replayRequest: ({ context }, id) => getCourier(context.database, id),
    },
  }),
  defineRoute({
    method: 'get',
    path: '/operator/couriers/:id',
    operationId: 'getCourier',
    summary: 'Get a courier, with the cash that they hold',
    access: 'operator',
    params: idParamsSchema,
    response: courierAccountSchema,
    handler: ({ context: { database }, params }) =>
      loadCourierAccount(database, getCourier(database, params.id)),
  }),
  defineRoute({
    method: 'put',
    path: '/operator/couriers/:id',
    operationId: 'updateCourier',
    summary: 'Edit a courier',
    access: 'operator',
    params: idParamsSchema,
    body: courierEditSchema,
    response: courierSchema,
    audit: {
      getSubject: ({ name }) => name,
      readParts: ({ context, params }) => [{ values: getCourier(context.database, params.id) }],
    },
    handler: ({ context, params, body }) => editCourier(context.database, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/couriers/:id/held-orders',
    operationId: 'listHeldOrders',
    summary: 'List the delivered orders whose cash a courier holds, oldest first',
    access: 'operator',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(heldOrderSchema),
    handler: ({ context: { database }, params, query }) =>
      listHeldOrders(database, getCourier(database, params.id).id, query),
  }),
  defineRoute({
    method: 'put',
    path: '/operator/orders/:id/courier',
    operationId: 'changeOrderCourier',
    summary: "Change an order's courier",
    access: 'operator',
    params: idParamsSchema,
    body: courierAssignmentSchema,
    audit: {
      getSubject: (_result, { params }) => formatOrderNumber(Number(params.id)),
      readParts: ({ context: { database }, params }) => [
        { values: { courier: findCourier(database, getOrder(database, params.id).courierId)?.name } },
      ],
    },
    handler: ({ context, params, body }) => changeOrderCourier(context, params.id, body.courierId),
  }),
];
