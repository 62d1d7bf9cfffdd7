import { useEffect, useState } from "react";

import { useServices } from "./use-services";

const UPDATE_INTERVAL_MS = 60_000;

/** The device's time in epoch milliseconds, updated every minute and on foreground. */
export function useDeviceTimeMs(): number {
  const { appState, clock } = useServices().adapters;
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());

  useEffect(() => {
    const updateTime = (): void => setTimeMs(clock.getTimeMs());
    const cancelTimer = clock.startTimer(updateTime, UPDATE_INTERVAL_MS);
    const unsubscribe = appState.subscribe(updateTime);
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [appState, clock, timeMs]);

  return timeMs;
}
