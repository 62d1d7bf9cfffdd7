import type { ApiClient } from "@/lib/api/client";
import type { Transport } from "@/lib/api/transport";
import type { DeviceAdapters } from "@/lib/device/adapters";
import type { PreferencesStore } from "@/store/preferences";

import type { ServerClock } from "./server-clock";

/** What exists without an account. */
export interface DeviceContext {
  adapters: DeviceAdapters;
  /** Sends no token: for the sign-in routes. */
  api: ApiClient;
  clock: ServerClock;
  preferences: PreferencesStore;
  transport: Transport;
}
