import { millisecondsInDay } from "date-fns/constants";
import { lightFormat } from "date-fns/lightFormat";

/** A calendar day as `yyyy-MM-dd`, which sorts and compares as text. */
export type LocalDate = string;

export function getLocalDate(timeMs: number): LocalDate {
  return lightFormat(timeMs, "yyyy-MM-dd");
}

/** Days since 1970-01-01, counted in UTC, where no clock change alters a day's length. */
export function getEpochDay(date: LocalDate): number {
  return Date.parse(date) / millisecondsInDay;
}

export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return getEpochDay(end) - getEpochDay(start);
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  const shiftedMs = (getEpochDay(date) + dayCount) * millisecondsInDay;
  return new Date(shiftedMs).toISOString().slice(0, 10);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}
