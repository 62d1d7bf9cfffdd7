import { addDays } from "date-fns/addDays";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { isSameDay } from "date-fns/isSameDay";
import { max } from "date-fns/max";

import type { Slot } from "./types";

export interface SlotDay {
  /** Midnight in the device's time zone. */
  date: Date;
  slots: Slot[];
}

export const OFFERED_DAY_COUNT = 14;
const MAX_LEADING_EMPTY_DAYS = 2;

/** One entry for each local day from today. A cached slot that has started is dropped. */
export function groupSlotsByDay(
  slots: readonly Slot[],
  nowMs: number,
): SlotDay[] {
  const futureSlots = slots.filter(
    ({ startAt }) => Date.parse(startAt) > nowMs,
  );
  // The server offers 14 × 24 hours, which reach into a fifteenth local day.
  const end = max([
    addDays(nowMs, OFFERED_DAY_COUNT - 1),
    ...futureSlots.map(({ startAt }) => startAt),
  ]);
  return eachDayOfInterval({ start: nowMs, end }).map((date) => ({
    date,
    slots: futureSlots.filter(({ startAt }) => isSameDay(startAt, date)),
  }));
}

/** Keeps the first day with a slot, which is preselected, visible without scrolling. */
export function trimLeadingEmptyDays(days: SlotDay[]): SlotDay[] {
  const firstOpenIndex = days.findIndex(({ slots }) => slots.length > 0);
  return days.slice(Math.max(firstOpenIndex - MAX_LEADING_EMPTY_DAYS, 0));
}
