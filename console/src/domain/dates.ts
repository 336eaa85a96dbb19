import { DAY_MS, formatDate, getBeirutTime, HOUR_MS, MINUTE_MS } from 'wislet-client/time';
import type { Order } from 'wislet-client/types';
import { formatCount } from './formats';

/** A day or month beyond its range carries over, so day 0 is the last of the month before. */
function formatIsoDate(year: number, monthIndex: number, day: number): string {
  return new Date(Date.UTC(year, monthIndex, day)).toISOString().replace(/T.*/, '');
}

/** Returns the Beirut day that is dayCount days after timestamp, as YYYY-MM-DD. */
export function getDateAfter(dayCount: number, timestamp = new Date().toISOString()): string {
  const { year, monthIndex, day } = getBeirutTime(timestamp);
  return formatIsoDate(year, monthIndex, day + dayCount);
}

/** Returns the first and last day of the month that is monthCount months after this one in Beirut. */
export function getMonthDates(monthCount: number): { from: string; to: string } {
  const { year, monthIndex } = getBeirutTime(new Date().toISOString());
  return {
    from: formatIsoDate(year, monthIndex + monthCount, 1),
    to: formatIsoDate(year, monthIndex + monthCount + 1, 0),
  };
}

export function formatArrivalWindow({ earliestAt, latestAt }: NonNullable<Order['arrivalWindow']>): string {
  return [...new Set([earliestAt, latestAt].map(formatDate))].join(' to ');
}

/** Returns the time since timestamp, such as `3 hours`. */
export function formatAge(timestamp: string): string {
  const ageMs = Math.max(MINUTE_MS, Date.now() - Date.parse(timestamp));
  if (ageMs < HOUR_MS) {
    return formatCount(Math.floor(ageMs / MINUTE_MS), 'minute');
  }
  return ageMs < DAY_MS
    ? formatCount(Math.floor(ageMs / HOUR_MS), 'hour')
    : formatCount(Math.floor(ageMs / DAY_MS), 'day');
}
