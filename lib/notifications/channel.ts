import type { NotificationChannel } from "@/lib/device/local-notifications";
import type { Localization } from "@/lib/i18n/localization";

export function getUpdatesChannel({ t }: Localization): NotificationChannel {
  return { id: "updates", name: t("notifications:channelName") };
}
