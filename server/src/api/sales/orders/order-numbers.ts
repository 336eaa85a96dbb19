import { convertToLatinDigits } from '#numbers.js';

const ORDER_NUMBER_OFFSET = 10_000;

export function formatOrderNumber(orderId: number): string {
  return `W-${ORDER_NUMBER_OFFSET + orderId}`;
}

/** Returns the order id that text names, with or without its `W-`. A phone number has more digits than a bare one. */
export function parseOrderNumber(text: string): number | undefined {
  const match = /^#?(?:w[-\s]?(\d{5,15})|(\d{5,6}))$/i.exec(
    convertToLatinDigits(text).replace(/\p{Cf}/gu, ''),
  );
  return match === null ? undefined : Number(match[1] ?? match[2]) - ORDER_NUMBER_OFFSET;
}
