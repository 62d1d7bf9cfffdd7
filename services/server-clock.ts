import type { Clock } from "@/lib/device/clock";
import type { KeyValueStorage } from "@/lib/device/key-value-storage";
import { createPersistedStore } from "@/store/persisted-store";

// The Date header has a resolution of 1 s; smaller changes are noise.
const OFFSET_TOLERANCE_MS = 3_000;

/** The device's clock, with `getTimeMs` corrected to the server's time. */
export interface ServerClock extends Clock {
  observeServerTime(serverTimeMs: number, maxAgeMs: number): void;
  /** The current time in ISO 8601, and later than `previous` in any case. */
  createTimestamp(previous?: string): string;
}

export function createServerClock(
  deviceClock: Clock,
  storage: KeyValueStorage,
): ServerClock {
  const store = createPersistedStore(storage, {
    name: "serverClock",
    version: 1,
    initialState: { offsetMs: 0 },
  });

  function getTimeMs(): number {
    return deviceClock.getTimeMs() + store.getState().offsetMs;
  }

  return {
    getTimeMs,
    getMonotonicMs: deviceClock.getMonotonicMs,
    startTimer: deviceClock.startTimer,
    observeServerTime(serverTimeMs, maxAgeMs) {
      const leadMs = getTimeMs() - serverTimeMs;
      if (
        leadMs < -OFFSET_TOLERANCE_MS ||
        leadMs > maxAgeMs + OFFSET_TOLERANCE_MS
      ) {
        store.setState({ offsetMs: serverTimeMs - deviceClock.getTimeMs() });
      }
    },
    createTimestamp(previous) {
      const minimumMs = previous ? Date.parse(previous) + 1 : 0;
      return new Date(Math.max(getTimeMs(), minimumMs)).toISOString();
    },
  };
}
