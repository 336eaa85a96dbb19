import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { formatBeirutDate, getTimestamp } from '#clock.js';
import type { Database } from '#database/database.js';
import { ApiError, createValidationError } from '#http/api-error.js';
import type { FileResponse } from '#http/route.js';
import { applyEdit, type Edit } from '#merging/edit-conflicts.js';
import type { StorageContext } from '#storage.js';
import { defineWorkerTask, type WorkerModule } from '#workers/worker-task.js';
import type { AddressFields } from '../addresses/addresses.schema.js';
import { changeOrderStatus } from '../order-status/order-status.service.js';
import { formatOrderNumber } from '../orders/order-numbers.js';
import { OPEN_STATUSES } from '../orders/order-transitions.js';
import type { Order } from '../orders/order.js';
import { findOrderById } from '../orders/orders.repository.js';
import { getOrder } from '../orders/orders.service.js';
import type * as courierSheetExports from './courier-sheet.worker.js';
import { updateOrderAddress } from './operator-orders.repository.js';
import type { BulkStatusResult, BulkStatusUpdate, CourierSheetQuery } from './operator-orders.schema.js';

const courierSheetWorker: WorkerModule<typeof courierSheetExports> = {
  url: new URL('./courier-sheet.worker.js', import.meta.url),
  threadLifetime: 'temporary',
};
const runCourierSheetTask = defineWorkerTask(courierSheetWorker, 'buildCourierSheet');

/** Each order has its own transaction, so one that is not in expectedStatus is skipped and the others commit. */
export async function changeOrderStatuses(
  context: StorageContext,
  { orderIds, ...update }: BulkStatusUpdate,
): Promise<BulkStatusResult> {
  const result: BulkStatusResult = { changedCount: 0, skippedOrderNumbers: [] };
  for (const orderId of new Set(orderIds)) {
    if (findOrderById(context.database, orderId)?.status === update.expectedStatus) {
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
    const { number, status, userId, address: storedAddress } = getOrder(database, orderId);
    if (!OPEN_STATUSES.includes(status) || userId === null) {
      throw new ApiError(
        'invalid_state',
        `order ${number} has ended or is anonymised, so its address is final`,
      );
    }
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
  return {
    fileName: `courier-${formatBeirutDate(getTimestamp(clock))}.csv`,
    content: await runCourierSheetTask(workerPools, query),
  };
}
