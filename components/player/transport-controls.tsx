import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DirectionView } from "@/components/ui/direction-view";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { usePlayback, usePlaybackSession } from "@/hooks/player/use-playback";
import { selectIsWaiting } from "@/store/playback";

import { BufferingIndicator } from "./buffering-indicator";
import { SKIP_SEC, SkipButton } from "./skip-button";

export function TransportControls({
  onInteraction,
}: Readonly<{ onInteraction: () => void }>): ReactNode {
  const { t } = useTranslation("player");
  const session = usePlaybackSession();
  const isPlaying = usePlayback((state) => state.isPlaying);
  const isWaiting = usePlayback(selectIsWaiting);

  function togglePlaying(): void {
    onInteraction();
    if (isPlaying) session.pause();
    else session.play();
  }

  function skipBy(offsetSec: number): void {
    onInteraction();
    session.seekBy(offsetSec);
  }

  return (
    <DirectionView
      direction="ltr"
      className="my-auto flex-row items-center gap-7 self-center"
    >
      <SkipButton offsetSec={-SKIP_SEC} onPress={skipBy} />
      <Pressable
        aria-label={t(isPlaying ? "controls.pause" : "controls.play")}
        aria-busy={isWaiting}
        onPress={togglePlaying}
        className="size-16 items-center justify-center rounded-full bg-glass"
      >
        {isWaiting ? (
          <BufferingIndicator />
        ) : (
          <View className={isPlaying ? "ps-0" : "ps-1"}>
            <Icon
              name={isPlaying ? "pause" : "play"}
              size={32}
              tone="on-color"
            />
          </View>
        )}
      </Pressable>
      <SkipButton offsetSec={SKIP_SEC} onPress={skipBy} />
    </DirectionView>
  );
}
