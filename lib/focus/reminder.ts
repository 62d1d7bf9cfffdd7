import { minutesInDay } from "date-fns/constants";

import type { Schemas } from "@/lib/api/types";
import { joinTimeOfDay, splitTimeOfDay } from "@/lib/calendar/time-of-day";
import { normalizeDigits } from "@/lib/format/digits";

import { stepValue } from "./settings";

export type Reminder = Schemas["ReminderItem"];

/** Eight daily reminders and the timer fit in the 64 notifications that iOS schedules. */
export const MAX_REMINDER_COUNT = 8;
export const DEFAULT_TIME_OF_DAY = "18:00";
const TIME_STEP_MIN = 15;

/**
 * Converts a 24-hour time in any digits to `HH:mm`, or returns null. The colon
 * is optional, because a number pad has none.
 */
export function parseTimeOfDay(text: string): string | null {
  const match = /^([01]?\d|2[0-3]):?([0-5]\d)?$/.exec(
    normalizeDigits(text).trim(),
  );
  return match && joinTimeOfDay(Number(match[1]), Number(match[2] ?? 0));
}

/** Moves to the next or previous quarter hour, across midnight too. */
export function stepTimeOfDay(text: string, direction: 1 | -1): string {
  const { hour, minute } = splitTimeOfDay(
    parseTimeOfDay(text) ?? DEFAULT_TIME_OF_DAY,
  );
  const stepped = stepValue(hour * 60 + minute, TIME_STEP_MIN, direction);
  const minuteOfDay = (stepped + minutesInDay) % minutesInDay;
  return joinTimeOfDay(Math.floor(minuteOfDay / 60), minuteOfDay % 60);
}

export function sortReminders(reminders: Reminder[]): Reminder[] {
  return [...reminders].sort(
    (first, second) =>
      first.timeOfDay.localeCompare(second.timeOfDay) ||
      first.id.localeCompare(second.id),
  );
}
