const ORDER_NUMBER_OFFSET = 10_000;

export function formatOrderNumber(orderId: number): string {
  return `W-${ORDER_NUMBER_OFFSET + orderId}`;
}

export function formatInvoiceNumber(sequence: number): string {
  return `INV-${String(sequence).padStart(6, '0')}`;
}
