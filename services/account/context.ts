import type { QueryClient } from "@tanstack/react-query";

import type { ApiClient } from "@/lib/api/client";
import type { TokenSource } from "@/lib/api/authorization";
import type { DeviceAdapters } from "@/lib/device/adapters";
import type { KeyValueStorage } from "@/lib/device/key-value-storage";
import type { Outbox } from "@/services/outbox/outbox";
import type { ServerClock } from "@/services/server-clock";
import type { PreferencesStore } from "@/store/preferences";

/** What every feature's factory receives. */
export interface AccountContext {
  userId: string;
  adapters: DeviceAdapters;
  /** Sends this account's token and no other, also after sign-out. */
  api: ApiClient;
  clock: ServerClock;
  outbox: Outbox;
  preferences: PreferencesStore;
  queryClient: QueryClient;
  /** Encrypted, private to the account, and deleted at sign-out. */
  storage: KeyValueStorage;
  /** For a connection that does not go through `api`, such as a WebSocket. */
  tokens: TokenSource;
}

/** The lifecycle of a feature's service. A factory itself starts no work. */
export interface AccountService {
  /** At launch and sign-in, online or not: add listeners and timers. */
  start?(): void;
  /** At launch, foreground and reconnect while online, after the outbox was sent. Repeated if a request fails. */
  sync?(): Promise<void>;
  /** At any sign-out, forced ones included: undo `start` and keep the data. */
  stop?(): void;
  /** After `stop` at a chosen sign-out: remove what lives outside `storage`. */
  wipe?(): Promise<void>;
}
