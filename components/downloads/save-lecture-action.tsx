import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { LectureActionProps } from "@/components/player/lecture-action-props";
import { ActionTile } from "@/components/ui/action-tile";
import { useDownloadDescription } from "@/hooks/downloads/use-download-description";
import { useFormat } from "@/hooks/use-format";
import { type Download, getFractionDone } from "@/lib/downloads/download";

import { useLectureDownload } from "./use-lecture-download";

const TILE_STYLES = {
  queued: { icon: "hourglass-outline", tone: "accent" },
  downloading: { icon: "arrow-down", tone: "accent" },
  paused: { icon: "pause", tone: "accent" },
  done: { icon: "checkmark-circle", tone: "accent" },
  failed: { icon: "alert-circle", tone: "danger" },
  expired: { icon: "time-outline", tone: "warning" },
} as const;

function DownloadTile({
  download,
  onPress,
}: Readonly<{ download: Download; onPress: () => void }>): ReactNode {
  const { t } = useTranslation("downloads");
  const format = useFormat();
  const { label } = useDownloadDescription(download);
  const percent = format.percent(getFractionDone(download));

  return (
    <ActionTile
      {...TILE_STYLES[download.status]}
      label={
        download.status === "downloading"
          ? t("status.percent", { percent })
          : label
      }
      onPress={onPress}
    />
  );
}

export function SaveLectureAction({
  lecture,
}: Readonly<LectureActionProps>): ReactNode {
  const { t } = useTranslation("player");
  const { download, handlePress, sheets } = useLectureDownload(lecture);

  return (
    <>
      {download ? (
        <DownloadTile download={download} onPress={handlePress} />
      ) : (
        <ActionTile
          icon="arrow-down-circle-outline"
          label={t("actions.save")}
          onPress={handlePress}
        />
      )}
      {sheets}
    </>
  );
}
