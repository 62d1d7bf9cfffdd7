import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "@/components/ui/text";
import { LANGUAGE_DIRECTIONS } from "@/constants/preferences";
import { usePlayback, usePlayerSettings } from "@/hooks/player/use-playback";
import { getCaptionText, type Transcript } from "@/lib/transcripts/transcript";

const BOTTOM_MARGIN = 8;
const SEEK_ROW_HEIGHT = 36;

interface CaptionOverlayProps {
  transcript: Transcript;
  isFullscreen: boolean;
  isAboveControls: boolean;
}

export function CaptionOverlay({
  transcript,
  isFullscreen,
  isAboveControls,
}: Readonly<CaptionOverlayProps>): ReactNode {
  const insets = useSafeAreaInsets();
  const showsCaptions = usePlayerSettings((state) => state.showsCaptions);
  const text = usePlayback(({ positionSec }) =>
    showsCaptions ? getCaptionText(transcript.cues, positionSec) : "",
  );
  if (!text) return null;

  return (
    <View
      testID="caption"
      className="absolute max-w-[92%] self-center overflow-hidden rounded-md px-2"
      style={{
        pointerEvents: "none",
        bottom:
          (isAboveControls ? SEEK_ROW_HEIGHT : BOTTOM_MARGIN) +
          (isFullscreen ? insets.bottom : 0),
      }}
    >
      <View className="absolute inset-0 bg-video opacity-80" />
      <Text
        variant={isFullscreen ? "section" : "caption"}
        weight="medium"
        tone="on-color"
        align="center"
        direction={LANGUAGE_DIRECTIONS[transcript.language]}
        maxFontSizeMultiplier={isAboveControls ? 1 : 1.5}
        numberOfLines={isAboveControls ? 2 : undefined}
      >
        {text}
      </Text>
    </View>
  );
}
