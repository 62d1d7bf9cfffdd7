import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { endOfMonth } from "date-fns/endOfMonth";
import { startOfMonth } from "date-fns/startOfMonth";

const WEEK_LENGTH = 7;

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
