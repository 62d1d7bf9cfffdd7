import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Pressable } from "@/components/ui/pressable";
import { usePlayback } from "@/hooks/player/use-playback";
import { selectIsWaiting } from "@/store/playback";

import { BufferingIndicator } from "./buffering-indicator";

/** Covers the video while the controls are hidden. */
export function ShowControlsButton({
  onPress,
}: Readonly<{ onPress: () => void }>): ReactNode {
  const { t } = useTranslation("player");
  const isWaiting = usePlayback(selectIsWaiting);

  return (
    <Pressable
      testID="show-controls"
      aria-label={t("controls.show")}
      aria-busy={isWaiting}
      onPress={onPress}
      className="absolute inset-0 items-center justify-center"
    >
      {isWaiting && (
        <View className="size-16 items-center justify-center rounded-full bg-scrim">
          <BufferingIndicator />
        </View>
      )}
    </Pressable>
  );
}
