import { DAY_MS } from '#clock.js';
import { isReturnInEffect, type ReturnLine } from '../returns/return.js';
import type { Order, OrderLine } from './order.js';

/** Returns null unless the order is delivered. */
export function findReturnDeadline({ deliveredAt, returnWindowDays }: Order): string | null {
  return deliveredAt && new Date(Date.parse(deliveredAt) + returnWindowDays * DAY_MS).toISOString();
}

/** Lists the units of one line that are in a return, unless it was rejected or cancelled. */
export function listReturnedUnits(order: Order, lineId: string): ReturnLine[] {
  return order.returns
    .filter(isReturnInEffect)
    .flatMap(({ lines }) => lines)
    .filter((line) => line.lineId === lineId);
}

export function countReturnableUnits(order: Order, line: OrderLine): number {
  return listReturnedUnits(order, line.id).reduce((count, { quantity }) => count - quantity, line.quantity);
}

/** Returns each of returnLines as its order line, with the quantity and discount of the returned units. */
export function joinReturnLines(order: Order, returnLines: ReturnLine[]): (OrderLine & ReturnLine)[] {
  return returnLines.flatMap((returnLine) =>
    order.lines.filter(({ id }) => id === returnLine.lineId).map((line) => ({ ...line, ...returnLine })),
  );
}
