import type { Unsubscribe } from "./subscription";

export interface AppState {
  /** True while the app is in the foreground. */
  isActive(): boolean;
  subscribe(listener: (isActive: boolean) => void): Unsubscribe;
}
