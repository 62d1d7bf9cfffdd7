import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Notice } from "@/components/ui/notice";
import { usePlayback, usePlaybackSession } from "@/hooks/player/use-playback";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useServices } from "@/hooks/use-services";
import { isAboveLowQuality } from "@/lib/player/quality";
import { selectIsWaiting } from "@/store/playback";

export const SLOW_CONNECTION_DELAY_MS = 5000;

function DelayedNotice(): ReactNode {
  const { t } = useTranslation("player");
  const { clock } = useServices();
  const session = usePlaybackSession();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(
    () => clock.startTimer(() => setIsVisible(true), SLOW_CONNECTION_DELAY_MS),
    [clock],
  );

  if (!isVisible) return null;
  return (
    <View className="px-6 pt-3">
      <Notice
        icon="speedometer"
        message={t("slowConnection.message")}
        action={{
          label: t("slowConnection.action"),
          onPress: () => session.selectQuality("low"),
        }}
      />
    </View>
  );
}

/** Offers the lowest quality during a long wait, because a player can overestimate the link. */
export function SlowConnectionNotice(): ReactNode {
  const isOffline = useIsOffline();
  const isWaitingForStream = usePlayback(
    (state) => selectIsWaiting(state) && isAboveLowQuality(state.qualityChoice),
  );
  return isWaitingForStream && !isOffline ? <DelayedNotice /> : null;
}
