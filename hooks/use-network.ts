import { useSyncExternalStore } from "react";

import type { NetworkStatus } from "@/lib/device/network";

import { useServices } from "./use-services";

export function useNetwork(): NetworkStatus {
  const { network } = useServices().adapters;
  return useSyncExternalStore(network.subscribe, network.getStatus);
}
