import { useQuery } from "@tanstack/react-query";

import { useAccount } from "@/hooks/use-account";
import { useLocalization } from "@/hooks/use-localization";
import { useNotificationPermission } from "@/hooks/use-notification-permission";
import type { NotificationPermission } from "@/lib/device/local-notifications";
import { getTimerChannel } from "@/lib/focus/notifications";

interface AlertPermissions {
  permission: NotificationPermission | undefined;
  hasExactAlarms: boolean | undefined;
  /** Prompts if the system still can, then schedules what was waiting for the answer. */
  requestNotifications(): Promise<void>;
  requestExactAlarms(): Promise<void>;
}

export function useAlertPermissions(): AlertPermissions {
  const { adapters, focus } = useAccount();
  const localization = useLocalization();
  const { permission, requestPermission } = useNotificationPermission();
  const exactAlarms = useQuery({
    queryKey: ["exactAlarmPermission"],
    queryFn: () => adapters.localNotifications.hasExactAlarmPermission(),
    networkMode: "always",
    staleTime: 0,
    meta: { persist: false },
  });

  return {
    permission,
    hasExactAlarms: exactAlarms.data,
    async requestNotifications() {
      if (permission !== "undetermined") return;
      await requestPermission(getTimerChannel(localization));
      await focus.refresh();
    },
    async requestExactAlarms() {
      await adapters.localNotifications.requestExactAlarmPermission();
      await Promise.all([exactAlarms.refetch(), focus.refresh()]);
    },
  };
}
