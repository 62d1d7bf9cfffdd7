import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { usePlaybackSession } from "@/hooks/player/use-playback";
import { getCourseRoute } from "@/lib/catalogue/routes";
import type { PlaybackFailure } from "@/store/playback";

const ICONS: Record<PlaybackFailure, IconName> = {
  locked: "lock-closed",
  offline: "cloud-offline",
  licenceExpired: "time",
  error: "alert-circle",
};

export function FailurePanel({
  failure,
  courseId,
}: Readonly<{ failure: PlaybackFailure; courseId: string }>): ReactNode {
  const { t } = useTranslation(["player", "common"]);
  const router = useRouter();
  const session = usePlaybackSession();

  return (
    <View className="grow items-center justify-center gap-3 px-6 pb-7">
      <View role="alert" className="max-w-80 items-center gap-0.5">
        <View className="flex-row items-center gap-2">
          <Icon name={ICONS[failure]} size={20} tone="on-color" />
          <Text variant="section" tone="on-color" className="shrink">
            {t(`failures.${failure}.title`)}
          </Text>
        </View>
        <Text variant="caption" tone="on-color" align="center">
          {t(`failures.${failure}.message`)}
        </Text>
      </View>
      {failure === "locked" ? (
        <Button
          size="small"
          label={t("viewCourse")}
          onPress={() => router.dismissTo(getCourseRoute(courseId))}
        />
      ) : (
        <Button
          size="small"
          icon="refresh"
          label={t("common:actions.retry")}
          onPress={session.play}
        />
      )}
    </View>
  );
}
