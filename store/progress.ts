import type { StoreApi } from "zustand/vanilla";

import type { KeyValueStorage } from "@/lib/device/key-value-storage";
import type { LectureProgress } from "@/lib/progress/lecture-progress";

import { createPersistedStore } from "./persisted-store";

export interface ProgressState {
  byLectureId: Record<string, LectureProgress>;
  /** Limits the next pull to the rows that have changed. */
  receivedSince?: string;
}

export type ProgressStore = StoreApi<ProgressState>;

export function createProgressStore(storage: KeyValueStorage): ProgressStore {
  return createPersistedStore<ProgressState>(storage, {
    name: "progress",
    version: 1,
    initialState: { byLectureId: {} },
    partitionedField: "byLectureId",
  });
}
