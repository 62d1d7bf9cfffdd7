import { useQuery, useQueryClient } from "@tanstack/react-query";

import type {
  NotificationChannel,
  NotificationPermission,
} from "@/lib/device/local-notifications";

import { useServices } from "./use-services";

interface NotificationPermissionState {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  requestPermission(channel: NotificationChannel): Promise<void>;
}

const QUERY_KEY = ["notificationPermission"];

/** Read again at each return to the foreground, since the system's settings can change it. */
export function useNotificationPermission(): NotificationPermissionState {
  const { localNotifications } = useServices().adapters;
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => localNotifications.getPermission(),
    networkMode: "always",
    staleTime: 0,
    meta: { persist: false },
  });

  async function requestPermission(
    channel: NotificationChannel,
  ): Promise<void> {
    const answer = await localNotifications.requestPermission(channel);
    queryClient.setQueryData(QUERY_KEY, answer);
  }

  return { permission, requestPermission };
}
