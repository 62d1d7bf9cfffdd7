import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import type { Fullscreen } from "@/hooks/player/use-fullscreen";
import { usePlayback, usePlayerSettings } from "@/hooks/player/use-playback";
import { useFormat } from "@/hooks/use-format";
import { useGoBack } from "@/hooks/use-go-back";
import type { Lecture } from "@/lib/catalogue/course";
import { selectIsAudioOnly } from "@/store/playback";

import type { PlayerSheetName } from "./player-sheets";

interface TopBarProps {
  lecture: Lecture;
  fullscreen: Fullscreen;
  hasCaptions: boolean;
  onOpenSheet: (name: PlayerSheetName) => void;
}

export function TopBar({
  lecture,
  fullscreen,
  hasCaptions,
  onOpenSheet,
}: Readonly<TopBarProps>): ReactNode {
  const { t } = useTranslation("player");
  const format = useFormat();
  const closePlayer = useGoBack();
  const rate = usePlayerSettings((settings) => settings.rate);
  const showsCaptions = usePlayerSettings((settings) => settings.showsCaptions);
  const isAudioOnly = usePlayback(selectIsAudioOnly);
  const failure = usePlayback((state) => state.failure);
  const rateLabel = t("speed.value", { rate: format.number(rate) });

  return (
    <View className="flex-row items-center px-1 pt-0.5">
      <IconButton
        icon="chevron-down"
        tone="on-color"
        label={t("controls.close")}
        onPress={closePlayer}
      />
      <View className="flex-1 flex-row items-center gap-1.5">
        {isAudioOnly && !failure && (
          <Icon name="headset" size={16} tone="on-color" />
        )}
        <Text
          variant={fullscreen.isActive ? "label" : "caption"}
          weight="semibold"
          tone="on-color"
          numberOfLines={1}
          className="flex-1"
        >
          {fullscreen.isActive
            ? format.localize(lecture, "title")
            : isAudioOnly && !failure && t("quality.audio")}
        </Text>
      </View>
      {!failure && (
        <Pressable
          aria-label={t("speed.button", { rate: rateLabel })}
          onPress={() => onOpenSheet("speed")}
          className="min-h-11 min-w-11 items-center justify-center px-1"
        >
          <Text weight="bold" tone="on-color" maxFontSizeMultiplier={1.4}>
            {rateLabel}
          </Text>
        </Pressable>
      )}
      {!failure && hasCaptions && (
        <IconButton
          icon={showsCaptions ? "chatbox-ellipses" : "chatbox-ellipses-outline"}
          size={22}
          tone="on-color"
          label={t("captions.title")}
          onPress={() => onOpenSheet("captions")}
        />
      )}
      {(!failure || failure === "error") && (
        <IconButton
          icon="settings-outline"
          size={22}
          tone="on-color"
          label={t("quality.title")}
          onPress={() => onOpenSheet("quality")}
        />
      )}
    </View>
  );
}
