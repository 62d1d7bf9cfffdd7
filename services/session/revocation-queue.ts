import { isSessionRefusal } from "@/lib/api/errors";
import { reportUnexpectedError } from "@/services/background-errors";
import type { DeviceContext } from "@/services/device-context";
import { coalesceCalls } from "@/services/sync/coalesce-calls";
import { createMutex } from "@/services/sync/mutex";

// Fits the size limit of a secret.
const MAX_TOKEN_COUNT = 8;

export interface RevocationQueue {
  add(accessToken: string): Promise<void>;
  /** Never rejects: what remains is sent at the next launch, foreground or reconnection. */
  flush(): Promise<void>;
  stop(): void;
}

/**
 * Completes sign-outs on the server. It keeps only access tokens, which
 * expire in minutes and can then do nothing but revoke their own device.
 */
export function createRevocationQueue({
  adapters: { appState, errorReporter, network, secureStorage },
  api,
}: DeviceContext): RevocationQueue {
  const runExclusive = createMutex();

  async function readTokens(): Promise<string[]> {
    return JSON.parse((await secureStorage.getItem("signedOutTokens")) ?? "[]");
  }

  function updateTokens(update: (tokens: string[]) => string[]): Promise<void> {
    return runExclusive(async () => {
      const tokens = update(await readTokens()).slice(-MAX_TOKEN_COUNT);
      await secureStorage.setItem("signedOutTokens", JSON.stringify(tokens));
    });
  }

  async function revokeDevices(): Promise<void> {
    if (!network.getStatus().isOnline) return;
    for (const token of await readTokens()) {
      const headers = { Authorization: `Bearer ${token}` };
      await api.POST("/auth/sign-out", { headers }).catch((error: unknown) => {
        if (!isSessionRefusal(error)) throw error;
      });
      await updateTokens((tokens) => tokens.filter((other) => other !== token));
    }
  }

  const flush = coalesceCalls(() =>
    revokeDevices().catch((error: unknown) =>
      reportUnexpectedError(errorReporter, error),
    ),
  );
  const subscriptions = [network.subscribe(flush), appState.subscribe(flush)];

  return {
    flush,
    add: (accessToken) => updateTokens((tokens) => [...tokens, accessToken]),
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
