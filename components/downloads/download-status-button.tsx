import type { ReactNode } from "react";

import { Pressable } from "@/components/ui/pressable";
import type { Download } from "@/lib/downloads/download";

import { DownloadStatusIcon } from "./download-status-icon";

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
      <DownloadStatusIcon download={download} />
    </Pressable>
  );
}
