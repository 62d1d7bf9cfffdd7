import { useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { preventLineBreaks } from "@/components/ui/prevent-line-breaks";
import {
  useDownloadLectures,
  useDownloadSettings,
  useSaveableLectures,
} from "@/hooks/downloads/use-downloads";
import { useFormat } from "@/hooks/use-format";
import type { Lecture } from "@/lib/catalogue/course";
import { isComplete } from "@/lib/downloads/download";
import { MANAGE_DOWNLOADS_ROUTE } from "@/lib/downloads/routes";
import { getTotalSizeBytes } from "@/lib/downloads/space";

import { SaveLecturesSheet } from "./save-lectures-sheet";

interface SaveLecturesButtonProps {
  label: string;
  lectures: Lecture[];
  className?: string;
}

/** Offers the lectures that are not saved yet, then shows how many have arrived. */
export function SaveLecturesButton({
  label,
  lectures,
  className,
}: Readonly<SaveLecturesButtonProps>): ReactNode {
  const { t } = useTranslation("downloads");
  const format = useFormat();
  const router = useRouter();
  const { quality } = useDownloadSettings();
  const saveableLectures = useSaveableLectures(lectures);
  const lectureIds = new Set(lectures.map(({ id }) => id));
  const savedCount = useDownloadLectures(
    (download) => isComplete(download) && lectureIds.has(download.lecture.id),
  ).length;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (lectures.length === 0) return null;

  const isSaved = savedCount === lectureIds.size;
  const size = format.size(getTotalSizeBytes(saveableLectures, quality));

  return (
    <>
      {saveableLectures.length > 0 ? (
        <Button
          variant="tinted"
          size="small"
          icon="arrow-down-circle-outline"
          label={format.details([label, preventLineBreaks(size)])}
          onPress={() => setIsSheetVisible(true)}
          className={className}
        />
      ) : (
        <Button
          variant="tinted"
          size="small"
          tone={isSaved ? "success" : "accent"}
          icon={isSaved ? "checkmark-circle" : "hourglass-outline"}
          label={
            isSaved
              ? t("save.complete")
              : t("save.progress", { done: savedCount, total: lectureIds.size })
          }
          onPress={() => router.push(MANAGE_DOWNLOADS_ROUTE)}
          className={className}
        />
      )}
      <SaveLecturesSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={label}
        lectures={lectures}
      />
    </>
  );
}
