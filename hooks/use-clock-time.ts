import { useEffect, useState } from "react";

import type { Clock } from "@/lib/device/clock";

import { useServices } from "./use-services";

/** The time of `clock` in epoch milliseconds, updated every `intervalMs` and on foreground. */
export function useClockTimeMs(clock: Clock, intervalMs: number): number {
  const { appState } = useServices().adapters;
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());

  useEffect(() => {
    const updateTime = (): void => setTimeMs(clock.getTimeMs());
    const cancelTimer = clock.startTimer(updateTime, intervalMs);
    const unsubscribe = appState.subscribe(updateTime);
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [appState, clock, intervalMs, timeMs]);

  return timeMs;
}
