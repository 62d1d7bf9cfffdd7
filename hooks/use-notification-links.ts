import { router } from "expo-router";
import { useEffect } from "react";

import { useServices } from "./use-services";

/** Opens the link of each tapped notification. Mount it once, where the signed-in routes exist. */
export function useNotificationLinks(): void {
  const { localNotifications } = useServices().adapters;
  useEffect(
    () => localNotifications.subscribeToTaps((link) => router.navigate(link)),
    [localNotifications],
  );
}
