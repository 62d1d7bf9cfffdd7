import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useFormat } from "@/hooks/use-format";

interface HoldCountdownProps {
  remainingSec: number;
  durationSec: number;
}

const WARNING_THRESHOLD_SEC = 60;

export function HoldCountdown({
  remainingSec,
  durationSec,
}: Readonly<HoldCountdownProps>): ReactNode {
  const { t } = useTranslation("therapy");
  const format = useFormat();
  const tone = remainingSec > WARNING_THRESHOLD_SEC ? "therapy" : "warning";

  return (
    <View className="gap-2.5 rounded-2xl bg-therapy-soft p-4">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text weight="semibold">{t("hold.title")}</Text>
          <Text variant="caption">{t("hold.message")}</Text>
        </View>
        <Text
          role="timer"
          variant="heading"
          tone={tone}
          style={{ fontVariant: ["tabular-nums"] }}
        >
          {format.clock(remainingSec)}
        </Text>
      </View>
      <ProgressBar
        value={remainingSec / durationSec}
        label={t("hold.remaining")}
        tone={tone}
      />
    </View>
  );
}
