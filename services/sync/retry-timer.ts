import type { CancelTimer, Clock } from "@/lib/device/clock";

const MAX_DELAY_MS = 300_000;

export interface RetryTimer {
  /** Runs `retry` after a delay that doubles with each call. */
  schedule(retry: () => void): void;
  isScheduled(): boolean;
  cancel(): void;
  /** Restores the first delay, after a success. */
  resetDelay(): void;
}

export function createRetryTimer(
  clock: Clock,
  firstDelayMs: number,
): RetryTimer {
  let delayMs = firstDelayMs;
  let cancelTimer: CancelTimer | null = null;

  function cancel(): void {
    cancelTimer?.();
    cancelTimer = null;
  }

  return {
    cancel,
    isScheduled: () => cancelTimer !== null,
    schedule(retry) {
      cancel();
      cancelTimer = clock.startTimer(() => {
        cancelTimer = null;
        retry();
      }, delayMs);
      delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
    },
    resetDelay() {
      delayMs = firstDelayMs;
    },
  };
}
