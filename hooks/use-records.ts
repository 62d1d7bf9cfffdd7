import { useStore } from "zustand";

import {
  selectRecords,
  type SyncedCollection,
  type SyncedRecord,
} from "@/services/sync/synced-collection";

/** The records of a synced collection that are not deleted, in no particular order. */
export function useRecords<Item extends SyncedRecord>(
  collection: SyncedCollection<Item>,
): Item[] {
  return selectRecords(
    useStore(collection.store, (state) => state.recordsById),
  );
}
