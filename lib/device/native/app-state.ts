import { AppState as SystemAppState } from "react-native";

import type { AppState } from "../app-state";

export const nativeAppState: AppState = {
  isActive: () => SystemAppState.currentState === "active",
  subscribe(listener) {
    const subscription = SystemAppState.addEventListener("change", (state) =>
      listener(state === "active"),
    );
    return () => subscription.remove();
  },
};
