import { useState } from "react";

import {
  groupSlotsByDay,
  type SlotDay,
  trimLeadingEmptyDays,
} from "@/lib/therapy/slot-days";
import type { Slot } from "@/lib/therapy/types";

import { useServerTimeMs } from "./use-server-time";

export interface SlotSelection {
  days: SlotDay[];
  /** Undefined when no day has a slot. */
  day: SlotDay | undefined;
  slot: Slot | undefined;
  selectDay(day: SlotDay): void;
  selectSlot(slot: Slot): void;
}

/** A selection lapses when a refresh removes its slot or its day's last slot. */
export function useSlotSelection(slots: readonly Slot[]): SlotSelection {
  const [selection, setSelection] = useState<{
    dayMs?: number;
    slotId?: string;
  }>({});
  const days = trimLeadingEmptyDays(groupSlotsByDay(slots, useServerTimeMs()));
  const openDays = days.filter((day) => day.slots.length > 0);
  const day =
    openDays.find(({ date }) => date.getTime() === selection.dayMs) ??
    openDays.at(0);

  return {
    days,
    day,
    slot: day?.slots.find(({ id }) => id === selection.slotId),
    selectDay: ({ date }) => setSelection({ dayMs: date.getTime() }),
    selectSlot: ({ id }) =>
      setSelection({ dayMs: day?.date.getTime(), slotId: id }),
  };
}
