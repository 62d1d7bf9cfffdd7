import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useFormat } from "@/hooks/use-format";
import { HOLD_DURATION_SEC } from "@/lib/therapy/booking";

export function HoldCountdown({
  remainingSec,
}: Readonly<{ remainingSec: number }>): ReactNode {
  const { t } = useTranslation("therapy");
  const format = useFormat();
  const tone = remainingSec > 60 ? "therapy" : "warning";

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
        value={remainingSec / HOLD_DURATION_SEC}
        label={t("hold.remaining")}
        tone={tone}
      />
    </View>
  );
}
