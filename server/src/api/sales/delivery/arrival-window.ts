import type { Store } from '#api/catalog/stores/stores.schema.js';
import { getBeirutDayStart } from '#beirut-days.js';
import { type Clock, DAY_MS, getTimestamp, HOUR_MS } from '#clock.js';
import type { ArrivalWindow } from './delivery.schema.js';

export type LeadTime = Pick<Store, 'minLeadTimeDays' | 'maxLeadTimeDays'>;

/** Returns the slowest store's window, or null if any store's lead time is unknown. */
export function calculateArrivalWindow(clock: Clock, leadTimes: LeadTime[]): ArrivalWindow | null {
  let slowest: { minDays: number; maxDays: number } | null = null;
  for (const { minLeadTimeDays: minDays, maxLeadTimeDays: maxDays } of leadTimes) {
    if (minDays === null || maxDays === null) {
      return null;
    }
    if (
      slowest === null ||
      maxDays > slowest.maxDays ||
      (maxDays === slowest.maxDays && minDays > slowest.minDays)
    ) {
      slowest = { minDays, maxDays };
    }
  }
  return (
    slowest && {
      earliestAt: getTimestamp(clock, slowest.minDays * DAY_MS),
      latestAt: getTimestamp(clock, slowest.maxDays * DAY_MS),
    }
  );
}

/** Noon is the same calendar day on a phone in nearly any time zone. */
function getBeirutNoon(date: string): string {
  return new Date(Date.parse(getBeirutDayStart(date)) + 12 * HOUR_MS).toISOString();
}

/** The dates are YYYY-MM-DD, in Asia/Beirut. */
export function createArrivalWindow(earliestDate: string, latestDate: string): ArrivalWindow {
  return { earliestAt: getBeirutNoon(earliestDate), latestAt: getBeirutNoon(latestDate) };
}
