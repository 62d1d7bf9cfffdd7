import { type ApiError, isPermanentRefusal } from "@/lib/api/errors";
import type { DeviceAdapters } from "@/lib/device/adapters";
import type { CancelTimer } from "@/lib/device/clock";
import { reportUnexpectedError } from "@/services/background-errors";
import { coalesceCalls } from "@/services/sync/coalesce-calls";
import {
  type OutboxEntry,
  type OutboxStore,
  putEntry,
  removeEntries,
  selectEntries,
} from "@/store/outbox";

const DEFAULT_BATCH_SIZE = 100;
export const FIRST_RETRY_DELAY_MS = 2_000;
export const MAX_RETRY_DELAY_MS = 300_000;

export interface OutboxHandler<Payload> {
  batchSize?: number;
  /** Must be idempotent: a batch whose response is lost is sent again. */
  send(payloads: Payload[]): Promise<void>;
  /** Called for a payload that the server refused for good, once it is dropped. */
  onRefused?(payload: Payload, error: ApiError): void;
}

export interface OutboxQueue<Payload> {
  /** Stores `payload`, replacing any unsent one with this `key`, and starts a send. */
  enqueue(key: string, payload: Payload): void;
  getPendingKeys(): string[];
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
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let cancelRetry: CancelTimer | null = null;
  let isStopped = false;

  async function sendBatch(
    type: string,
    handler: OutboxHandler<unknown>,
    batch: OutboxEntry[],
  ): Promise<void> {
    if (isStopped) return;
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
      handler.onRefused?.(batch[0].payload, error);
    }
    store.setState((state) => removeEntries(state, type, batch));
  }

  async function sendEntries(
    type: string,
    handler: OutboxHandler<unknown>,
  ): Promise<void> {
    const entries = selectEntries(store.getState(), type);
    const batchSize = handler.batchSize ?? DEFAULT_BATCH_SIZE;
    for (let index = 0; index < entries.length; index += batchSize) {
      await sendBatch(type, handler, entries.slice(index, index + batchSize));
    }
  }

  function clearRetry(): void {
    cancelRetry?.();
    cancelRetry = null;
  }

  const flush = coalesceCalls(async () => {
    clearRetry();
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

    if (hasFailed && !isStopped) {
      cancelRetry = clock.startTimer(flush, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    } else {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    }
  });

  return {
    store,
    flush,
    register(type, handler) {
      if (handlers.has(type)) {
        throw new Error(`Outbox type "${type}" is already registered`);
      }
      handlers.set(type, handler);
      return {
        enqueue(key, payload) {
          store.setState((state) => putEntry(state, type, key, payload));
          // Deferred, so that the changes of one user action share a batch.
          if (!cancelRetry) queueMicrotask(flush);
        },
        getPendingKeys: () => Object.keys(store.getState().entries[type] ?? {}),
      };
    },
    stop() {
      isStopped = true;
      clearRetry();
    },
  };
}
