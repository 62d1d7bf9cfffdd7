import type { Unsubscribe } from "./subscription";

export interface NetworkStatus {
  isOnline: boolean;
  isWifi: boolean;
}

export interface Network {
  /** Returns the same object until the status changes. */
  getStatus(): NetworkStatus;
  subscribe(listener: (status: NetworkStatus) => void): Unsubscribe;
}
