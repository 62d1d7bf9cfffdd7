export type CancelTimer = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. The user can change this clock. */
  getTimeMs(): number;
  /** For durations only: never goes back, and restarts at each launch. */
  getMonotonicMs(): number;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}
