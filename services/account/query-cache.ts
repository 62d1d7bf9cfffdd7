import { type DehydrateOptions, QueryClient } from "@tanstack/react-query";
import { persistQueryClient } from "@tanstack/react-query-persist-client";

import { ApiError } from "@/lib/api/errors";
import type { KeyValueStorage } from "@/lib/device/key-value-storage";

import { createQueryPersister } from "./query-persister";

// Raise it in a release that cannot read the stored responses.
const CACHE_VERSION = "1";
const STALE_TIME_MS = 30_000;

declare module "@tanstack/react-query" {
  interface Register {
    /** `persist: false` keeps a query off the disk, for searches and signed URLs. */
    queryMeta: { persist?: boolean };
  }
}

// The library's default drops data whose latest refresh failed, as it does offline.
const DEHYDRATE_OPTIONS: DehydrateOptions = {
  shouldDehydrateQuery: ({ state, meta }) =>
    state.data !== undefined && meta?.persist !== false,
};

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // A collected query would leave the stored cache too.
        gcTime: Infinity,
        // Offline, a request fails instead of pausing, so no spinner waits forever.
        networkMode: "offlineFirst",
        // A timeout or a refusal shows Retry at once.
        retry: (failureCount, error) =>
          failureCount === 0 &&
          error instanceof ApiError &&
          error.status >= 500,
      },
      // Offline, a purchase must fail now and not run by itself on reconnect.
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

/** Restores the stored responses and saves new ones, until the result is called. */
export async function persistQueryCache(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  onRestoreError: (error: unknown) => void,
): Promise<() => void> {
  const [unsubscribe, restored] = persistQueryClient({
    queryClient,
    persister: createQueryPersister(storage),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: DEHYDRATE_OPTIONS,
  });
  await restored.catch(onRestoreError);
  return unsubscribe;
}
