import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { SummaryCard } from "@/components/ui/summary-card";
import { useAccount } from "@/hooks/use-account";
import { useFormat } from "@/hooks/use-format";
import { useViewingTimeSec } from "@/hooks/use-progress";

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
