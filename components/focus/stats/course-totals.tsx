import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProgressBar } from "@/components/ui/progress-bar";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { useCourseLabel } from "@/hooks/focus/use-course-label";
import { useFormat } from "@/hooks/use-format";
import type { FocusSession } from "@/lib/focus/history";
import { computeCourseTotals, type CourseTotal } from "@/lib/focus/statistics";

function CourseTotalRow({
  courseId,
  durationSec,
  maxSec,
}: Readonly<CourseTotal & { maxSec: number }>): ReactNode {
  const { title, color } = useCourseLabel(courseId);
  const duration = useFormat().duration(durationSec);

  return (
    <View accessible className="gap-1">
      <View className="flex-row items-center gap-3">
        <Text className="flex-1">{title}</Text>
        <Text variant="caption" tone="muted">
          {duration}
        </Text>
      </View>
      <View aria-hidden>
        <ProgressBar value={durationSec / maxSec} label={title} color={color} />
      </View>
    </View>
  );
}

export function CourseTotals({
  sessions,
}: Readonly<{ sessions: FocusSession[] }>): ReactNode {
  const { t } = useTranslation("focus");
  const totals = computeCourseTotals(sessions);

  return (
    <View className="gap-2.5 pt-1">
      <SectionHeader title={t("stats.byCourse")} />
      {totals.map((total) => (
        <CourseTotalRow
          key={total.courseId ?? ""}
          {...total}
          maxSec={totals[0].durationSec}
        />
      ))}
    </View>
  );
}
