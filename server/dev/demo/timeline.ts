import { getBeirutDayStart } from '#beirut-days.js';
import { type Clock, getBeirutDate, HOUR_MS } from '#clock.js';

/** A day relative to today, which is 0, and an hour of that day in Asia/Beirut. */
export type TimelineTime = [day: number, hour: number];

/** The shop's first day. It is over a month ago, so that parcels arrive on each of the last 30 days. */
export const FIRST_DAY = -42;
const OPENING_HOUR = 8;
/** Today's events up to this hour are scaled into the part of the day that has passed, so every load runs the same events. */
const LAST_HOUR = 13;

interface TimelineEvent {
  /** Hours from the start of today. */
  offsetHours: number;
  runAction: () => void;
}

/** Runs actions in order of time. It is their clock, so order and invoice numbers follow their dates. */
export class Timeline implements Clock {
  private readonly events: TimelineEvent[] = [];
  private readonly todayStartMs: number;
  private readonly todayElapsedMs: number;
  private offsetHours = FIRST_DAY * 24 + OPENING_HOUR;

  constructor(realClock: Clock) {
    this.todayStartMs = Date.parse(getBeirutDayStart(getBeirutDate(realClock)));
    this.todayElapsedMs = realClock.getTimeMs() - this.todayStartMs;
  }

  get currentTime(): TimelineTime {
    const day = Math.floor(this.offsetHours / 24);
    return [day, this.offsetHours - day * 24];
  }

  getTimeMs(): number {
    const hourMs = this.offsetHours < 0 ? HOUR_MS : this.todayElapsedMs / LAST_HOUR;
    return this.todayStartMs + Math.floor(this.offsetHours * hourMs);
  }

  /** An action can schedule others. One that is due after today's LAST_HOUR never runs. */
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
