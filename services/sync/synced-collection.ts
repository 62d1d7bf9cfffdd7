import type { StoreApi } from "zustand/vanilla";

import type { Page } from "@/lib/api/pagination";
import type { AccountContext } from "@/services/account/context";
import { createPersistedStore } from "@/store/persisted-store";

import { type Change, createChangeQueue } from "./change-queue";
import { coalesceCalls } from "./coalesce-calls";
import { createMutex } from "./mutex";

export interface SyncedRecord {
  id: string;
  updatedAt: string;
  deleted: boolean;
}

/** A record as the caller writes it. Without an `id` it is a new record. */
export type RecordDraft<Item> = Omit<Item, keyof SyncedRecord> & {
  id?: string;
};

export interface CollectionState<Item> {
  /** Includes tombstones, which are the base of an edit that restores a record. */
  recordsById: Record<string, Item>;
  syncCursor?: string;
}

export interface ChangePage<Item> extends Page<Item> {
  syncCursor: string;
}

interface SyncedCollectionOptions<Item> {
  /** The storage key and the outbox type. */
  name: string;
  version: number;
  migrate?(storedState: unknown, storedVersion: number): CollectionState<Item>;
  /** Resolves with the merged records, and the copies that conflicts produced. */
  push(changes: Change<Item>[]): Promise<Page<Item>>;
  pull(cursor: string | undefined): Promise<ChangePage<Item>>;
}

export interface SyncedCollection<Item> {
  store: StoreApi<CollectionState<Item>>;
  get(id: string): Item | undefined;
  /** In no particular order. */
  list(): Item[];
  /** An editor that stayed open during a pull passes the version that it showed as `base`. */
  save(draft: RecordDraft<Item>, base?: Item): Item;
  remove(id: string): void;
  /** Pulls the changes since the previous pull. */
  sync(): Promise<void>;
}

export function selectRecords<Item extends SyncedRecord>(
  recordsById: Record<string, Item>,
): Item[] {
  return Object.values(recordsById).filter((record) => !record.deleted);
}

/** Records that are edited offline and shared between devices. The server merges their edits. */
export function createSyncedCollection<Item extends SyncedRecord>(
  {
    adapters,
    clock,
    outbox,
    storage,
  }: Pick<AccountContext, "adapters" | "clock" | "outbox" | "storage">,
  { push, pull, ...storeOptions }: SyncedCollectionOptions<Item>,
): SyncedCollection<Item> {
  const store = createPersistedStore<CollectionState<Item>>(storage, {
    ...storeOptions,
    initialState: { recordsById: {} },
    partitionedField: "recordsById",
  });
  // Responses are then applied in the order in which the server made them.
  const runExclusive = createMutex();
  const queue = createChangeQueue<Item>(
    { adapters, outbox },
    storeOptions.name,
    (changes) => runExclusive(() => pushChanges(changes)),
  );

  function getRecord(id: string): Item | undefined {
    const record: Item | undefined = store.getState().recordsById[id];
    return record?.deleted ? undefined : record;
  }

  function writeRecord(
    fields: RecordDraft<Item> & Omit<SyncedRecord, "updatedAt">,
    base?: Item,
  ): Item {
    const { recordsById } = store.getState();
    const previous: Item | undefined = recordsById[fields.id];
    const updatedAt = clock.createTimestamp(previous?.updatedAt);
    // The compiler cannot see that this restores the fields that the draft omits.
    const record = { ...fields, updatedAt } as Item;
    queue.enqueue(record, base ?? previous);
    store.setState({ recordsById: { ...recordsById, [record.id]: record } });
    return record;
  }

  /** A record with a pending change arrives again in the response to that change. */
  function applyServerRecords(
    records: Item[],
    pendingChanges: Change<Item>[],
  ): Record<string, Item> {
    const pendingIds = new Set(pendingChanges.map(({ id }) => id));
    const recordsById = { ...store.getState().recordsById };
    for (const record of records)
      if (!pendingIds.has(record.id)) recordsById[record.id] = record;
    return recordsById;
  }

  async function pushChanges(changes: Change<Item>[]): Promise<void> {
    const { items } = await push(changes);
    const sentIds = new Set(changes.map(({ changeId }) => changeId));
    const pendingChanges = queue
      .listPending()
      .filter(({ changeId }) => !sentIds.has(changeId));
    store.setState({ recordsById: applyServerRecords(items, pendingChanges) });
  }

  /** Returns whether another page follows. */
  async function pullPage(): Promise<boolean> {
    const { items, nextCursor, syncCursor } = await pull(
      store.getState().syncCursor,
    );
    if (items.length === 0) return false;
    const recordsById = applyServerRecords(items, queue.listPending());
    store.setState({ recordsById, syncCursor });
    return Boolean(nextCursor);
  }

  return {
    store,
    get: getRecord,
    list: () => selectRecords(store.getState().recordsById),
    save: (draft, base) =>
      writeRecord(
        {
          ...draft,
          id: draft.id ?? adapters.random.createId(),
          deleted: false,
        },
        base,
      ),
    remove(id) {
      const record = getRecord(id);
      if (record) writeRecord({ ...record, deleted: true });
    },
    sync: coalesceCalls(async () => {
      let hasNextPage = true;
      while (hasNextPage) hasNextPage = await runExclusive(pullPage);
    }),
  };
}
