import { createStore, type StoreApi } from "zustand/vanilla";

import type { CancelTimer } from "@/lib/device/clock";
import type { PomodoroSettings } from "@/lib/focus/settings";
import {
  getElapsedMs,
  type PomodoroSession,
  type Timer,
  type TimerAction,
  transitionTimer,
} from "@/lib/focus/timer";
import type { AccountContext } from "@/services/account/context";
import { createTimerStore } from "@/store/focus";

interface TimerServiceOptions {
  getSettings(): PomodoroSettings;
  recordSession(session: PomodoroSession): void;
  /** Called after each action except a tick. */
  onUserAction(): void;
}

export interface TimerService {
  store: StoreApi<Timer>;
  /** Apart from `store`, so that a tick writes nothing and renders only what shows time. */
  remainingSecStore: StoreApi<number>;
  dispatch(action: TimerAction): void;
  startFocus(durationMin?: number): void;
  /** Final: no later action starts the countdown again. */
  stopTicking(): void;
}

/** Runs on the device's clock, as the scheduled notifications do. */
export function createTimerService(
  { adapters: { appState, clock, random }, storage }: AccountContext,
  { getSettings, recordSession, onUserAction }: TimerServiceOptions,
): TimerService {
  const store = createTimerStore(storage);
  const remainingSecStore = createStore<number>(() => 0);
  let cancelTick: CancelTimer | undefined;
  let isStopped = false;

  function updateCountdown({ run }: Timer, nowMs: number): void {
    cancelTick?.();
    if (!run) return;
    const remainingMs = run.durationMs - getElapsedMs(run, nowMs);
    remainingSecStore.setState(Math.ceil(remainingMs / 1000), true);
    if (isStopped || run.resumedAtMs === null || !appState.isActive()) return;
    cancelTick = clock.startTimer(
      () => dispatch({ type: "tick" }),
      remainingMs % 1000 || 1000,
    );
  }

  function dispatch(action: TimerAction): void {
    const nowMs = clock.getTimeMs();
    const previous = store.getState();
    const { timer, sessions } = transitionTimer(
      previous,
      action,
      getSettings(),
      nowMs,
    );
    // Sessions first: after a kill between the writes, the same ids are recorded again.
    for (const session of sessions) recordSession(session);
    updateCountdown(timer, nowMs);
    if (timer !== previous) store.setState(timer);
    if (action.type !== "tick") onUserAction();
  }

  return {
    store,
    remainingSecStore,
    dispatch,
    startFocus: (durationMin = getSettings().focusMin) =>
      dispatch({ type: "start", id: random.createId(), durationMin }),
    stopTicking() {
      isStopped = true;
      cancelTick?.();
    },
  };
}
