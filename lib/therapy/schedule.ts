import { addDays } from "date-fns/addDays";
import { parse } from "date-fns/parse";

const MAX_EXCEPTION_NOTICE_DAYS = 365;
// No time zone changes its clocks on this date, so every local time exists.
const REFERENCE_DATE = new Date(2023, 0, 15);

/** Converts 0 for Sunday to the API's ISO 8601 number, 7. */
export function toIsoWeekday(weekday: number): number {
  return weekday === 0 ? 7 : weekday;
}

export function toLocalTime(hour: number, minute: number): string {
  return [hour, minute].map((part) => String(part).padStart(2, "0")).join(":");
}

/** A date that has `localTime` (HH:mm) on the device's clock, for formatting. */
export function parseLocalTime(localTime: string): Date {
  return parse(localTime, "HH:mm", REFERENCE_DATE);
}

export function getLastExceptionDate(today: Date): Date {
  return addDays(today, MAX_EXCEPTION_NOTICE_DAYS);
}

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter((other) => other !== item)
    : [...items, item];
}
