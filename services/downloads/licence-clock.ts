import type { StoreApi } from "zustand/vanilla";

import type { AccountContext } from "@/services/account/context";
import { createPersistedStore } from "@/store/persisted-store";

interface LicenceTime {
  /** The estimate of the server's time, at the last update. */
  timeMs: number;
  /** The device's time, at the last update. */
  deviceTimeMs: number;
}

/**
 * The server's time at the last licence response, plus each interval since
 * then. An interval is never negative, so setting the device's clock back
 * neither reverses nor stops it.
 */
export interface LicenceClock {
  store: StoreApi<LicenceTime>;
  /** Adds the interval since the last update, and returns the time. */
  updateTime(): number;
  /** Call right after a response, which has corrected the account's clock. */
  setToServerTime(): void;
}

export function createLicenceClock({
  adapters: { clock: deviceClock },
  clock,
  storage,
}: AccountContext): LicenceClock {
  const store = createPersistedStore<LicenceTime>(storage, {
    name: "licenceClock",
    version: 1,
    initialState: {
      timeMs: clock.getTimeMs(),
      deviceTimeMs: deviceClock.getTimeMs(),
    },
  });
  let monotonicMs = deviceClock.getMonotonicMs();

  function setTime(timeMs: number): void {
    monotonicMs = deviceClock.getMonotonicMs();
    store.setState({ timeMs, deviceTimeMs: deviceClock.getTimeMs() });
  }

  return {
    store,
    updateTime() {
      const { timeMs, deviceTimeMs } = store.getState();
      // The monotonic clock stops while the device sleeps and while the app is closed.
      const intervalMs = Math.max(
        deviceClock.getTimeMs() - deviceTimeMs,
        deviceClock.getMonotonicMs() - monotonicMs,
      );
      setTime(timeMs + intervalMs);
      return timeMs + intervalMs;
    },
    setToServerTime: () => setTime(clock.getTimeMs()),
  };
}
