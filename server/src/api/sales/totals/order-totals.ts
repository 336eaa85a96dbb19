const GRAMS_PER_KG = 1000;

export interface PricedLine {
  quantity: number;
  unitPriceCents: number;
  /** The weight of one unit. */
  weightGrams: number;
}

export interface DeliveryPricing {
  baseCents: number;
  perKgCents: number;
}

export interface OrderTotals {
  subtotalCents: number;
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
export function calculateOrderTotals(lines: PricedLine[], pricing: DeliveryPricing): OrderTotals {
  const subtotalCents = calculateSubtotalCents(lines);
  const deliveryCents =
    pricing.baseCents + Math.round((pricing.perKgCents * calculateWeightGrams(lines)) / GRAMS_PER_KG);
  return { subtotalCents, deliveryCents, totalCents: subtotalCents + deliveryCents };
}
