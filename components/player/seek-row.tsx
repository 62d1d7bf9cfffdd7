import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DirectionView } from "@/components/ui/direction-view";
import { IconButton } from "@/components/ui/icon-button";
import type { Fullscreen } from "@/hooks/player/use-fullscreen";
import { useOpenLecture } from "@/hooks/player/use-lecture-navigation";
import type { Lecture } from "@/lib/catalogue/course";

import { SeekBar } from "./seek-bar";

interface SeekRowProps {
  lecture: Lecture;
  nextLecture: Lecture | undefined;
  fullscreen: Fullscreen;
  onScrubbingChange: (isScrubbing: boolean) => void;
}

export function SeekRow({
  lecture,
  nextLecture,
  fullscreen,
  onScrubbingChange,
}: Readonly<SeekRowProps>): ReactNode {
  const { t } = useTranslation("player");
  const openLecture = useOpenLecture();

  return (
    <DirectionView direction="ltr" className="flex-row items-center pe-1 ps-4">
      <SeekBar lecture={lecture} onScrubbingChange={onScrubbingChange} />
      {fullscreen.isActive && nextLecture && (
        <IconButton
          icon="play-skip-forward"
          size={20}
          tone="on-color"
          label={t("nextLecture")}
          onPress={() => openLecture(nextLecture)}
        />
      )}
      <IconButton
        icon={fullscreen.isActive ? "contract" : "expand"}
        size={20}
        tone="on-color"
        label={t(
          fullscreen.isActive
            ? "controls.exitFullscreen"
            : "controls.fullscreen",
        )}
        onPress={fullscreen.toggle}
      />
    </DirectionView>
  );
}
