import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";

import { useThemeColors } from "@/hooks/use-theme-colors";

/** Decorative: the control that contains it reports being busy. */
export function BufferingIndicator(): ReactNode {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <ActivityIndicator size="large" color={colors["on-color"]} />
    </View>
  );
}
