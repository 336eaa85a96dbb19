import { formatDate, getBeirutTime } from 'wislet-client/time';
import type { Order } from 'wislet-client/types';

/** Returns the Beirut day that is dayCount days after timestamp, as YYYY-MM-DD. */
export function getDateAfter(dayCount: number, timestamp = new Date().toISOString()): string {
  const { year, monthIndex, day } = getBeirutTime(timestamp);
  return new Date(Date.UTC(year, monthIndex, day + dayCount)).toISOString().replace(/T.*/, '');
}

export function formatArrivalWindow({ earliestAt, latestAt }: NonNullable<Order['arrivalWindow']>): string {
  return [...new Set([earliestAt, latestAt].map(formatDate))].join(' to ');
}
