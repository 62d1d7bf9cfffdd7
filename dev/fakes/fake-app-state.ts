import { createStore } from "zustand/vanilla";

import type { AppState } from "@/lib/device/app-state";

export interface FakeAppState extends AppState {
  setActive(isActive: boolean): void;
}

export function createFakeAppState(): FakeAppState {
  const store = createStore<boolean>(() => true);
  return {
    isActive: store.getState,
    subscribe: (listener) => store.subscribe((isActive) => listener(isActive)),
    setActive: (isActive) => store.setState(isActive, true),
  };
}
