import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { KeyValueStorage } from "@/lib/device/key-value-storage";

import { createPartitionedStorage } from "./partitioned-storage";

interface PersistedStoreOptions<State> {
  /** The storage key: unique within `storage`. */
  name: string;
  /** Raise it, and supply `migrate`, when the shape of `State` changes. */
  version: number;
  initialState: State;
  /** A field of records by id that can grow to thousands, and whose order does not matter. */
  partitionedField?: keyof State;
  migrate?(storedState: unknown, storedVersion: number): State;
}

/** A store of plain data that is read at creation and written on every change. */
export function createPersistedStore<State extends object>(
  storage: KeyValueStorage,
  { initialState, partitionedField, ...options }: PersistedStoreOptions<State>,
): StoreApi<State> {
  return createStore<State>()(
    persist(() => initialState, {
      ...options,
      storage: partitionedField
        ? createPartitionedStorage<State>(storage, partitionedField)
        : createJSONStorage<State>(() => storage),
    }),
  );
}
