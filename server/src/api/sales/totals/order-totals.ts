import { prorateCents } from './prorate.js';

const GRAMS_PER_KG = 1000;

export interface PricedLine {
  quantity: number;
  unitPriceCents: number;
  /** For all of the line's units together. */
  discountCents: number;
  /** The weight of one unit. */
  weightGrams: number;
}

export interface DeliveryPricing {
  baseCents: number;
  perKgCents: number;
}

export interface OrderTotals {
  subtotalCents: number;
  discountCents: number;
  deliveryCents: number;
  totalCents: number;
}

export function calculateLineCents(line: Pick<PricedLine, 'quantity' | 'unitPriceCents'>): number {
  return line.quantity * line.unitPriceCents;
}

export function calculateSubtotalCents(lines: PricedLine[]): number {
  return lines.reduce((sum, line) => sum + calculateLineCents(line), 0);
}

export function calculateWeightGrams(lines: PricedLine[]): number {
  return lines.reduce((sum, line) => sum + line.quantity * line.weightGrams, 0);
}

/** The weight charge is the only rounded amount: half up, once for the whole order. */
export function calculateDeliveryCents(lines: PricedLine[], pricing: DeliveryPricing): number {
  return pricing.baseCents + Math.round((pricing.perKgCents * calculateWeightGrams(lines)) / GRAMS_PER_KG);
}

export function calculateOrderTotals(lines: PricedLine[], deliveryCents: number): OrderTotals {
  const subtotalCents = calculateSubtotalCents(lines);
  const discountCents = lines.reduce((sum, line) => sum + line.discountCents, 0);
  const totalCents = subtotalCents - discountCents + deliveryCents;
  return { subtotalCents, discountCents, deliveryCents, totalCents };
}

export function subtractTotals(minuend: OrderTotals, subtrahend: OrderTotals): OrderTotals {
  return {
    subtotalCents: minuend.subtotalCents - subtrahend.subtotalCents,
    discountCents: minuend.discountCents - subtrahend.discountCents,
    deliveryCents: minuend.deliveryCents - subtrahend.deliveryCents,
    totalCents: minuend.totalCents - subtrahend.totalCents,
  };
}

/** Takes quantity units from line, with their share of its discount. */
export function divideLine<Line extends PricedLine>(
  line: Line,
  quantity: number,
): { kept: Line; taken: Line } {
  const keptQuantity = line.quantity - quantity;
  const [keptDiscountCents = 0] = prorateCents(line.discountCents, [keptQuantity, quantity]);
  return {
    kept: { ...line, quantity: keptQuantity, discountCents: keptDiscountCents },
    taken: { ...line, quantity, discountCents: line.discountCents - keptDiscountCents },
  };
}
