import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OptionSheet } from "@/components/ui/option-sheet";
import type { Language } from "@/constants/preferences";
import { usePlayerSettings } from "@/hooks/player/use-playback";
import { useAccount } from "@/hooks/use-account";
import { useFormat } from "@/hooks/use-format";
import type { Lecture } from "@/lib/catalogue/course";
import type { Transcript } from "@/lib/transcripts/transcript";

import { QualitySheet } from "./quality-sheet";

export type PlayerSheetName = "speed" | "quality" | "captions";

const RATES = [0.75, 1, 1.25, 1.5, 1.75, 2];

interface PlayerSheetsProps {
  lecture: Lecture;
  transcripts: Transcript[];
  transcript: Transcript | undefined;
  openSheet: PlayerSheetName | null;
  onClose: () => void;
}

export function PlayerSheets({
  lecture,
  transcripts,
  transcript,
  openSheet,
  onClose,
}: Readonly<PlayerSheetsProps>): ReactNode {
  const { t } = useTranslation(["player", "common"]);
  const format = useFormat();
  const { settings } = useAccount().player;
  const rate = usePlayerSettings((state) => state.rate);
  const showsCaptions = usePlayerSettings((state) => state.showsCaptions);

  return (
    <>
      <OptionSheet
        visible={openSheet === "speed"}
        onClose={onClose}
        title={t("speed.title")}
        options={RATES.map((value) => ({
          value,
          label:
            value === 1
              ? t("speed.normal")
              : t("speed.value", { rate: format.number(value) }),
        }))}
        value={rate}
        onChange={(value) => settings.setState({ rate: value })}
      />
      <QualitySheet
        visible={openSheet === "quality"}
        onClose={onClose}
        lecture={lecture}
      />
      <OptionSheet<Language | "off">
        visible={openSheet === "captions"}
        onClose={onClose}
        title={t("captions.title")}
        options={[
          { value: "off", label: t("captions.off") },
          ...transcripts.map(({ language }) => ({
            value: language,
            label: t(`common:languages.${language}`),
          })),
        ]}
        value={showsCaptions && transcript ? transcript.language : "off"}
        onChange={(value) =>
          settings.setState(
            value === "off"
              ? { showsCaptions: false }
              : { showsCaptions: true, transcriptLanguage: value },
          )
        }
      />
    </>
  );
}
