import type { StoreApi } from "zustand/vanilla";

import type { KeyValueStorage } from "@/lib/device/key-value-storage";
import { EMPTY_HISTORY, type FocusHistory } from "@/lib/focus/history";
import { INITIAL_TIMER, type Timer } from "@/lib/focus/timer";

import { createPersistedStore } from "./persisted-store";

export interface HistoryState extends FocusHistory {
  syncCursor?: string;
}

export function createTimerStore(storage: KeyValueStorage): StoreApi<Timer> {
  return createPersistedStore(storage, {
    name: "focusTimer",
    version: 1,
    initialState: INITIAL_TIMER,
  });
}

export function createHistoryStore(
  storage: KeyValueStorage,
): StoreApi<HistoryState> {
  return createPersistedStore<HistoryState>(storage, {
    name: "focusHistory",
    version: 1,
    initialState: EMPTY_HISTORY,
  });
}
