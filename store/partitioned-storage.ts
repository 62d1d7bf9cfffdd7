import type { PersistStorage, StorageValue } from "zustand/middleware";

import type { KeyValueStorage } from "@/lib/device/key-value-storage";

// The stored keys depend on this and on the hash, so neither can change after a release.
const PARTITION_COUNT = 64;

type Records = Record<string, unknown>;

function getPartitionIndex(id: string): number {
  let hash = 0;
  for (const character of id) hash = (hash * 31 + character.charCodeAt(0)) | 0;
  return Math.abs(hash) % PARTITION_COUNT;
}

function findChangedIds(records: Records, previous: Records): string[] {
  if (records === previous) return [];
  return [
    ...Object.keys(records).filter((id) => records[id] !== previous[id]),
    ...Object.keys(previous).filter((id) => !(id in records)),
  ];
}

/**
 * Spreads the records in `state[field]` over several keys, so that a change
 * rewrites only its own partition. Their order is not preserved.
 */
export function createPartitionedStorage<State>(
  storage: KeyValueStorage,
  field: keyof State,
): PersistStorage<State> {
  let partitions = Array.from({ length: PARTITION_COUNT }, (): Records => ({}));
  let storedRecords: Records = {};

  return {
    getItem(name) {
      const json = storage.getItem(name);
      if (json === null) return null;
      const { state, version }: StorageValue<State> = JSON.parse(json);
      partitions = partitions.map((_, index) =>
        JSON.parse(storage.getItem(`${name}.${index}`) ?? "{}"),
      );
      storedRecords = Object.assign({}, ...partitions);
      return { state: { ...state, [field]: storedRecords }, version };
    },
    setItem(name, { state, version }) {
      const { [field]: value, ...otherFields } = state;
      const records = value as Records;
      const changedIndexes = new Set<number>();
      for (const id of findChangedIds(records, storedRecords)) {
        const index = getPartitionIndex(id);
        // JSON omits the undefined value of a removed record.
        partitions[index][id] = records[id];
        changedIndexes.add(index);
      }
      for (const index of changedIndexes)
        storage.setItem(`${name}.${index}`, JSON.stringify(partitions[index]));
      storedRecords = records;
      // Written last, so that a sync cursor is never ahead of its records.
      storage.setItem(name, JSON.stringify({ state: otherFields, version }));
    },
    removeItem(name) {
      storage.removeItem(name);
      partitions.forEach((_, index) => storage.removeItem(`${name}.${index}`));
    },
  };
}
