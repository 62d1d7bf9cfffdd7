import { useStore } from "zustand";

import type { SessionState } from "@/services/session/session";

import { useServices } from "./use-services";

export function useSession(): SessionState {
  return useStore(useServices().session.store);
}
