import { addDays } from "date-fns/addDays";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { endOfMonth } from "date-fns/endOfMonth";
import { formatISO } from "date-fns/formatISO";
import { parse } from "date-fns/parse";
import { startOfMonth } from "date-fns/startOfMonth";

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

export function toIsoDate(date: Date | number): string {
  return formatISO(date, { representation: "date" });
}

export function getLastExceptionDate(today: Date): Date {
  return addDays(today, MAX_EXCEPTION_NOTICE_DAYS);
}

/** The weeks of `month`, with null in the cells of other months. */
export function getMonthWeeks(
  month: Date,
  firstWeekday: number,
): (Date | null)[][] {
  const dates = eachDayOfInterval({
    start: startOfMonth(month),
    end: endOfMonth(month),
  });
  const offset = (dates[0].getDay() - firstWeekday + 7) % 7;
  return Array.from(
    { length: Math.ceil((offset + dates.length) / 7) },
    (_, weekIndex) =>
      Array.from(
        { length: 7 },
        (_, dayIndex) => dates[weekIndex * 7 + dayIndex - offset] ?? null,
      ),
  );
}

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter((other) => other !== item)
    : [...items, item];
}
