import type { ReactNode } from "react";

import { type ContentTab, useContentTabs } from "@/hooks/use-content-tabs";

import { Tabs } from "./tabs";

/** Tabs followed by the selected tab's content, for the header of a list. */
export function ContentTabs({
  tabs,
}: Readonly<{ tabs: ContentTab[] }>): ReactNode {
  const { selectedTab, selectTab } = useContentTabs(tabs);

  return (
    <>
      <Tabs options={tabs} value={selectedTab.value} onChange={selectTab} />
      {selectedTab.content}
    </>
  );
}
