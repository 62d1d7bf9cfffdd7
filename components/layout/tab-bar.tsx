import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { TabButton, type TabStyle } from "./tab-button";

const TAB_STYLES: Record<string, TabStyle> = {
  index: { icon: "home", tone: "accent" },
  browse: { icon: "compass", tone: "browse" },
  learning: { icon: "library", tone: "success" },
  focus: { icon: "timer", tone: "focus" },
  inbox: { icon: "chatbubbles", tone: "therapy" },
  schedule: { icon: "calendar", tone: "therapy" },
  profile: { icon: "person", tone: "warning" },
};

// Below this width per tab, the longest label needs more than an equal share.
const MIN_EQUAL_TAB_WIDTH = 68;

/** The stock bar gives every tab one width, which truncates six labels at 320 points. */
export function TabBar({
  state,
  descriptors,
  emitter,
  navigateToTab,
  insets,
}: Readonly<BottomTabBarProps>): ReactNode {
  const { width } = useWindowDimensions();
  const hasEqualWidth = width / state.routes.length >= MIN_EQUAL_TAB_WIDTH;
  const selectedKey = state.routes[state.index].key;

  function selectTab(routeKey: string): void {
    // The selected tab's list listens for this event to scroll to its top.
    const event = emitter.emit({
      type: "tabPress",
      target: routeKey,
      canPreventDefault: true,
    });
    if (routeKey !== selectedKey && !event.defaultPrevented) {
      navigateToTab(routeKey);
    }
  }

  return (
    <View
      className="items-center border-t border-border bg-background"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="w-full max-w-160 flex-row px-1">
        {state.routes.map(({ key, name }) => (
          <TabButton
            key={key}
            {...TAB_STYLES[name]}
            label={descriptors[key].options.title ?? name}
            badge={descriptors[key].options.tabBarBadge}
            hasEqualWidth={hasEqualWidth}
            isSelected={key === selectedKey}
            onPress={() => selectTab(key)}
          />
        ))}
      </View>
    </View>
  );
}
