import type { Formatter } from "@/lib/format/formatter";

/** ISO 8601, as the API stores it: 1 for Monday to 7 for Sunday. */
export type IsoWeekday = number;

export const ISO_WEEKDAYS: IsoWeekday[] = [1, 2, 3, 4, 5, 6, 7];

/** `dateWeekday` is 0 for Sunday to 6 for Saturday, as in `Date` and the formatter. */
export function toIsoWeekday(dateWeekday: number): IsoWeekday {
  return dateWeekday === 0 ? 7 : dateWeekday;
}

export function toDateWeekday(isoWeekday: IsoWeekday): number {
  return isoWeekday % 7;
}

export function isEveryDay(weekdays: IsoWeekday[]): boolean {
  return ISO_WEEKDAYS.every((weekday) => weekdays.includes(weekday));
}

/** Lists the short names of `weekdays` in the order of the device's week. */
export function formatWeekdays(
  weekdays: IsoWeekday[],
  format: Formatter,
): string {
  return format.list(
    format.weekdays
      .filter((weekday) => weekdays.includes(toIsoWeekday(weekday)))
      .map((weekday) => format.weekday(weekday, "short")),
  );
}
