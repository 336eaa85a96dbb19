import type { FileResponse } from '#http/route.js';
import type { AuthenticatedUser } from '#roles.js';
import type { StorageContext } from '#storage.js';
import { getOrder, getUserOrder } from '../orders/orders.service.js';
import type { renderInvoice } from './invoice.worker.js';

const WORKER_URL = new URL('./invoice.worker.js', import.meta.url);

/** The PDF is never stored, so it always shows a void or anonymised order as such. */
export async function getInvoicePdf(
  { database, workerPools }: StorageContext,
  user: AuthenticatedUser,
  orderId: string,
): Promise<FileResponse> {
  const order =
    user.role === 'operator' ? getOrder(database, orderId) : getUserOrder(database, user.id, orderId);
  const pdf = await workerPools.runTask<typeof renderInvoice>(WORKER_URL, 'renderInvoice', order);
  return { fileName: `${order.invoice.number}.pdf`, content: Buffer.from(pdf) };
}
