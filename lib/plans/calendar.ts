import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { endOfMonth } from "date-fns/endOfMonth";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { startOfMonth } from "date-fns/startOfMonth";

/** A local calendar day as yyyy-MM-dd, so that string order is date order. */
export type IsoDate = string;

const WEEK_LENGTH = 7;

export function formatIsoDate(date: Date | number): IsoDate {
  return formatISO(date, { representation: "date" });
}

export function countDaysBetween(start: IsoDate, end: IsoDate): number {
  return differenceInCalendarDays(parseISO(end), parseISO(start));
}

/** Converts from 0 for Sunday to the API's 1 for Monday to 7 for Sunday. */
export function convertToIsoWeekday(weekday: number): number {
  return weekday || WEEK_LENGTH;
}

/** Rows of seven cells that start on `firstWeekday` (0 for Sunday); null is outside the month. */
export function buildMonthGrid(
  month: Date,
  firstWeekday: number,
): (Date | null)[][] {
  const start = startOfMonth(month);
  const days = eachDayOfInterval({ start, end: endOfMonth(month) });
  const offset = (start.getDay() - firstWeekday + WEEK_LENGTH) % WEEK_LENGTH;
  const rowCount = Math.ceil((offset + days.length) / WEEK_LENGTH);
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    Array.from(
      { length: WEEK_LENGTH },
      (_, columnIndex) =>
        days[rowIndex * WEEK_LENGTH + columnIndex - offset] ?? null,
    ),
  );
}
