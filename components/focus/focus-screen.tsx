import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TabScreen } from "@/components/ui/screen";
import { Tabs } from "@/components/ui/tabs";
import { type ContentTab, useContentTabs } from "@/hooks/use-content-tabs";
import { useRefreshAccount } from "@/hooks/use-refresh-account";

import { RemindersTab } from "./reminders/reminders-tab";
import { StatsTab } from "./stats/stats-tab";
import { TimerTab } from "./timer/timer-tab";

export function FocusScreen(): ReactNode {
  const { t } = useTranslation(["focus", "common"]);
  const refreshAccount = useRefreshAccount();
  const tabs: ContentTab[] = [
    { value: "timer", label: t("tabs.timer"), content: <TimerTab /> },
    { value: "stats", label: t("tabs.stats"), content: <StatsTab /> },
    {
      value: "reminders",
      label: t("tabs.reminders"),
      content: <RemindersTab />,
    },
  ];
  const { selectedTab, selectTab } = useContentTabs(tabs);

  return (
    <TabScreen
      title={t("common:tabs.focus")}
      onRefresh={refreshAccount}
      header={
        <Tabs options={tabs} value={selectedTab.value} onChange={selectTab} />
      }
    >
      {selectedTab.content}
    </TabScreen>
  );
}
