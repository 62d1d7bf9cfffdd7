import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { useCountdownLabel } from "@/hooks/plans/use-countdown-label";
import { usePlanEntries } from "@/hooks/plans/use-plan-entries";
import { useFormat } from "@/hooks/use-format";
import { useToday } from "@/hooks/use-today";
import type { LocalDate } from "@/lib/calendar/local-date";
import { getGradient } from "@/lib/gradient";
import { listCourses } from "@/lib/plans/entries";
import { getPlanRoute } from "@/lib/plans/routes";

import type { PlanProps } from "./plan-boundary";
import { PlanProgress } from "./plan-progress";

function ExamPill({ examDate }: Readonly<{ examDate: LocalDate }>): ReactNode {
  const today = useToday();
  return (
    <Pill
      icon="calendar"
      tone={examDate < today ? "neutral" : "accent"}
      label={useCountdownLabel(examDate)}
    />
  );
}

export function PlanCard({ plan }: Readonly<PlanProps>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const router = useRouter();
  const entries = usePlanEntries(plan.items);
  const courseTitles = listCourses(entries).map((course) =>
    format.localize(course, "title"),
  );

  return (
    <Card
      edgeColor={getGradient(plan.items.at(0)?.courseId ?? plan.id)[0]}
      onPress={() => router.push(getPlanRoute(plan.id))}
      className="gap-2.5"
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="label" numberOfLines={2}>
            {plan.name}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {format.list(courseTitles) ||
              t("lectureCount", { count: entries.length })}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </View>
      {plan.examDate && <ExamPill examDate={plan.examDate} />}
      <PlanProgress entries={entries} />
    </Card>
  );
}
