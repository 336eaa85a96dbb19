import type { Database } from '#database/database.js';
import type { FileResponse } from '#http/route.js';
import type { AuthenticatedUser } from '#roles.js';
import type { StorageContext } from '#storage.js';
import { defineWorkerTask, type WorkerModule } from '#workers/worker-task.js';
import type { Order } from '../orders/order.js';
import { getOrder, getUserOrder } from '../orders/orders.service.js';
import type { OrderTotals } from '../totals/order-totals.js';
import type { BusinessDetails, InvoiceLine } from './invoice.js';
import type * as invoiceExports from './invoice.worker.js';
import { insertInvoice } from './invoices.repository.js';

const invoiceWorker: WorkerModule<typeof invoiceExports> = {
  url: new URL('./invoice.worker.js', import.meta.url),
  threadLifetime: 'permanent',
};
const runRenderingTask = defineWorkerTask(invoiceWorker, 'renderInvoice');

interface InvoicedOrder extends OrderTotals, Pick<Order, 'id' | 'lbpPerUsd' | 'createdAt'> {
  lines: InvoiceLine[];
}

/** Commits with the order, so invoice numbers have no gaps. */
export function issueInvoice(
  database: Database,
  { id, createdAt, lines, ...amounts }: InvoicedOrder,
  business: BusinessDetails,
): void {
  database.assertInTransaction();
  insertInvoice(database, {
    ...business,
    ...amounts,
    orderId: id,
    issuedAt: createdAt,
    lines: lines.map(({ title, storeName, options, sku, quantity, unitPriceCents }) => ({
      title,
      storeName,
      options,
      sku,
      quantity,
      unitPriceCents,
    })),
  });
}

/** The PDF is never stored, so it always shows a void or anonymised order as such. */
export async function getInvoicePdf(
  { database, workerPools }: StorageContext,
  user: AuthenticatedUser,
  orderId: string,
): Promise<FileResponse> {
  const order =
    user.role === 'operator' ? getOrder(database, orderId) : getUserOrder(database, user.id, orderId);
  const pdf = await runRenderingTask(workerPools, order);
  return { fileName: `${order.invoice.number}.pdf`, content: Buffer.from(pdf) };
}
