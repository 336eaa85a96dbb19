export interface Price {
  priceCents: number;
  compareAtPriceCents: number | null;
}

/** It runs from startsAt until just before endsAt. A null bound is open. */
export interface SalePeriod {
  startsAt: string | null;
  endsAt: string | null;
}

export interface Sale extends SalePeriod {
  priceCents: number;
}

/** The regular price, and the sale that replaces it for a period. */
export interface PriceSchedule extends Price {
  sale: Sale | null;
}

export function removeEndedSale<Period extends SalePeriod>(sale: Period | null, now: string): Period | null {
  return sale?.endsAt && sale.endsAt <= now ? null : sale;
}

/** changesAt is when the result next changes. */
export function calculateCurrentPrice(schedule: PriceSchedule, now: string): Price & { changesAt: string | null } {
  const { priceCents, compareAtPriceCents } = schedule;
  const sale = removeEndedSale(schedule.sale, now);
  if (sale?.startsAt && sale.startsAt > now) {
    return { priceCents, compareAtPriceCents, changesAt: sale.startsAt };
  }
  if (sale === null || sale.priceCents >= priceCents) {
    return { priceCents, compareAtPriceCents, changesAt: sale?.endsAt ?? null };
  }
  return { priceCents: sale.priceCents, compareAtPriceCents: compareAtPriceCents ?? priceCents, changesAt: sale.endsAt };
}
