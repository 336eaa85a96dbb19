import { addUsd } from 'wislet-client/money';
import type { Cart, CartLine } from 'wislet-client/types';

/** A line that is not for sale shows no price, and counts in no total. */
export function isLineForSale(line: CartLine): boolean {
  return line.issue !== 'unavailable' && line.stock > 0;
}

/** Lines that must be removed come first, so that the shopper sees them without scrolling. */
export function sortCartLines(lines: CartLine[]): CartLine[] {
  return [...lines].sort((first, second) => Number(isLineForSale(first)) - Number(isLineForSale(second)));
}

export function listFlaggedLines(cart: Cart): CartLine[] {
  return cart.lines.filter((line) => line.issue !== null);
}

export function calculateCartTotals(lines: CartLine[]): Pick<Cart, 'subtotalUsd' | 'totalWeightGrams'> {
  const linesForSale = lines.filter(isLineForSale);
  return {
    subtotalUsd: linesForSale.reduce((sum, line) => addUsd(sum, line.unitPriceUsd * line.quantity), 0),
    totalWeightGrams: linesForSale.reduce((sum, line) => sum + line.weightGrams * line.quantity, 0),
  };
}

/** Quantity 0 removes the line. */
export function setLineQuantity(cart: Cart, lineId: string, quantity: number): Cart {
  const lines = cart.lines
    .map((line) => (line.id === lineId ? { ...line, quantity } : line))
    .filter((line) => line.quantity > 0);
  return { ...cart, lines, ...calculateCartTotals(lines) };
}
