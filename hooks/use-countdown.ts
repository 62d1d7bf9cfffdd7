import { useEffect, useState } from "react";

import { useServices } from "./use-services";

export interface Countdown {
  remainingSec: number;
  restart(): void;
}

/** Counts down from mount. It reads the clock on each tick, so time in the background counts. */
export function useCountdown(durationSec: number): Countdown {
  const { clock } = useServices().adapters;
  const [startMs, setStartMs] = useState(() => clock.getTimeMs());
  const [nowMs, setNowMs] = useState(startMs);
  const elapsedSec = Math.max(0, Math.floor((nowMs - startMs) / 1000));
  const remainingSec = Math.max(0, durationSec - elapsedSec);

  useEffect(() => {
    if (remainingSec === 0) return;
    return clock.startTimer(() => setNowMs(clock.getTimeMs()), 1000);
  }, [clock, nowMs, remainingSec]);

  return { remainingSec, restart: () => setStartMs(clock.getTimeMs()) };
}
