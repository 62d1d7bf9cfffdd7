import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAccount } from "@/hooks/use-account";
import { useFormat } from "@/hooks/use-format";
import type { Lecture } from "@/lib/catalogue/course";

import { DownloadStatusButton } from "./download-status-button";
import { useLectureDownload } from "./use-lecture-download";

export function LectureDownloadButton({
  lecture,
}: Readonly<{ lecture: Lecture }>): ReactNode {
  const { t } = useTranslation("downloads");
  const format = useFormat();
  const { downloads } = useAccount();
  const { download, handlePress, sheets } = useLectureDownload(lecture);
  const title = format.localize(lecture, "title");
  const isDownloading = download?.status === "downloading";

  function getLabel(): string {
    if (!download) return t("actions.saveLecture", { title });
    if (isDownloading) return t("actions.pauseLecture", { title });
    return format.list([
      t(`status.${download.status}`),
      t("actions.options", { title }),
    ]);
  }

  return (
    <>
      <DownloadStatusButton
        download={download}
        label={getLabel()}
        onPress={
          isDownloading ? () => downloads.pause([lecture.id]) : handlePress
        }
      />
      {sheets}
    </>
  );
}
