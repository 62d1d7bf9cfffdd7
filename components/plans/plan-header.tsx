import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CourseFact } from "@/components/course/course-fact";
import { ActionCard } from "@/components/ui/action-card";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { usePlanGroups } from "@/hooks/plans/use-plans";
import { useFormat } from "@/hooks/use-format";
import { formatWeekdays, isEveryDay } from "@/lib/calendar/weekday";
import type { PlanEntry } from "@/lib/plans/entries";
import { getPlanEditorRoute } from "@/lib/plans/routes";

import { ExamCountdown } from "./exam-countdown";
import type { PlanProps } from "./plan-boundary";
import { PlanProgress } from "./plan-progress";

export function PlanHeader({
  plan,
  entries,
}: Readonly<PlanProps & { entries: PlanEntry[] }>): ReactNode {
  const { t } = useTranslation("plans");
  const format = useFormat();
  const router = useRouter();
  const group = usePlanGroups().find(({ id }) => id === plan.groupId);

  const editExam = (): void => router.push(getPlanEditorRoute(plan.id, "exam"));

  return (
    <View className="gap-4">
      <View className="gap-2">
        <View>
          {group && <CourseFact icon="folder-outline" label={group.name} />}
          <Text role="heading" variant="heading">
            {plan.name}
          </Text>
        </View>
        <PlanProgress entries={entries} />
      </View>
      {plan.examDate && (
        <Card padded={false}>
          <ExamCountdown
            examDate={plan.examDate}
            subtitle={
              isEveryDay(plan.studyWeekdays)
                ? t("exam.everyDay")
                : t("exam.someDays", {
                    weekdays: formatWeekdays(plan.studyWeekdays, format),
                  })
            }
            icon="create-outline"
            onPress={editExam}
          />
        </Card>
      )}
      {!plan.examDate && entries.length > 0 && (
        <ActionCard
          icon="calendar"
          color="indigo"
          title={t("exam.promptTitle")}
          subtitle={t("exam.promptMessage")}
          onPress={editExam}
        />
      )}
    </View>
  );
}
