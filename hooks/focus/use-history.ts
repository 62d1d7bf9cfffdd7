import { useStore } from "zustand";

import { useAccount } from "@/hooks/use-account";
import type { FocusHistory } from "@/lib/focus/history";

export function useFocusHistory(): FocusHistory {
  return useStore(useAccount().focus.history.store);
}
