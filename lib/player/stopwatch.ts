export interface Stopwatch {
  setRunning(isRunning: boolean): void;
  /** Returns the whole seconds since the previous call; the fraction carries over. */
  takeElapsedSec(): number;
}

export function createStopwatch(getMonotonicMs: () => number): Stopwatch {
  let elapsedMs = 0;
  let startMs: number | null = null;

  function setRunning(isRunning: boolean): void {
    const nowMs = getMonotonicMs();
    if (startMs !== null) elapsedMs += nowMs - startMs;
    startMs = isRunning ? nowMs : null;
  }

  return {
    setRunning,
    takeElapsedSec() {
      setRunning(startMs !== null);
      const elapsedSec = Math.floor(elapsedMs / 1000);
      elapsedMs -= elapsedSec * 1000;
      return elapsedSec;
    },
  };
}
