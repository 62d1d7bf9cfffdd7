import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useFormat } from "@/hooks/use-format";
import { useCourseProgress } from "@/hooks/use-progress";
import type { CourseSummary } from "@/lib/catalogue/course";

export function CourseProgress({
  course: { id, lectureCount },
}: Readonly<{ course: CourseSummary }>): ReactNode {
  const { t } = useTranslation("catalogue");
  const format = useFormat();
  const { completedCount, percentage } = useCourseProgress(id, lectureCount);

  return (
    <View className="gap-1.5">
      <View className="flex-row gap-3">
        <Text variant="caption" tone="muted" className="flex-1">
          {t("course.completedCount", { completedCount, lectureCount })}
        </Text>
        <Text
          variant="caption"
          weight="bold"
          tone={percentage > 0 ? "success" : "muted"}
        >
          {format.percent(percentage / 100)}
        </Text>
      </View>
      <ProgressBar
        value={percentage / 100}
        label={t("course.progress")}
        tone="success"
      />
    </View>
  );
}
