import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { LectureDownloadButton } from "@/components/downloads/lecture-download-button";
import { ContentTabs } from "@/components/ui/content-tabs";
import { List } from "@/components/ui/list";
import { PageScreen } from "@/components/ui/screen";
import { usePlanEntries } from "@/hooks/plans/use-plan-entries";
import { useStudyTasks } from "@/hooks/plans/use-study-tasks";
import { type ContentTab, useContentTabs } from "@/hooks/use-content-tabs";
import { useRefreshAccount } from "@/hooks/use-refresh-account";
import { useToday } from "@/hooks/use-today";
import type { PlanEntry } from "@/lib/plans/entries";
import { buildSchedule, type StudyDay } from "@/lib/plans/schedule";
import { hasExam, type StudyTask } from "@/lib/plans/study-tasks";

import { DayHeader } from "./day-header";
import { EntryMenu } from "./entry-menu";
import { EntryRow } from "./entry-row";
import { LectureListActions } from "./lecture-list-actions";
import type { PlanProps } from "./plan-boundary";
import { PlanHeader } from "./plan-header";
import { PlanMenu } from "./plan-menu";
import { PlayPlanButton } from "./play-plan-button";
import { ScheduleActions } from "./schedule-actions";

type ListRow = PlanEntry | StudyDay<StudyTask>;

export function PlanScreen({ plan }: Readonly<PlanProps>): ReactNode {
  const { t } = useTranslation("plans");
  const refreshAccount = useRefreshAccount();
  const today = useToday();
  const entries = usePlanEntries(plan.items);
  const tasks = useStudyTasks(entries);
  const schedule = hasExam(plan) ? buildSchedule(tasks, plan, today) : null;

  const lecturesTab: ContentTab = {
    value: "lectures",
    label: t("tabs.lectures"),
    count: entries.length,
    content: <LectureListActions plan={plan} />,
  };
  const scheduleTab: ContentTab | null = schedule && {
    value: "schedule",
    label: t("tabs.schedule"),
    content: (
      <ScheduleActions planId={plan.id} entries={entries} schedule={schedule} />
    ),
  };
  const tabs = scheduleTab ? [lecturesTab, scheduleTab] : [lecturesTab];
  const { selectedTab } = useContentTabs(tabs);
  const showsSchedule = schedule && selectedTab === scheduleTab;
  const rows: ListRow[] = showsSchedule
    ? schedule.days.flatMap((day) => [day, ...day.tasks])
    : entries;

  function renderRow(row: ListRow): ReactElement {
    if ("date" in row) return <DayHeader day={row} />;
    // The keys keep a recycled row from showing another lecture's sheet.
    const trailing =
      showsSchedule && row.lecture ? (
        <LectureDownloadButton key={row.lectureId} lecture={row.lecture} />
      ) : (
        <EntryMenu key={row.lectureId} plan={plan} entry={row} />
      );
    return <EntryRow planId={plan.id} entry={row} trailing={trailing} />;
  }

  return (
    <PageScreen
      title={t("plan.title")}
      scroll={false}
      action={<PlanMenu plan={plan} />}
      footer={<PlayPlanButton planId={plan.id} entries={entries} />}
    >
      <List
        data={rows}
        keyExtractor={(row) => ("date" in row ? row.date : row.lectureId)}
        getItemType={(row) => ("date" in row ? "day" : "entry")}
        renderItem={({ item }) => renderRow(item)}
        onRefresh={refreshAccount}
        ListHeaderComponent={
          <View className="gap-3 pb-2">
            <PlanHeader plan={plan} entries={entries} />
            {scheduleTab ? <ContentTabs tabs={tabs} /> : lecturesTab.content}
          </View>
        }
      />
    </PageScreen>
  );
}
