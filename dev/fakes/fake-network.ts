import type { KeyValueStorage } from "@/lib/device/key-value-storage";
import type { Network, NetworkStatus } from "@/lib/device/network";
import { createPersistedStore } from "@/store/persisted-store";

export interface FakeNetwork extends Network {
  /** Changes what the app is told; it does not block requests. */
  setStatus(status: Partial<NetworkStatus>): void;
}

export function createFakeNetwork(
  backingStorage: KeyValueStorage,
): FakeNetwork {
  const store = createPersistedStore<NetworkStatus>(backingStorage, {
    name: "fake.network",
    version: 1,
    initialState: { isOnline: true, isWifi: true },
  });
  return {
    getStatus: store.getState,
    subscribe: store.subscribe,
    setStatus: (status) => store.setState(status),
  };
}
