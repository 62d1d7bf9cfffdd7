import { AppState as SystemAppState } from "react-native";

import type { AppState } from "../app-state";

// iOS is "inactive" under Control Centre and system prompts, where a lecture must keep playing.
function isForeground(state: string | null | undefined): boolean {
  return state !== "background";
}

export const nativeAppState: AppState = {
  isActive: () => isForeground(SystemAppState.currentState),
  subscribe(listener) {
    let wasActive = nativeAppState.isActive();
    const subscription = SystemAppState.addEventListener("change", (state) => {
      if (isForeground(state) === wasActive) return;
      wasActive = isForeground(state);
      listener(wasActive);
    });
    return () => subscription.remove();
  },
};
