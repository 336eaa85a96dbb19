import { addDays, getBeirutDayStart } from '#beirut-days.js';
import { type Clock, getBeirutDate, HOUR_MS } from '#clock.js';

/** A day relative to the last day, which is 0, and an hour of that day in Asia/Beirut. */
export type TimelineTime = [day: number, hour: number];

/** The shop's first day. It is over a month ago, so that parcels arrive on each of the last 30 days. */
export const FIRST_DAY = -42;
const OPENING_HOUR = 8;
/** The history ends at this hour of today, or of yesterday if that is still to come, so every load runs the same events. */
const LAST_HOUR = 13;

interface TimelineEvent {
  /** Hours from the start of the last day. */
  offsetHours: number;
  runAction: () => void;
}

/** Runs actions in order of time. It is their clock, so order and invoice numbers follow their dates. */
export class Timeline implements Clock {
  private readonly events: TimelineEvent[] = [];
  private readonly lastDayStartMs: number;
  private offsetHours = FIRST_DAY * 24 + OPENING_HOUR;

  constructor(realClock: Clock) {
    const today = getBeirutDate(realClock);
    const todayElapsedMs = realClock.getTimeMs() - Date.parse(getBeirutDayStart(today));
    const lastDate = todayElapsedMs > LAST_HOUR * HOUR_MS ? today : addDays(today, -1);
    this.lastDayStartMs = Date.parse(getBeirutDayStart(lastDate));
  }

  get currentTime(): TimelineTime {
    const day = Math.floor(this.offsetHours / 24);
    return [day, this.offsetHours - day * 24];
  }

  getTimeMs(): number {
    return this.lastDayStartMs + Math.floor(this.offsetHours * HOUR_MS);
  }

  /** An action can schedule others. One that is due after the last day's LAST_HOUR never runs. */
  scheduleAction([day, hour]: TimelineTime, runAction: () => void): void {
    const offsetHours = Math.max(day * 24 + hour, this.offsetHours);
    if (offsetHours <= LAST_HOUR) {
      this.events.push({ offsetHours, runAction });
      this.events.sort((first, second) => first.offsetHours - second.offsetHours);
    }
  }

  scheduleAfterDays(dayCount: number, hour: number, runAction: () => void): void {
    this.scheduleAction([this.currentTime[0] + dayCount, hour], runAction);
  }

  runActions(): void {
    for (let event = this.events.shift(); event !== undefined; event = this.events.shift()) {
      this.offsetHours = event.offsetHours;
      event.runAction();
    }
  }
}
