import { useRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Notice } from "@/components/ui/notice";
import { PageScreen } from "@/components/ui/screen";
import { WeekdayPicker } from "@/components/ui/weekday-picker";
import { useCountdownLabel } from "@/hooks/plans/use-countdown-label";
import { usePlanEntries } from "@/hooks/plans/use-plan-entries";
import { useStudyTasks } from "@/hooks/plans/use-study-tasks";
import { useAccount } from "@/hooks/use-account";
import { useDeferredAction } from "@/hooks/use-deferred-action";
import { useFormat } from "@/hooks/use-format";
import { useGoBack } from "@/hooks/use-go-back";
import { useToday } from "@/hooks/use-today";
import type { LocalDate } from "@/lib/calendar/local-date";
import type { PlanEntry } from "@/lib/plans/entries";
import { getPlanRoute } from "@/lib/plans/routes";
import {
  buildSchedule,
  getAverageDurationSec,
  type Schedule,
  type Task,
} from "@/lib/plans/schedule";

import { ExamDatePicker } from "./exam-date-picker";
import type { PlanProps } from "./plan-boundary";
import { ScheduleNotice } from "./schedule-notice";

interface SchedulePreviewProps {
  examDate: LocalDate;
  entries: PlanEntry[];
  schedule: Schedule<Task>;
}

function SchedulePreview({
  examDate,
  entries,
  schedule: { status, days },
}: Readonly<SchedulePreviewProps>): ReactNode {
  const { t } = useTranslation("plans");
  const format = useFormat();
  const countdownLabel = useCountdownLabel(examDate);

  if (status !== "scheduled")
    return <ScheduleNotice status={status} entries={entries} />;
  return (
    <Notice
      icon="time"
      title={countdownLabel}
      message={t("exam.preview", {
        count: days.length,
        duration: format.duration(getAverageDurationSec(days)),
      })}
    />
  );
}

export function ExamDateScreen({ plan }: Readonly<PlanProps>): ReactNode {
  const { t } = useTranslation(["plans", "common"]);
  const router = useRouter();
  const goBack = useGoBack();
  const { plans } = useAccount();
  const deferred = useDeferredAction();
  const today = useToday();
  const entries = usePlanEntries(plan.items);
  const tasks = useStudyTasks(entries);
  const [examDate, setExamDate] = useState(plan.examDate);
  const [studyWeekdays, setStudyWeekdays] = useState(plan.studyWeekdays);
  const [isRemoving, setIsRemoving] = useState(false);
  const schedule = examDate
    ? buildSchedule(tasks, { examDate, studyWeekdays }, today)
    : null;
  const isValid =
    schedule?.status === "scheduled" || schedule?.status === "noTasks";

  function saveExam(): void {
    plans.update(plan.id, { examDate, studyWeekdays });
    router.dismissTo(getPlanRoute(plan.id, "schedule"));
  }

  function removeExam(): void {
    plans.update(plan.id, { examDate: null });
    goBack();
  }

  return (
    <PageScreen
      title={t("exam.title")}
      footer={
        <>
          {schedule && !isValid && (
            <ScheduleNotice status={schedule.status} entries={entries} />
          )}
          <Button
            label={examDate ? t("common:actions.save") : t("exam.selectDate")}
            disabled={!isValid}
            onPress={saveExam}
          />
        </>
      }
    >
      <ExamDatePicker value={examDate} today={today} onChange={setExamDate} />
      <WeekdayPicker
        label={t("exam.studyDays")}
        value={studyWeekdays}
        onChange={setStudyWeekdays}
      />
      {examDate && schedule && isValid && (
        <SchedulePreview
          examDate={examDate}
          entries={entries}
          schedule={schedule}
        />
      )}
      {plan.examDate && (
        <Button
          variant="plain"
          size="small"
          tone="danger"
          label={t("exam.remove")}
          onPress={() => setIsRemoving(true)}
        />
      )}
      <ConfirmSheet
        destructive
        visible={isRemoving}
        title={t("exam.removeTitle")}
        message={t("exam.removeMessage")}
        confirmLabel={t("common:actions.remove")}
        onConfirm={() => deferred.defer(removeExam)}
        onDismissed={deferred.run}
        onClose={() => setIsRemoving(false)}
      />
    </PageScreen>
  );
}
