import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { SectionHeader } from "@/components/ui/section-header";
import { Text } from "@/components/ui/text";
import { usePlanEntries } from "@/hooks/plans/use-plan-entries";
import { usePlans } from "@/hooks/plans/use-plans";
import { useStudyTasks } from "@/hooks/plans/use-study-tasks";
import { useToday } from "@/hooks/use-today";
import { getPlanRoute } from "@/lib/plans/routes";
import { buildSchedule } from "@/lib/plans/schedule";
import {
  type ExamPlan,
  selectUpcomingExams,
  selectVisibleTasks,
} from "@/lib/plans/study-tasks";

import { DayHeader } from "./day-header";
import { EntryRow } from "./entry-row";
import { ExamCountdown } from "./exam-countdown";
import { ScheduleActions } from "./schedule-actions";

const MAX_VISIBLE_EXAM_COUNT = 2;
const MAX_VISIBLE_TASK_COUNT = 4;

interface NextStudyDayProps {
  plan: ExamPlan;
  onSeeAll: () => void;
}

function NextStudyDay({
  plan,
  onSeeAll,
}: Readonly<NextStudyDayProps>): ReactNode {
  const { t } = useTranslation(["plans", "common"]);
  const today = useToday();
  const entries = usePlanEntries(plan.items);
  const schedule = buildSchedule(useStudyTasks(entries), plan, today);
  const day = schedule.days.at(0);

  return (
    <View className="gap-2 p-4">
      {day && day.date !== today && (
        <Text variant="caption" tone="muted">
          {t("schedule.restDay")}
        </Text>
      )}
      {day && (
        <View className="-mt-3">
          <DayHeader day={day} />
          {selectVisibleTasks(day.tasks, MAX_VISIBLE_TASK_COUNT).map((task) => (
            <EntryRow key={task.lectureId} planId={plan.id} entry={task} />
          ))}
          {day.tasks.length > MAX_VISIBLE_TASK_COUNT && (
            <Button
              variant="plain"
              size="small"
              label={t("common:actions.seeAll")}
              onPress={onSeeAll}
            />
          )}
        </View>
      )}
      <ScheduleActions planId={plan.id} entries={entries} schedule={schedule} />
    </View>
  );
}

function UpcomingExamCard({ plan }: Readonly<{ plan: ExamPlan }>): ReactNode {
  const router = useRouter();
  const today = useToday();
  const openSchedule = (): void =>
    router.push(getPlanRoute(plan.id, "schedule"));

  return (
    <Card padded={false}>
      <ExamCountdown
        examDate={plan.examDate}
        subtitle={plan.name}
        icon="chevron-forward"
        onPress={openSchedule}
      />
      {plan.examDate > today && (
        <NextStudyDay plan={plan} onSeeAll={openSchedule} />
      )}
    </Card>
  );
}

/** The nearest exams. Renders nothing unless a plan has an exam today or later. */
export function UpcomingExams(): ReactNode {
  const { t } = useTranslation(["plans", "common"]);
  const router = useRouter();
  const plans = selectUpcomingExams(usePlans(), useToday());
  if (plans.length === 0) return null;
  const seeAllAction = {
    label: t("common:actions.seeAll"),
    onPress: () => router.navigate("/learning?tab=plans"),
  };

  return (
    <View className="gap-3 pt-1">
      <SectionHeader
        title={t("upcomingExams")}
        action={
          plans.length > MAX_VISIBLE_EXAM_COUNT ? seeAllAction : undefined
        }
      />
      {plans.slice(0, MAX_VISIBLE_EXAM_COUNT).map((plan) => (
        <UpcomingExamCard key={plan.id} plan={plan} />
      ))}
    </View>
  );
}
