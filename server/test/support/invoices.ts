import { extractText } from 'unpdf';
import type { TestUser } from './users.js';

export async function readInvoiceText(user: TestUser, orderId: string) {
  const { body } = await user.get(`/orders/${orderId}/invoice`).expect(200);
  return (await extractText(new Uint8Array(body), { mergePages: true })).text;
}
