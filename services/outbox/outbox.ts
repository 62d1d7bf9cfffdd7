import { isPermanentRefusal } from "@/lib/api/errors";
import type { DeviceAdapters } from "@/lib/device/adapters";
import { reportUnexpectedError } from "@/services/background-errors";
import { coalesceCalls } from "@/services/sync/coalesce-calls";
import { createRetryTimer } from "@/services/sync/retry-timer";
import {
  markEntryRefused,
  type OutboxEntry,
  type OutboxStore,
  putEntry,
  removeEntries,
  selectEntries,
} from "@/store/outbox";

const DEFAULT_BATCH_SIZE = 100;
export const FIRST_RETRY_DELAY_MS = 2_000;

export interface OutboxHandler<Payload> {
  batchSize?: number;
  /** Must be idempotent: a batch whose response is lost is sent again. */
  send(payloads: Payload[]): Promise<void>;
}

export interface OutboxQueue<Payload> {
  /** Stores `payload`, replacing any unsent one with this `key`, and starts a send. */
  enqueue(key: string, payload: Payload): void;
  remove(key: string): void;
  /** Oldest first. */
  listEntries(): OutboxEntry<Payload>[];
}

/** The one queue for changes that wait for the server. */
export interface Outbox {
  store: OutboxStore;
  /** Types are sent in order of registration. */
  register<Payload>(
    type: string,
    handler: OutboxHandler<Payload>,
  ): OutboxQueue<Payload>;
  /** Tries every entry once. Never rejects: what remains is retried with backoff. */
  flush(): Promise<void>;
  /** Gives up the changes that the server refused, which are otherwise tried once per launch. */
  discardRefused(): void;
  stop(): void;
}

export function createOutbox(
  store: OutboxStore,
  {
    clock,
    errorReporter,
    network,
  }: Pick<DeviceAdapters, "clock" | "errorReporter" | "network">,
): Outbox {
  const handlers = new Map<string, OutboxHandler<unknown>>();
  const retryTimer = createRetryTimer(clock, FIRST_RETRY_DELAY_MS);
  const refusedRevisions = new Set<number>();
  let isStopped = false;

  async function sendBatch(
    type: string,
    handler: OutboxHandler<unknown>,
    entries: OutboxEntry[],
  ): Promise<void> {
    // An entry can be replaced or removed while an earlier batch is in transit.
    const queued = new Set(Object.values(store.getState().entries[type] ?? {}));
    const batch = entries.filter((entry) => queued.has(entry));
    if (isStopped || batch.length === 0) return;
    try {
      await handler.send(batch.map((entry) => entry.payload));
    } catch (error) {
      if (!isPermanentRefusal(error)) throw error;
      if (batch.length > 1) {
        // Halving finds the refused entries and lets the others through.
        const middleIndex = Math.ceil(batch.length / 2);
        await sendBatch(type, handler, batch.slice(0, middleIndex));
        await sendBatch(type, handler, batch.slice(middleIndex));
        return;
      }
      errorReporter.report(error);
      refusedRevisions.add(batch[0].revision);
      store.setState((state) =>
        markEntryRefused(state, type, batch[0], error.code),
      );
      return;
    }
    store.setState((state) => removeEntries(state, type, batch));
  }

  async function sendEntries(
    type: string,
    handler: OutboxHandler<unknown>,
  ): Promise<void> {
    const entries = selectEntries(store.getState(), type).filter(
      ({ revision }) => !refusedRevisions.has(revision),
    );
    const batchSize = handler.batchSize ?? DEFAULT_BATCH_SIZE;
    for (let index = 0; index < entries.length; index += batchSize) {
      await sendBatch(type, handler, entries.slice(index, index + batchSize));
    }
  }

  const flush = coalesceCalls(async () => {
    retryTimer.cancel();
    if (!network.getStatus().isOnline) return;

    let hasFailed = false;
    for (const [type, handler] of handlers) {
      try {
        await sendEntries(type, handler);
      } catch (error) {
        hasFailed = true;
        reportUnexpectedError(errorReporter, error);
      }
    }

    if (hasFailed && !isStopped) retryTimer.schedule(flush);
    else retryTimer.resetDelay();
  });

  return {
    store,
    flush,
    discardRefused() {
      for (const type of handlers.keys()) {
        const refused = selectEntries(store.getState(), type).filter(
          ({ refusalCode }) => refusalCode,
        );
        store.setState((state) => removeEntries(state, type, refused));
      }
    },
    register<Payload>(
      type: string,
      handler: OutboxHandler<Payload>,
    ): OutboxQueue<Payload> {
      if (handlers.has(type)) {
        throw new Error(`Outbox type "${type}" is already registered`);
      }
      handlers.set(type, handler);
      return {
        enqueue(key, payload) {
          store.setState((state) => putEntry(state, type, key, payload));
          // Deferred, so that the changes of one user action share a batch.
          if (!retryTimer.isScheduled()) queueMicrotask(flush);
        },
        remove(key) {
          const entry = store.getState().entries[type]?.[key];
          if (entry)
            store.setState((state) => removeEntries(state, type, [entry]));
        },
        // Only `enqueue` writes entries of this type.
        listEntries: () =>
          selectEntries(store.getState(), type) as OutboxEntry<Payload>[],
      };
    },
    stop() {
      isStopped = true;
      retryTimer.cancel();
    },
  };
}
