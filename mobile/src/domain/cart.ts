import { addUsd } from 'wislet-client/money';
import type { Cart } from 'wislet-client/types';

/** Returns the cart as the server will, so that its totals follow a stepper at once. Quantity 0 removes the line. */
export function setLineQuantity(cart: Cart, lineId: string, quantity: number): Cart {
  const lines = cart.lines
    .map((line) => (line.id === lineId ? { ...line, quantity } : line))
    .filter((line) => line.quantity > 0);
  const linesForSale = lines.filter((line) => line.issue !== 'unavailable');

  return {
    ...cart,
    lines,
    subtotalUsd: linesForSale.reduce((sum, line) => addUsd(sum, line.unitPriceUsd * line.quantity), 0),
    totalWeightGrams: linesForSale.reduce((sum, line) => sum + line.weightGrams * line.quantity, 0),
  };
}
