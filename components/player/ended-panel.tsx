import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useOpenLecture } from "@/hooks/player/use-lecture-navigation";
import { usePlaybackSession } from "@/hooks/player/use-playback";
import type { Lecture } from "@/lib/catalogue/course";

export function EndedPanel({
  nextLecture,
}: Readonly<{ nextLecture: Lecture | undefined }>): ReactNode {
  const { t } = useTranslation("player");
  const session = usePlaybackSession();
  const openLecture = useOpenLecture();

  return (
    <View className="grow items-center justify-center gap-3 px-4">
      <Text role="alert" variant="section" tone="on-color" align="center">
        {t("ended.title")}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-2">
        <Button
          size="small"
          variant="tinted"
          icon="refresh"
          label={t("ended.replay")}
          onPress={session.play}
        />
        {nextLecture && (
          <Button
            size="small"
            icon="play-skip-forward"
            label={t("nextLecture")}
            onPress={() => openLecture(nextLecture)}
          />
        )}
      </View>
    </View>
  );
}
