import { useStore } from "zustand";

import type { Preferences } from "@/store/preferences";

import { useServices } from "./use-services";

export function usePreferences(): Preferences {
  return useStore(useServices().preferences);
}
