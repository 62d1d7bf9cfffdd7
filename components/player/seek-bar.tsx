import Slider from "@react-native-community/slider";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { NoteMarkers } from "@/components/notes/note-markers";
import { Text } from "@/components/ui/text";
import { THEME_COLORS } from "@/constants/theme";
import { usePlayback, usePlaybackSession } from "@/hooks/player/use-playback";
import { useFormat } from "@/hooks/use-format";
import type { Lecture } from "@/lib/catalogue/course";

import { SKIP_SEC } from "./skip-button";

// The background is dark in both themes.
const COLORS = THEME_COLORS.dark;
const THUMB_SIZE = 16;
const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface SeekBarProps {
  lecture: Lecture;
  onScrubbingChange: (isScrubbing: boolean) => void;
}

function TimeLabel({ children }: Readonly<{ children: string }>): ReactNode {
  return (
    <Text
      aria-hidden
      variant="micro"
      tone="on-color"
      align="center"
      maxFontSizeMultiplier={1.4}
      className="min-w-8"
    >
      {children}
    </Text>
  );
}

export function SeekBar({
  lecture,
  onScrubbingChange,
}: Readonly<SeekBarProps>): ReactNode {
  const { t } = useTranslation("player");
  const format = useFormat();
  const session = usePlaybackSession();
  const positionSec = usePlayback((state) => Math.floor(state.positionSec));
  // The slider's value stays fixed during a drag; a new one would move the thumb.
  const [drag, setDrag] = useState<{ startSec: number; targetSec: number }>();
  const position = format.clock(drag?.targetSec ?? positionSec);
  const duration = format.clock(lecture.durationSec);

  function startDrag(): void {
    setDrag({ startSec: positionSec, targetSec: positionSec });
    onScrubbingChange(true);
  }

  function completeDrag(targetSec: number): void {
    session.seekTo(Math.round(targetSec));
    setDrag(undefined);
    onScrubbingChange(false);
  }

  return (
    <>
      <TimeLabel>{position}</TimeLabel>
      {/* The system's slider would announce a percentage and step by minutes. */}
      <View
        accessible
        role="slider"
        aria-label={t("controls.position")}
        aria-valuemin={0}
        aria-valuemax={lecture.durationSec}
        aria-valuenow={positionSec}
        aria-valuetext={t("controls.positionValue", { position, duration })}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          session.seekBy(
            nativeEvent.actionName === "increment" ? SKIP_SEC : -SKIP_SEC,
          )
        }
        className="mx-1.5 flex-1"
      >
        <View aria-hidden>
          <Slider
            testID="seek-slider"
            tapToSeek
            style={{ height: 44 }}
            maximumValue={lecture.durationSec}
            value={drag?.startSec ?? positionSec}
            thumbSize={THUMB_SIZE}
            thumbTintColor={COLORS["on-color"]}
            minimumTrackTintColor={COLORS.accent}
            maximumTrackTintColor={COLORS.muted}
            onSlidingStart={startDrag}
            onValueChange={(targetSec) =>
              setDrag((current) => current && { ...current, targetSec })
            }
            onSlidingComplete={completeDrag}
          />
          <NoteMarkers lecture={lecture} thumbSize={THUMB_SIZE} />
        </View>
      </View>
      <TimeLabel>{duration}</TimeLabel>
    </>
  );
}
