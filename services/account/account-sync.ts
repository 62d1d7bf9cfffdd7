import { ApiError, isPermanentRefusal } from "@/lib/api/errors";
import { reportUnexpectedError } from "@/services/background-errors";
import { coalesceCalls } from "@/services/sync/coalesce-calls";
import { createRetryTimer } from "@/services/sync/retry-timer";

import type { AccountContext, AccountService } from "./context";

export const FIRST_SYNC_RETRY_DELAY_MS = 10_000;

export interface AccountSync {
  /** Sends the outbox, then syncs every service. Never rejects. */
  syncAll(): Promise<void>;
  stop(): void;
}

/** A service whose request failed is synced again, alone, with backoff. */
export function createAccountSync(
  { adapters, clock, outbox }: AccountContext,
  services: AccountService[],
): AccountSync {
  const retryTimer = createRetryTimer(clock, FIRST_SYNC_RETRY_DELAY_MS);
  const dueServices = new Set<AccountService>();
  let isStopped = false;

  async function syncService(service: AccountService): Promise<void> {
    dueServices.delete(service);
    try {
      await service.sync?.();
    } catch (error) {
      reportUnexpectedError(adapters.errorReporter, error);
      if (error instanceof ApiError && !isPermanentRefusal(error))
        dueServices.add(service);
    }
  }

  const syncDueServices = coalesceCalls(async () => {
    retryTimer.cancel();
    if (!adapters.network.getStatus().isOnline) return;
    await outbox.flush();
    if (isStopped) return;
    await Promise.all([...dueServices].map(syncService));
    if (dueServices.size > 0 && !isStopped)
      retryTimer.schedule(syncDueServices);
    else retryTimer.resetDelay();
  });

  return {
    syncAll() {
      for (const service of services) dueServices.add(service);
      return syncDueServices();
    },
    stop() {
      isStopped = true;
      retryTimer.cancel();
    },
  };
}
