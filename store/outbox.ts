import type { StoreApi } from "zustand/vanilla";

import type { KeyValueStorage } from "@/lib/device/key-value-storage";

import { createPersistedStore } from "./persisted-store";

export interface OutboxEntry<Payload = unknown> {
  /** Tells an entry from one that replaced it during a send. */
  revision: number;
  payload: Payload;
  /** The error code with which the server refused it, and would refuse a prompt retry. */
  refusalCode?: string;
}

export interface OutboxState {
  /** Entries by type, then by key. */
  entries: Record<string, Record<string, OutboxEntry> | undefined>;
  lastRevision: number;
}

export type OutboxStore = StoreApi<OutboxState>;

export function createOutboxStore(storage: KeyValueStorage): OutboxStore {
  return createPersistedStore<OutboxState>(storage, {
    name: "outbox",
    version: 1,
    initialState: { entries: {}, lastRevision: 0 },
  });
}

export function putEntry(
  state: OutboxState,
  type: string,
  key: string,
  payload: unknown,
): OutboxState {
  const revision = state.lastRevision + 1;
  const entries = { ...state.entries[type], [key]: { revision, payload } };
  return {
    entries: { ...state.entries, [type]: entries },
    lastRevision: revision,
  };
}

/** Matches by revision, so an entry that was replaced since stays queued. */
export function removeEntries(
  state: OutboxState,
  type: string,
  sentEntries: OutboxEntry[],
): OutboxState {
  const sentRevisions = new Set(sentEntries.map((entry) => entry.revision));
  const remaining = Object.entries(state.entries[type] ?? {}).filter(
    ([, entry]) => !sentRevisions.has(entry.revision),
  );
  return {
    ...state,
    entries: { ...state.entries, [type]: Object.fromEntries(remaining) },
  };
}

/** Leaves an entry that was replaced since unmarked. */
export function markEntryRefused(
  state: OutboxState,
  type: string,
  { revision }: OutboxEntry,
  refusalCode: string,
): OutboxState {
  const entries = Object.entries(state.entries[type] ?? {}).map(
    ([key, entry]) => [
      key,
      entry.revision === revision ? { ...entry, refusalCode } : entry,
    ],
  );
  return {
    ...state,
    entries: { ...state.entries, [type]: Object.fromEntries(entries) },
  };
}

/** Oldest change first. */
export function selectEntries(state: OutboxState, type: string): OutboxEntry[] {
  return Object.values(state.entries[type] ?? {}).sort(
    (first, second) => first.revision - second.revision,
  );
}

function selectAllEntries({ entries }: OutboxState): OutboxEntry[] {
  return Object.values(entries).flatMap((byKey) => Object.values(byKey ?? {}));
}

/** Includes the refused entries, which a sign-out would lose too. */
export function selectPendingCount(state: OutboxState): number {
  return selectAllEntries(state).length;
}

export function selectRefusedCount(state: OutboxState): number {
  return selectAllEntries(state).filter(({ refusalCode }) => refusalCode)
    .length;
}

export function selectIsOverRecordLimit(state: OutboxState): boolean {
  return selectAllEntries(state).some(
    ({ refusalCode }) => refusalCode === "record_limit_reached",
  );
}
