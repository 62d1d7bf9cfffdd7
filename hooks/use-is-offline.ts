import { createContext, use } from "react";

export const OfflineContext = createContext(false);

export function useIsOffline(): boolean {
  return use(OfflineContext);
}
