import type { ReactNode } from "react";

import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import type { Download } from "@/lib/downloads/download";

import { DownloadStatusIcon, STATUS_ICON_SIZE } from "./download-status-icon";

interface DownloadStatusButtonProps {
  download?: Download;
  label: string;
  onPress: () => void;
}

export function DownloadStatusButton({
  download,
  label,
  onPress,
}: Readonly<DownloadStatusButtonProps>): ReactNode {
  return (
    <Pressable
      haptic
      aria-label={label}
      onPress={() => onPress()}
      className="size-11 items-center justify-center"
    >
      {/* Beside a course's lecture, a check mark means that it was watched. */}
      {download?.status === "done" ? (
        <Icon name="arrow-down-circle" size={STATUS_ICON_SIZE} tone="accent" />
      ) : (
        <DownloadStatusIcon download={download} />
      )}
    </Pressable>
  );
}
