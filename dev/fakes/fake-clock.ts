import type { Clock } from "@/lib/device/clock";
import type { KeyValueStorage } from "@/lib/device/key-value-storage";
import { createPersistedStore } from "@/store/persisted-store";

/** Runs in real time, plus the jumps that a test makes. */
export interface FakeClock extends Clock {
  /** Lets time pass: moves both clocks and fires the timers that became due. */
  advance(durationMs: number): void;
  /** Moves the wall clock alone, as a user does in the device's settings. */
  shiftWallClock(offsetMs: number): void;
}

interface Timer {
  callback(): void;
  dueMs: number;
  timeoutId?: ReturnType<typeof setTimeout>;
}

export function createFakeClock(backingStorage: KeyValueStorage): FakeClock {
  const store = createPersistedStore(backingStorage, {
    name: "fake.clock",
    version: 1,
    initialState: { offsetMs: 0 },
  });
  const timers = new Set<Timer>();
  let advancedMs = 0;

  const getMonotonicMs = (): number => performance.now() + advancedMs;

  function shiftWallClock(offsetMs: number): void {
    store.setState((state) => ({ offsetMs: state.offsetMs + offsetMs }));
  }

  function cancelTimer(timer: Timer): void {
    clearTimeout(timer.timeoutId);
    timers.delete(timer);
  }

  function fireTimer(timer: Timer): void {
    if (!timers.has(timer)) return;
    cancelTimer(timer);
    timer.callback();
  }

  function scheduleTimer(timer: Timer): void {
    clearTimeout(timer.timeoutId);
    timer.timeoutId = setTimeout(
      () => fireTimer(timer),
      Math.max(timer.dueMs - getMonotonicMs(), 0),
    );
  }

  return {
    getTimeMs: () => Date.now() + store.getState().offsetMs,
    getMonotonicMs,
    shiftWallClock,
    startTimer(callback, delayMs) {
      const timer: Timer = { callback, dueMs: getMonotonicMs() + delayMs };
      timers.add(timer);
      scheduleTimer(timer);
      return () => cancelTimer(timer);
    },
    advance(durationMs) {
      advancedMs += durationMs;
      shiftWallClock(durationMs);
      const byDueTime = [...timers].sort(
        (first, second) => first.dueMs - second.dueMs,
      );
      for (const timer of byDueTime) {
        if (timer.dueMs <= getMonotonicMs()) fireTimer(timer);
        else scheduleTimer(timer);
      }
    },
  };
}
