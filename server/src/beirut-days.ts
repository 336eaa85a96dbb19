import { DAY_MS, formatBeirutDate } from './clock.js';

/** date is YYYY-MM-DD. */
export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().replace(/T.*/, '');
}

/** Returns the timestamp at which date begins in Asia/Beirut, which is UTC+3 in summer and UTC+2 in winter. */
export function getBeirutDayStart(date: string): string {
  const summerStart = new Date(`${date}T00:00:00+03:00`).toISOString();
  return formatBeirutDate(summerStart) === date
    ? summerStart
    : new Date(`${date}T00:00:00+02:00`).toISOString();
}
