import { useStore } from "zustand";

import { useAccount } from "@/hooks/use-account";
import { type PomodoroSettings, selectSettings } from "@/lib/focus/settings";
import type { Timer } from "@/lib/focus/timer";

/** Changes with an action or a phase, and not as time passes. */
export function useTimer(): Timer {
  return useStore(useAccount().focus.timer.store);
}

/** Renders its component every second, so keep that component small. Valid during a run. */
export function useRemainingSec(): number {
  return useStore(useAccount().focus.timer.remainingSecStore);
}

export function usePomodoroSettings(): PomodoroSettings {
  return useStore(useAccount().focus.settings.store, selectSettings);
}
