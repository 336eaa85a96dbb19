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

/** An operator's sale. It follows the regular price. */
export interface Discount extends SalePeriod {
  percentOff: number;
}

/** The regular price, and what lowers it for a period. */
export interface PriceSchedule extends Price {
  /** The supplier's. */
  sale: Sale | null;
  discount: Discount | null;
}

export function removeEndedSale<Period extends SalePeriod>(sale: Period | null, now: string): Period | null {
  return sale?.endsAt && sale.endsAt <= now ? null : sale;
}

export function convertDiscountToSale({ priceCents, discount }: PriceSchedule): Sale | null {
  return (
    discount && {
      priceCents: Math.max(1, Math.round(priceCents * (1 - discount.percentOff / 100))),
      startsAt: discount.startsAt,
      endsAt: discount.endsAt,
    }
  );
}

/** The lowest running price applies. changesAt is when a sale next starts or ends. */
export function calculateCurrentPrice(
  schedule: PriceSchedule,
  now: string,
): Price & { changesAt: string | null } {
  const sales = [schedule.sale, convertDiscountToSale(schedule)].flatMap(
    (sale) => removeEndedSale(sale, now) ?? [],
  );
  const runningSales = sales.filter(({ startsAt }) => startsAt === null || startsAt <= now);
  const priceCents = Math.min(schedule.priceCents, ...runningSales.map((sale) => sale.priceCents));
  const [changesAt = null] = sales
    .flatMap(({ startsAt, endsAt }) => [startsAt, endsAt])
    .filter((time) => time !== null && time > now)
    .sort();
  return {
    priceCents,
    compareAtPriceCents:
      schedule.compareAtPriceCents ?? (priceCents < schedule.priceCents ? schedule.priceCents : null),
    changesAt,
  };
}
