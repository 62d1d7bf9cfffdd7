import { createApiClient } from "@/lib/api/client";
import { createTransport } from "@/lib/api/transport";
import type { DeviceAdapters } from "@/lib/device/adapters";
import { createPreferencesStore } from "@/store/preferences";

import { clearNotificationsAtSignOut } from "./clear-notifications";
import type { DeviceContext } from "./device-context";
import { defineBackgroundPolling } from "./notifications/background-polling";
import { connectQueryManagers } from "./query-managers";
import { createServerClock } from "./server-clock";
import { createSession, type Session } from "./session/session";

export interface Services extends DeviceContext {
  session: Session;
  /** Ends all timers and listeners and keeps the data, as quitting the app does. */
  stop(): void;
}

/** Builds the app's services and starts restoring the stored session. */
export function createServices(adapters: DeviceAdapters): Services {
  const clock = createServerClock(adapters.clock, adapters.storage.device);
  const transport = createTransport({
    clock,
    onServerTime: clock.observeServerTime,
  });
  const context: DeviceContext = {
    adapters,
    api: createApiClient(adapters.apiBaseUrl, transport),
    clock,
    preferences: createPreferencesStore(adapters.storage.device),
    transport,
  };
  connectQueryManagers(adapters);

  const session = createSession(context);
  defineBackgroundPolling(adapters, session);
  clearNotificationsAtSignOut(adapters, session);
  return { ...context, session, stop: session.stop };
}
