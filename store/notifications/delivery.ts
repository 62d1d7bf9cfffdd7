import type { StoreApi } from "zustand/vanilla";

import type { KeyValueStorage } from "@/lib/device/key-value-storage";
import { createPersistedStore } from "@/store/persisted-store";

export interface DeliveryState {
  /** The newest notifications that raised an alert on this device, oldest first. */
  alertedIds: string[];
  pushToken: string | null;
}

export function createDeliveryStore(
  storage: KeyValueStorage,
): StoreApi<DeliveryState> {
  return createPersistedStore<DeliveryState>(storage, {
    name: "notificationDelivery",
    version: 1,
    initialState: { alertedIds: [], pushToken: null },
  });
}
