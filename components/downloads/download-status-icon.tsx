import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { ProgressRing } from "@/components/ui/progress-ring";
import { useWaitReason } from "@/hooks/downloads/use-downloads";
import { type Download, getFractionDone } from "@/lib/downloads/download";

export const STATUS_ICON_SIZE = 26;
const STATUS_ICONS = {
  queued: { name: "hourglass-outline", tone: "muted", size: 21 },
  wifi: { name: "wifi", tone: "muted", size: 23 },
  connection: { name: "cloud-offline-outline", tone: "muted", size: 23 },
  done: { name: "checkmark-circle", tone: "success", size: STATUS_ICON_SIZE },
  failed: { name: "alert-circle", tone: "danger", size: STATUS_ICON_SIZE },
  expired: { name: "time-outline", tone: "warning", size: STATUS_ICON_SIZE },
} as const;

/** Decorative: the row or control that contains it carries the status. */
export function DownloadStatusIcon({
  download,
}: Readonly<{ download?: Download }>): ReactNode {
  const { t } = useTranslation("downloads");
  const waitReason = useWaitReason();
  if (!download)
    return (
      <Icon
        name="arrow-down-circle-outline"
        size={STATUS_ICON_SIZE}
        tone="muted"
      />
    );

  const { status } = download;
  if (status !== "downloading" && status !== "paused") {
    const state = (status === "queued" && waitReason) || status;
    return <Icon {...STATUS_ICONS[state]} />;
  }
  return (
    <View aria-hidden>
      <ProgressRing
        value={getFractionDone(download)}
        label={t(`status.${status}`)}
        size={STATUS_ICON_SIZE}
        strokeWidth={2.5}
      >
        <Icon
          name={status === "paused" ? "arrow-down" : "pause"}
          size={13}
          tone="accent"
        />
      </ProgressRing>
    </View>
  );
}
