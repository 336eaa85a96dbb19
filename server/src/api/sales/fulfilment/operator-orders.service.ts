import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { getBeirutDate } from '#clock.js';
import type { Database } from '#database/database.js';
import { ApiError, createValidationError } from '#http/api-error.js';
import type { FileResponse } from '#http/route.js';
import { applyEdit, type Edit } from '#merging/edit-conflicts.js';
import type { StorageContext } from '#storage.js';
import { defineWorkerTask, type WorkerModule } from '#workers/worker-task.js';
import type { AddressFields } from '../addresses/addresses.schema.js';
import { changeOrderStatus } from '../order-status/order-status.service.js';
import { listNextStatuses } from '../orders/order-actions.js';
import { formatOrderNumber } from '../orders/order-numbers.js';
import { listAllowedStatuses } from '../orders/order-transitions.js';
import { updateOrderAddress } from '../orders/order-writes.repository.js';
import type { Order } from '../orders/order.js';
import { findOrderById } from '../orders/orders.repository.js';
import { getOrder, getOrderForAction } from '../orders/orders.service.js';
import type * as courierSheetExports from './courier-sheet.worker.js';
import type { BulkStatusResult, BulkStatusUpdate, CourierSheetQuery } from './operator-orders.schema.js';

const courierSheetWorker: WorkerModule<typeof courierSheetExports> = {
  url: new URL('./courier-sheet.worker.js', import.meta.url),
  threadLifetime: 'temporary',
};
const runCourierSheetTask = defineWorkerTask(courierSheetWorker, 'buildCourierSheet');

/** Each order has its own transaction, so one that cannot make the transition is skipped and the others commit. */
export async function changeOrderStatuses(
  context: StorageContext,
  { orderIds, ...update }: BulkStatusUpdate,
): Promise<BulkStatusResult> {
  const { status, expectedStatus } = update;
  if (!listAllowedStatuses(expectedStatus, 'operator', true).includes(status)) {
    throw new ApiError('invalid_transition', `no order can move from ${expectedStatus} to ${status}`);
  }
  const result: BulkStatusResult = { changedCount: 0, skippedOrderNumbers: [] };
  for (const orderId of new Set(orderIds)) {
    const order = findOrderById(context.database, orderId);
    if (order?.status === expectedStatus && listNextStatuses(order, 'operator').includes(status)) {
      changeOrderStatus(context, 'operator', orderId, update);
      result.changedCount += 1;
    } else {
      result.skippedOrderNumbers.push(formatOrderNumber(Number(orderId)));
    }
    await yieldToEventLoop();
    await context.database.waitUntilWritable();
  }
  return result;
}

export function listChangedOrderNumbers({ orderIds }: BulkStatusUpdate, result: BulkStatusResult): string[] {
  const skippedNumbers = new Set(result.skippedOrderNumbers);
  return [...new Set(orderIds)]
    .map((orderId) => formatOrderNumber(Number(orderId)))
    .filter((number) => !skippedNumbers.has(number));
}

/** governorate is immutable, because deliveryCents was calculated from its rate. */
export function correctOrderAddress(database: Database, orderId: string, edit: Edit<AddressFields>): Order {
  return database.runTransaction(() => {
    const storedAddress = getOrderForAction(database, orderId, 'correct_address').address;
    const address = applyEdit(storedAddress, edit);
    if (address.governorate !== storedAddress.governorate) {
      throw createValidationError('governorate', `must stay ${storedAddress.governorate}`);
    }
    updateOrderAddress(database, orderId, address);
    return getOrder(database, orderId);
  });
}

export async function exportCourierSheet(
  { workerPools, clock }: StorageContext,
  query: CourierSheetQuery,
): Promise<FileResponse> {
  const today = getBeirutDate(clock);
  return {
    fileName: `courier-${today}.csv`,
    content: await runCourierSheetTask(workerPools, { query, today }),
  };
}
