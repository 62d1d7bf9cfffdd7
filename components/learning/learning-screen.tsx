import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TabScreen } from "@/components/ui/screen";
import { Tabs } from "@/components/ui/tabs";
import { type ContentTab, useContentTabs } from "@/hooks/use-content-tabs";
import { useEnrolledCourses } from "@/hooks/use-course";

import { EnrolledCourseList } from "./enrolled-course-list";

export function LearningScreen(): ReactNode {
  const { t } = useTranslation(["learning", "common"]);
  const courseCount = useEnrolledCourses().data?.length;
  // A tab's content fills the screen and scrolls itself.
  const tabs: ContentTab[] = [
    {
      value: "courses",
      label: t("tabs.courses"),
      count: courseCount,
      content: <EnrolledCourseList />,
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
