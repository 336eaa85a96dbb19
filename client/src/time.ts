export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

interface BeirutTime {
  year: number;
  monthIndex: number;
  day: number;
  /** HH:mm */
  time: string;
}

const beirutFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Asia/Beirut',
  day: '2-digit',
  month: '2-digit',
  year: 'numeric',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

export function getBeirutTime(timestamp: string): BeirutTime {
  const [day, month, year, hour = '', minute = ''] = beirutFormat.format(new Date(timestamp)).split(/\D+/);
  return { year: Number(year), monthIndex: Number(month) - 1, day: Number(day), time: `${hour}:${minute}` };
}

const dateFormat = new Intl.DateTimeFormat('en-GB', { timeZone: 'Asia/Beirut', dateStyle: 'medium' });
const timeFormat = new Intl.DateTimeFormat('en-GB', { timeZone: 'Asia/Beirut', timeStyle: 'short' });

/** In English. The app builds its dates from getBeirutTime and its own month names. */
export function formatDate(timestamp: string): string {
  return dateFormat.format(new Date(timestamp));
}

export function formatDateTime(timestamp: string): string {
  return `${formatDate(timestamp)}, ${timeFormat.format(new Date(timestamp))}`;
}
