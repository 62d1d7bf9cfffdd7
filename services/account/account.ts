import { authorizeTransport, type TokenSource } from "@/lib/api/authorization";
import { createApiClient } from "@/lib/api/client";
import type { User } from "@/lib/api/types";
import type { Unsubscribe } from "@/lib/device/subscription";
import { reportUnexpectedError } from "@/services/background-errors";
import type { DeviceContext } from "@/services/device-context";
import { createOutbox } from "@/services/outbox/outbox";
import { createOutboxStore } from "@/store/outbox";

import { deleteAccountStorage, openAccountStorage } from "./account-storage";
import { createAccountSync } from "./account-sync";
import type { AccountContext, AccountService } from "./context";
import { createFeatures, type Features } from "./features";
import { createQueryClient, persistQueryCache } from "./query-cache";

/** `sync` never rejects: one feature's failure does not hold back the others. */
export type Account = AccountContext & Features & Required<AccountService>;

/** Opens the account's stored data without the network. The caller starts it. */
export async function openAccount(
  { adapters, clock, preferences, transport }: DeviceContext,
  user: User,
  tokens: TokenSource,
): Promise<Account> {
  const { appState, errorReporter, network } = adapters;
  const reportError = (error: unknown): void =>
    reportUnexpectedError(errorReporter, error);

  const storage = await openAccountStorage(adapters, user.id);
  const queryClient = createQueryClient();
  const stopQueryCache = await persistQueryCache(
    queryClient,
    storage,
    reportError,
  );
  const outbox = createOutbox(createOutboxStore(storage), adapters);
  const context: AccountContext = {
    userId: user.id,
    adapters,
    api: createApiClient(
      adapters.apiBaseUrl,
      authorizeTransport(transport, tokens),
    ),
    clock,
    outbox,
    preferences,
    queryClient,
    storage,
    tokens,
  };
  const features = createFeatures(context, user);
  const services: AccountService[] = Object.values(features);
  const { syncAll: sync, stop: stopSync } = createAccountSync(
    context,
    services,
  );
  let subscriptions: Unsubscribe[] = [];
  let isStopped = false;

  function start(): void {
    subscriptions = [
      network.subscribe(() => void sync()),
      appState.subscribe(
        (isActive) => void (isActive ? sync() : outbox.flush()),
      ),
    ];
    for (const service of services) service.start?.();
    void sync();
  }

  function stop(): void {
    if (isStopped) return;
    isStopped = true;
    for (const unsubscribe of subscriptions) unsubscribe();
    for (const service of services) service.stop?.();
    stopSync();
    outbox.stop();
    stopQueryCache();
    storage.close();
  }

  async function wipe(): Promise<void> {
    stop();
    await Promise.all(
      services.map((service) => service.wipe?.().catch(reportError)),
    );
    await deleteAccountStorage(adapters, user.id);
  }

  return { ...context, ...features, start, sync, stop, wipe };
}
