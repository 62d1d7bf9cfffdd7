import type { StoreApi } from "zustand/vanilla";

import type { Page } from "@/lib/api/pagination";
import type { AccountContext } from "@/services/account/context";
import { createPersistedStore } from "@/store/persisted-store";

import { coalesceCalls } from "./coalesce-calls";

// A batch of the longest notes must cross a slow uplink within the request timeout.
const PUSH_BATCH_SIZE = 20;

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
  /** Includes tombstones, so that a late page cannot restore a removed record. */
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
  push(items: Item[]): Promise<unknown>;
  pull(cursor: string | undefined): Promise<ChangePage<Item>>;
}

export interface SyncedCollection<Item> {
  store: StoreApi<CollectionState<Item>>;
  get(id: string): Item | undefined;
  /** In no particular order. */
  list(): Item[];
  save(draft: RecordDraft<Item>): Item;
  remove(id: string): void;
  /** Pulls the changes since the previous pull. */
  sync(): Promise<void>;
}

export function selectRecords<Item extends SyncedRecord>(
  recordsById: Record<string, Item>,
): Item[] {
  return Object.values(recordsById).filter((record) => !record.deleted);
}

/** Last-write-wins records that are edited offline and shared between devices. */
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
  const queue = outbox.register<Item>(storeOptions.name, {
    batchSize: PUSH_BATCH_SIZE,
    async send(items) {
      await push(items);
    },
  });

  function getRecord(id: string): Item | undefined {
    const record: Item | undefined = store.getState().recordsById[id];
    return record?.deleted ? undefined : record;
  }

  function writeRecord(
    draft: RecordDraft<Item>,
    id: string,
    deleted: boolean,
  ): Item {
    const { recordsById } = store.getState();
    const updatedAt = clock.createTimestamp(recordsById[id]?.updatedAt);
    // The compiler cannot see that this restores the fields that the draft omits.
    const record = { ...draft, id, updatedAt, deleted } as Item;
    queue.enqueue(id, record);
    store.setState({ recordsById: { ...recordsById, [id]: record } });
    return record;
  }

  /** Returns whether another page follows. */
  async function pullPage(): Promise<boolean> {
    const before = store.getState();
    const pendingIds = new Set(queue.getPendingKeys());
    const page = await pull(before.syncCursor);

    const recordsById = { ...store.getState().recordsById };
    for (const remote of page.items) {
      const local: Item | undefined = recordsById[remote.id];
      // Once the server has seen a change its copy is final, even if it clamped `updatedAt`.
      const isUnseenByServer =
        pendingIds.has(remote.id) || local !== before.recordsById[remote.id];
      const isLocalNewer =
        local && Date.parse(local.updatedAt) > Date.parse(remote.updatedAt);
      if (!(isUnseenByServer && isLocalNewer)) recordsById[remote.id] = remote;
    }
    if (page.items.length > 0)
      store.setState({ recordsById, syncCursor: page.syncCursor });
    return Boolean(page.nextCursor);
  }

  return {
    store,
    get: getRecord,
    list: () => selectRecords(store.getState().recordsById),
    save: (draft) =>
      writeRecord(draft, draft.id ?? adapters.random.createId(), false),
    remove(id) {
      const record = getRecord(id);
      if (record) writeRecord(record, id, true);
    },
    sync: coalesceCalls(async () => {
      let hasNextPage = true;
      while (hasNextPage) hasNextPage = await pullPage();
    }),
  };
}
