import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import { createStore } from "zustand/vanilla";

import type { Network, NetworkStatus } from "../network";

import { nativeAppState } from "./app-state";

function toNetworkStatus(state: NetInfoState): NetworkStatus {
  return {
    // Both fields are null until the first probe ends; a request settles it sooner.
    isOnline:
      state.isConnected !== false && state.isInternetReachable !== false,
    isWifi: state.type === "wifi" || state.type === "ethernet",
  };
}

export function createNativeNetwork(apiBaseUrl: string): Network {
  // Both platforms probe a Google host by default, which a campus network may block.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityMethod: "GET",
    reachabilityTest: async (response) => response.status === 200,
  });

  const store = createStore<NetworkStatus>(() => ({
    isOnline: true,
    isWifi: false,
  }));
  NetInfo.addEventListener((state) => {
    const previous = store.getState();
    const next = toNetworkStatus(state);
    if (
      next.isOnline !== previous.isOnline ||
      next.isWifi !== previous.isWifi
    ) {
      store.setState(next);
    }
  });

  // iOS reports no change that happens during a suspension, and a probe that it interrupts fails.
  nativeAppState.subscribe((isActive) => {
    if (isActive) void NetInfo.refresh();
  });

  return { getStatus: store.getState, subscribe: store.subscribe };
}
