import { useStore } from "zustand";

import { useAccount } from "@/hooks/use-account";
import { useDeviceTimeMs } from "@/hooks/use-device-time";
import type { FocusHistory } from "@/lib/focus/history";
import { getLocalDate, type LocalDate } from "@/lib/focus/local-date";

export function useFocusHistory(): FocusHistory {
  return useStore(useAccount().focus.history.store);
}

export function useToday(): LocalDate {
  return getLocalDate(useDeviceTimeMs());
}
