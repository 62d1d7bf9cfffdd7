import { Image, type ImageContentFit } from "expo-image";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { MOTION_DURATION_MS } from "@/constants/theme";
import { useIsOffline } from "@/hooks/use-is-offline";

interface QuestionImageProps {
  url: string;
  contentFit: ImageContentFit;
}

function ImageAttempt({
  url,
  contentFit,
}: Readonly<QuestionImageProps>): ReactNode {
  const { t } = useTranslation("questions");
  const [hasFailed, setHasFailed] = useState(false);

  return hasFailed ? (
    <View className="flex-1 items-center justify-center gap-1 bg-fill">
      <Icon name="image-outline" size={32} tone="muted" />
      <Text variant="caption" tone="muted" align="center">
        {t("image.loadFailed")}
      </Text>
    </View>
  ) : (
    <Image
      accessible
      accessibilityLabel={t("image.label")}
      source={url}
      contentFit={contentFit}
      // The disk cache is shared between accounts and outlives a sign-out.
      cachePolicy="memory"
      // A bitmap decoded at the view's size would blur when zoomed.
      allowDownscaling={false}
      transition={MOTION_DURATION_MS}
      onError={() => setHasFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Fills its parent. A renewed URL or a restored connection loads it again. */
export function QuestionImage(props: Readonly<QuestionImageProps>): ReactNode {
  const isOffline = useIsOffline();
  return <ImageAttempt key={`${isOffline}:${props.url}`} {...props} />;
}
