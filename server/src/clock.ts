export interface Clock {
  getTimeMs(): number;
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const systemClock: Clock = { getTimeMs: () => Date.now() };

/** Returns the clock's time plus offsetMs in ISO 8601, the form that SQL and the API use. */
export function getTimestamp(clock: Clock, offsetMs = 0): string {
  return new Date(clock.getTimeMs() + offsetMs).toISOString();
}

// The en-CA locale formats a date as YYYY-MM-DD.
const beirutDateFormat = new Intl.DateTimeFormat('en-CA', { timeZone: 'Asia/Beirut' });

/** Returns the calendar day in Asia/Beirut of an ISO 8601 timestamp, as YYYY-MM-DD. */
export function formatBeirutDate(timestamp: string): string {
  return beirutDateFormat.format(new Date(timestamp));
}

export function getBeirutDate(clock: Clock): string {
  return formatBeirutDate(getTimestamp(clock));
}

export interface TimeWindow {
  since: string;
  until: string;
}

/** The last durationMs. It tolerates a small clock correction, and excludes what a clock far ahead has dated. */
export function getRecentWindow(clock: Clock, durationMs: number): TimeWindow {
  return { since: getTimestamp(clock, -durationMs), until: getTimestamp(clock, MINUTE_MS) };
}
