import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useFormat } from "@/hooks/use-format";
import { type PlanEntry, summarizeEntries } from "@/lib/plans/entries";

export function PlanProgress({
  entries,
}: Readonly<{ entries: PlanEntry[] }>): ReactNode {
  const { t } = useTranslation(["plans", "catalogue"]);
  const format = useFormat();
  const { lectureCount, completedCount, remainingSec } =
    summarizeEntries(entries);
  if (lectureCount === 0) return null;
  const isFinished = completedCount === lectureCount;

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" tone="muted">
          {t("catalogue:course.completedCount", {
            completedCount,
            lectureCount,
          })}
        </Text>
        <Text
          variant="caption"
          weight="semibold"
          tone={isFinished ? "success" : "muted"}
        >
          {isFinished
            ? t("plan.finished")
            : t("catalogue:timeLeft", {
                duration: format.duration(remainingSec),
              })}
        </Text>
      </View>
      <ProgressBar
        value={completedCount / lectureCount}
        label={t("plan.progress")}
        tone="success"
      />
    </View>
  );
}
