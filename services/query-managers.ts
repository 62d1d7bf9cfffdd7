import { focusManager, onlineManager } from "@tanstack/react-query";

import type { DeviceAdapters } from "@/lib/device/adapters";

/** Makes TanStack Query refetch stale data on reconnect and on foreground. */
export function connectQueryManagers({
  appState,
  network,
}: DeviceAdapters): void {
  onlineManager.setEventListener((setOnline) => {
    setOnline(network.getStatus().isOnline);
    return network.subscribe(({ isOnline }) => setOnline(isOnline));
  });
  focusManager.setEventListener((setFocused) => appState.subscribe(setFocused));
}
