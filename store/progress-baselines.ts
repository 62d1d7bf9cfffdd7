import type { StoreApi } from "zustand/vanilla";

import type { KeyValueStorage } from "@/lib/device/key-value-storage";
import type { IsoDate } from "@/lib/plans/calendar";
import type { BaselinesByLectureId } from "@/lib/plans/study-tasks";

import { createPersistedStore } from "./persisted-store";

/** For each lecture watched on `date`, its progress when that day began. */
export interface BaselineState {
  date: IsoDate | null;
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
  today: IsoDate,
): BaselinesByLectureId {
  return date === today ? byLectureId : {};
}
