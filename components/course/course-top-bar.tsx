import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BackButton } from "@/components/ui/back-button";
import { LightStatusBar } from "@/components/ui/light-status-bar";
import { PageTitle } from "@/components/ui/page-title";
import { MOTION_DURATION_MS } from "@/constants/theme";

interface CourseTopBarProps {
  title: string;
  /** Transparent over the cover until this is true; then solid, with the title. */
  isCollapsed: boolean;
}

export function CourseTopBar({
  title,
  isCollapsed,
}: Readonly<CourseTopBarProps>): ReactNode {
  const insets = useSafeAreaInsets();
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isCollapsed ? 1 : 0, { duration: MOTION_DURATION_MS }),
  }));

  return (
    <View
      className="absolute top-0 z-10 w-full"
      style={{ paddingTop: insets.top }}
    >
      {!isCollapsed && <LightStatusBar />}
      <Animated.View style={[StyleSheet.absoluteFill, backgroundStyle]}>
        <View className="flex-1 border-b border-border bg-background" />
      </Animated.View>
      <View className="min-h-14 flex-row items-center gap-2 pe-16 ps-3">
        <BackButton variant={isCollapsed ? "plain" : "overlay"} />
        {isCollapsed && (
          <View className="flex-1">
            <PageTitle>{title}</PageTitle>
          </View>
        )}
      </View>
    </View>
  );
}
