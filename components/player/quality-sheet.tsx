import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { SheetProps } from "@/components/ui/bottom-sheet";
import type { IconName } from "@/components/ui/icon";
import { OptionSheet } from "@/components/ui/option-sheet";
import { usePlayback, usePlaybackSession } from "@/hooks/player/use-playback";
import { useFormat } from "@/hooks/use-format";
import { useIsOffline } from "@/hooks/use-is-offline";
import type { Lecture } from "@/lib/catalogue/course";
import {
  getLectureSizeBytes,
  type MediaQuality,
  type QualityChoice,
  STREAM_QUALITIES,
} from "@/lib/player/quality";

const ICONS: Record<QualityChoice, IconName> = {
  saved: "arrow-down-circle-outline",
  auto: "sparkles-outline",
  hd: "tv-outline",
  sd: "phone-portrait-outline",
  low: "speedometer-outline",
  audio: "headset-outline",
};

interface QualitySheetProps extends Omit<SheetProps, "title"> {
  lecture: Lecture;
}

export function QualitySheet({
  lecture,
  ...sheetProps
}: Readonly<QualitySheetProps>): ReactNode {
  const { t } = useTranslation(["player", "common"]);
  const format = useFormat();
  const isOffline = useIsOffline();
  const session = usePlaybackSession();
  const qualityChoice = usePlayback((state) => state.qualityChoice);
  const savedQuality = usePlayback((state) => state.savedQuality);

  const choices: QualityChoice[] = savedQuality
    ? [
        "saved",
        ...STREAM_QUALITIES.filter(
          (quality) => quality !== "audio" || savedQuality !== "audio",
        ),
      ]
    : [...STREAM_QUALITIES];

  function usesSavedCopy(choice: QualityChoice): boolean {
    return savedQuality !== null && (choice === "saved" || choice === "audio");
  }

  function formatSize(quality: MediaQuality): string {
    return format.size(getLectureSizeBytes(lecture, quality));
  }

  function describeCost(choice: QualityChoice): string {
    if (choice === "saved" || usesSavedCopy(choice)) return t("quality.noData");
    if (isOffline) return t("quality.needsConnection");
    if (choice === "low")
      return t("quality.sizeBelow", { size: formatSize("sd") });
    return choice === "auto"
      ? t("quality.sizeRange", { min: formatSize("sd"), max: formatSize("hd") })
      : formatSize(choice);
  }

  function describeBenefit(choice: QualityChoice): string {
    return choice === "saved"
      ? t(`quality.${savedQuality ?? "sd"}`)
      : t(`quality.benefits.${choice}`);
  }

  return (
    <OptionSheet
      {...sheetProps}
      title={t("quality.title")}
      message={t("quality.message")}
      options={choices.map((choice) => ({
        value: choice,
        icon: ICONS[choice],
        label: t(`quality.${choice}`),
        description: format.details([
          describeCost(choice),
          describeBenefit(choice),
        ]),
        disabled: isOffline && !usesSavedCopy(choice),
      }))}
      value={qualityChoice}
      onChange={session.selectQuality}
    />
  );
}
