import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { Card } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { Tone } from "@/constants/theme";
import { useAccount } from "@/hooks/use-account";
import { useFormat } from "@/hooks/use-format";
import { useViewingTimeSec } from "@/hooks/use-progress";

interface SummaryCardProps {
  icon: IconName;
  tone: Tone;
  value: string;
  label: string;
}

function SummaryCard({
  icon,
  tone,
  value,
  label,
}: Readonly<SummaryCardProps>): ReactNode {
  return (
    <Card padded={false} className="flex-1 px-4 py-3">
      <View accessible className="items-start">
        <Icon name={icon} size={20} tone={tone} />
        <Text variant="heading">{value}</Text>
        <Text variant="caption" tone="muted">
          {label}
        </Text>
      </View>
    </Card>
  );
}

export function LearningSummary(): ReactNode {
  const { t } = useTranslation("learning");
  const format = useFormat();
  const viewingTimeSec = useViewingTimeSec();
  const completedCount = useStore(
    useAccount().progress.store,
    ({ byLectureId }) =>
      Object.values(byLectureId).filter((row) => row.completed).length,
  );

  return (
    <View className="flex-row gap-3 pb-3">
      <SummaryCard
        icon="time"
        tone="accent"
        value={format.duration(viewingTimeSec)}
        label={t("summary.viewingTime")}
      />
      <SummaryCard
        icon="checkmark-circle"
        tone="success"
        value={format.number(completedCount)}
        label={t("summary.completedLectures")}
      />
    </View>
  );
}
