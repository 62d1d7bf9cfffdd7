import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BackButton } from "@/components/ui/back-button";
import { IconButton } from "@/components/ui/icon-button";
import { LightStatusBar } from "@/components/ui/light-status-bar";
import { useThread } from "@/hooks/questions/use-questions";
import { isPermanentRefusal } from "@/lib/api/errors";

import { QuestionImage } from "./question-image";
import { ThreadFallback } from "./thread-fallback";
import { toggleZoom, ZoomableView } from "./zoomable-view";

export function ImageScreen(): ReactNode {
  const { t } = useTranslation("questions");
  const { id } = useLocalSearchParams<{ id: string }>();
  const insets = useSafeAreaInsets();
  const scale = useSharedValue(1);
  const query = useThread(id);
  const url = isPermanentRefusal(query.error) ? null : query.data?.imageUrl;

  if (!url) return <ThreadFallback query={query} />;

  return (
    <View className="flex-1 bg-video">
      <LightStatusBar />
      <ZoomableView scale={scale}>
        <QuestionImage url={url} contentFit="contain" />
      </ZoomableView>
      <View
        className="absolute end-3 start-3 flex-row justify-between"
        style={{ top: insets.top + 8 }}
      >
        <BackButton variant="overlay" />
        <IconButton
          variant="overlay"
          icon="search"
          label={t("image.zoom")}
          onPress={() => toggleZoom(scale)}
        />
      </View>
    </View>
  );
}
