import type { StoreApi } from "zustand/vanilla";

import type { LocalDate } from "@/lib/calendar/local-date";
import type { KeyValueStorage } from "@/lib/device/key-value-storage";
import type { BaselinesByLectureId } from "@/lib/plans/study-tasks";

import { createPersistedStore } from "./persisted-store";

/** For each lecture watched on `date`, its progress when that day began. */
export interface BaselineState {
  date: LocalDate | null;
  byLectureId: BaselinesByLectureId;
}

export type BaselineStore = StoreApi<BaselineState>;

export function createBaselineStore(storage: KeyValueStorage): BaselineStore {
  return createPersistedStore<BaselineState>(storage, {
    name: "progressBaselines",
    version: 1,
    initialState: { date: null, byLectureId: {} },
  });
}

export function selectBaselines(
  { date, byLectureId }: BaselineState,
  today: LocalDate,
): BaselinesByLectureId {
  return date === today ? byLectureId : {};
}
