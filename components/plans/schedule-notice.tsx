import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ButtonAction } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { type PlanEntry, summarizeEntries } from "@/lib/plans/entries";
import type { ScheduleStatus } from "@/lib/plans/schedule";

interface ScheduleNoticeProps {
  status: ScheduleStatus;
  entries: PlanEntry[];
  /** Offered when another date or weekday would produce a schedule. */
  editAction?: ButtonAction;
}

const NOTICES = {
  examPassed: { tone: "warning", icon: "calendar" },
  noStudyDays: { tone: "warning", icon: "calendar" },
  examToday: { tone: "accent", icon: "school" },
  finished: { tone: "success", icon: "checkmark-circle" },
  noLectures: { tone: "accent", icon: "list" },
  unloaded: { tone: "accent", icon: "cloud-outline" },
} as const;

function getReason(
  status: ScheduleStatus,
  entries: PlanEntry[],
): keyof typeof NOTICES | null {
  if (status !== "scheduled" && status !== "noTasks") return status;
  if (entries.some((entry) => entry.status === "unloaded")) return "unloaded";
  if (status === "scheduled") return null;
  return summarizeEntries(entries).lectureCount > 0 ? "finished" : "noLectures";
}

/** Says why a schedule is empty or incomplete, and renders nothing otherwise. */
export function ScheduleNotice({
  status,
  entries,
  editAction,
}: Readonly<ScheduleNoticeProps>): ReactNode {
  const { t } = useTranslation("plans");
  const reason = getReason(status, entries);
  if (!reason) return null;
  const notice = NOTICES[reason];

  return (
    <Notice
      {...notice}
      title={t(`schedule.${reason}.title`)}
      message={t(`schedule.${reason}.message`)}
      action={notice.tone === "warning" ? editAction : undefined}
    />
  );
}
