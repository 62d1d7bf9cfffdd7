import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactNode } from "react";

export interface ContentTab {
  value: string;
  label: string;
  count?: number;
  content: ReactNode;
}

interface ContentTabs {
  selectedTab: ContentTab;
  selectTab(value: string): void;
}

/** Keeps the selection in the route's `tab` parameter, so that a link can open any tab. */
export function useContentTabs(tabs: ContentTab[]): ContentTabs {
  const router = useRouter();
  const { tab } = useLocalSearchParams<{ tab?: string }>();

  return {
    selectedTab: tabs.find(({ value }) => value === tab) ?? tabs[0],
    selectTab: (value) => router.setParams({ tab: value }),
  };
}
