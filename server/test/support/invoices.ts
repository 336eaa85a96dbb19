import { extractText } from 'unpdf';
import type { TestUser } from './users.js';

export async function readPdfText(user: TestUser, pdfUrl: string) {
  const { body } = await user.get(pdfUrl).expect(200);
  return (await extractText(new Uint8Array(body), { mergePages: true })).text;
}

export function readInvoiceText(user: TestUser, orderId: string) {
  return readPdfText(user, `/orders/${orderId}/invoice`);
}
