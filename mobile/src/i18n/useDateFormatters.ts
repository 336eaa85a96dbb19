import { useTranslation } from 'react-i18next';
import { DAY_MS, getBeirutTime, HOUR_MS, MINUTE_MS } from 'wislet-client/time';
import type { Order } from 'wislet-client/types';

const MAX_RELATIVE_AGE_MS = 7 * DAY_MS;

interface DateFormatters {
  formatDate: (timestamp: string) => string;
  formatDayAndTime: (timestamp: string) => string;
  formatArrivalWindow: (window: NonNullable<Order['arrivalWindow']>) => string;
  formatAge: (timestamp: string) => string;
}

/** Month names come from the translations, because phones disagree on Levantine names and on digits. */
export function useDateFormatters(): DateFormatters {
  const { t } = useTranslation();

  function formatDay(timestamp: string): string {
    const { day, monthIndex } = getBeirutTime(timestamp);
    return `${day} ${t('time.months', { returnObjects: true })[monthIndex] ?? ''}`;
  }

  function formatDate(timestamp: string): string {
    return `${formatDay(timestamp)} ${getBeirutTime(timestamp).year}`;
  }

  function formatArrivalWindow({ earliestAt, latestAt }: NonNullable<Order['arrivalWindow']>): string {
    const [earliest, latest] = [getBeirutTime(earliestAt), getBeirutTime(latestAt)];
    const isSameMonth = earliest.monthIndex === latest.monthIndex;
    if (isSameMonth && earliest.day === latest.day) {
      return t('time.arrivesOn', { date: formatDay(latestAt) });
    }
    return t('time.arrivesBetween', {
      from: isSameMonth ? String(earliest.day) : formatDay(earliestAt),
      to: formatDay(latestAt),
    });
  }

  function formatAge(timestamp: string): string {
    const ageMs = Date.now() - Date.parse(timestamp);
    if (ageMs < MINUTE_MS) {
      return t('time.justNow');
    }
    if (ageMs < HOUR_MS) {
      return t('time.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
    }
    if (ageMs < DAY_MS) {
      return t('time.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
    }
    return ageMs < MAX_RELATIVE_AGE_MS
      ? t('time.daysAgo', { count: Math.floor(ageMs / DAY_MS) })
      : formatDate(timestamp);
  }

  return {
    formatDate,
    formatDayAndTime: (timestamp) =>
      t('time.dayAndTime', { day: formatDay(timestamp), time: getBeirutTime(timestamp).time }),
    formatArrivalWindow,
    formatAge,
  };
}
