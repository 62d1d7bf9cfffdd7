import { useEffect, useState } from "react";

import { useServices } from "@/hooks/use-services";

/** The server's time in epoch milliseconds, updated every `intervalMs` and on foreground. */
export function useServerTimeMs(intervalMs = 15_000): number {
  const { adapters, clock } = useServices();
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());

  useEffect(() => {
    const updateTime = (): void => setTimeMs(clock.getTimeMs());
    const cancelTimer = clock.startTimer(updateTime, intervalMs);
    const unsubscribe = adapters.appState.subscribe(updateTime);
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [adapters, clock, intervalMs, timeMs]);

  return timeMs;
}
