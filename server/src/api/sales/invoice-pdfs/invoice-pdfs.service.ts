import type { Database } from '#database/database.js';
import { requireFound } from '#http/api-error.js';
import type { FileResponse } from '#http/route.js';
import type { AuthenticatedUser } from '#roles.js';
import type { StorageContext } from '#storage.js';
import { defineWorkerTask, type WorkerModule } from '#workers/worker-task.js';
import type { Order } from '../orders/order.js';
import { getOrder, getUserOrder } from '../orders/orders.service.js';
import { formatReturnNumber } from '../returns/return.js';
import { listOrderReturns } from '../returns/returns.repository.js';
import { buildCreditNoteData, buildInvoiceData, type DocumentData } from './invoice-data.js';
import type * as invoiceExports from './invoice.worker.js';

const invoiceWorker: WorkerModule<typeof invoiceExports> = {
  url: new URL('./invoice.worker.js', import.meta.url),
  threadLifetime: 'permanent',
};
const runRenderingTask = defineWorkerTask(invoiceWorker, 'renderDocument');

function getVisibleOrder(database: Database, user: AuthenticatedUser, orderId: string): Order {
  return user.role === 'operator' ? getOrder(database, orderId) : getUserOrder(database, user.id, orderId);
}

/** A PDF is never stored, so it always shows a void or anonymised order as such. */
async function renderPdf({ workerPools }: StorageContext, data: DocumentData): Promise<FileResponse> {
  return { fileName: `${data.number}.pdf`, content: Buffer.from(await runRenderingTask(workerPools, data)) };
}

export function getInvoicePdf(
  context: StorageContext,
  user: AuthenticatedUser,
  orderId: string,
): Promise<FileResponse> {
  return renderPdf(context, buildInvoiceData(getVisibleOrder(context.database, user, orderId)));
}

/** The return of a replacement belongs to a linked order, and its credit note to the order that paid. */
function findReturnNumber(database: Database, order: Order, creditNoteId: string): string | undefined {
  const orderReturn = [order, ...order.linkedOrders]
    .flatMap(({ id }) => listOrderReturns(database, id))
    .find(({ lines }) => lines.some((line) => line.creditNoteId === creditNoteId));
  return orderReturn && formatReturnNumber(orderReturn.id);
}

export function getCreditNotePdf(
  context: StorageContext,
  user: AuthenticatedUser,
  orderId: string,
  creditNoteId: string,
): Promise<FileResponse> {
  const order = getVisibleOrder(context.database, user, orderId);
  const creditNote = requireFound(
    order.creditNotes.find(({ id }) => id === creditNoteId),
    `credit note ${creditNoteId}`,
  );
  const returnNumber = findReturnNumber(context.database, order, creditNoteId);
  return renderPdf(context, buildCreditNoteData(order, creditNote, returnNumber));
}
