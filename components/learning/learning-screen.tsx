import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DownloadList } from "@/components/downloads/download-list";
import { PlanList } from "@/components/plans/plan-list";
import { TabScreen } from "@/components/ui/screen";
import { Tabs } from "@/components/ui/tabs";
import { useDownloadCount } from "@/hooks/downloads/use-downloads";
import { usePlans } from "@/hooks/plans/use-plans";
import { type ContentTab, useContentTabs } from "@/hooks/use-content-tabs";
import { useEnrolledCourses } from "@/hooks/use-course";

import { EnrolledCourseList } from "./enrolled-course-list";

export function LearningScreen(): ReactNode {
  const { t } = useTranslation(["learning", "common", "downloads", "plans"]);
  const courseCount = useEnrolledCourses().data?.length;
  const planCount = usePlans().length;
  const downloadCount = useDownloadCount();
  // A tab's content fills the screen and scrolls itself.
  const tabs: ContentTab[] = [
    {
      value: "courses",
      label: t("tabs.courses"),
      count: courseCount,
      content: <EnrolledCourseList />,
    },
    {
      value: "plans",
      label: t("plans:title"),
      count: planCount,
      content: <PlanList />,
    },
    {
      value: "downloads",
      label: t("downloads:title"),
      count: downloadCount,
      content: <DownloadList />,
    },
  ];
  const { selectedTab, selectTab } = useContentTabs(tabs);

  return (
    <TabScreen
      title={t("common:tabs.learning")}
      scroll={false}
      header={
        <Tabs options={tabs} value={selectedTab.value} onChange={selectTab} />
      }
    >
      {selectedTab.content}
    </TabScreen>
  );
}
