import type { AccountContext } from "@/services/account/context";

// A batch of the longest notes, with their bases, must cross a slow uplink within the request timeout.
const PUSH_BATCH_SIZE = 10;

/** An edit. The server applies it once, and merges it with those made since `base`. */
export type Change<Item> = Item & { changeId: string; base?: Item };

export interface ChangeQueue<Item> {
  /** `base` is the version that was edited, and undefined for a new record. */
  enqueue(record: Item, base: Item | undefined): void;
  listPending(): Change<Item>[];
}

/**
 * Consecutive edits of a record share one change until it is sent. After that
 * the server may have applied it, so a further edit becomes a change of its own.
 */
export function createChangeQueue<
  Item extends { id: string; updatedAt: string },
>(
  { adapters, outbox }: Pick<AccountContext, "adapters" | "outbox">,
  type: string,
  send: (changes: Change<Item>[]) => Promise<void>,
): ChangeQueue<Item> {
  // Not persisted, so a change from an earlier launch counts as sent.
  const unsentChangeIds = new Set<string>();
  const queue = outbox.register<Change<Item>>(type, {
    batchSize: PUSH_BATCH_SIZE,
    send(changes) {
      for (const { changeId } of changes) unsentChangeIds.delete(changeId);
      return send(changes);
    },
  });

  /** The changes that led to `version`, back to the last that the server may have applied. */
  function listUnappliedChanges(version: Item): Change<Item>[] {
    const entries = queue
      .listEntries()
      .filter(({ payload }) => payload.id === version.id);
    if (entries.at(-1)?.payload.updatedAt !== version.updatedAt) return [];
    const lastSentIndex = entries.findLastIndex(
      ({ payload, refusalCode }) =>
        !refusalCode && !unsentChangeIds.has(payload.changeId),
    );
    return entries.slice(lastSentIndex + 1).map(({ payload }) => payload);
  }

  return {
    listPending: () => queue.listEntries().map(({ payload }) => payload),
    enqueue(record, base) {
      const replaced = base ? listUnappliedChanges(base) : [];
      const changeId = adapters.random.createId();
      unsentChangeIds.add(changeId);
      queue.enqueue(changeId, {
        ...record,
        changeId,
        base: replaced.length > 0 ? replaced[0].base : base,
      });
      for (const change of replaced) {
        unsentChangeIds.delete(change.changeId);
        queue.remove(change.changeId);
      }
    },
  };
}
