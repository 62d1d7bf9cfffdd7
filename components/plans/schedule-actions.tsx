import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SaveLecturesButton } from "@/components/downloads/save-lectures-button";
import type { PlanEntry } from "@/lib/plans/entries";
import { getPlanEditorRoute } from "@/lib/plans/routes";
import type { Schedule } from "@/lib/plans/schedule";
import {
  SAVED_DAY_COUNT,
  selectLecturesToSave,
  type StudyTask,
} from "@/lib/plans/study-tasks";

import { ScheduleNotice } from "./schedule-notice";

interface ScheduleActionsProps {
  planId: string;
  entries: PlanEntry[];
  schedule: Schedule<StudyTask>;
}

/** The action that saves the coming days, or the reason why nothing is scheduled. */
export function ScheduleActions({
  planId,
  entries,
  schedule,
}: Readonly<ScheduleActionsProps>): ReactNode {
  const { t } = useTranslation("plans");
  const router = useRouter();

  return (
    <>
      <ScheduleNotice
        status={schedule.status}
        entries={entries}
        editAction={{
          label: t("exam.change"),
          onPress: () => router.push(getPlanEditorRoute(planId, "exam")),
        }}
      />
      <SaveLecturesButton
        label={t("schedule.save", { dayCount: SAVED_DAY_COUNT })}
        lectures={selectLecturesToSave(schedule)}
      />
    </>
  );
}
