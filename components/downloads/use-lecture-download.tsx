import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/ui/toast";
import { useDownload, useWaitReason } from "@/hooks/downloads/use-downloads";
import { useAccount } from "@/hooks/use-account";
import { useFormat } from "@/hooks/use-format";
import type { Lecture } from "@/lib/catalogue/course";
import type { Download } from "@/lib/downloads/download";

import { useDownloadSheet } from "./download-sheet";
import { SaveLecturesSheet } from "./save-lectures-sheet";

interface LectureDownload {
  download: Download | undefined;
  /** Saves the lecture, or opens the sheet of its download. */
  handlePress: () => void;
  sheets: ReactNode;
}

export function useLectureDownload(lecture: Lecture): LectureDownload {
  const { t } = useTranslation("downloads");
  const format = useFormat();
  const { downloads } = useAccount();
  const download = useDownload(lecture.id);
  const waitReason = useWaitReason();
  const { downloadSheet, openDownloadSheet } = useDownloadSheet();
  const [isSaveSheetVisible, setIsSaveSheetVisible] = useState(false);

  function handlePress(): void {
    if (download) return openDownloadSheet(download);
    const shortage = downloads.enqueue([lecture]);
    // The sheet gives the reason and offers the smaller qualities.
    if (shortage) setIsSaveSheetVisible(true);
    else if (waitReason) showToast(t(`reason.${waitReason}`), "info");
  }

  return {
    download,
    handlePress,
    sheets: (
      <>
        {downloadSheet}
        <SaveLecturesSheet
          visible={isSaveSheetVisible}
          onClose={() => setIsSaveSheetVisible(false)}
          title={format.localize(lecture, "title")}
          lectures={[lecture]}
        />
      </>
    ),
  };
}
