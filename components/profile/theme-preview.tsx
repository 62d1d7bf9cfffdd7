import type { ReactNode } from "react";
import { View } from "react-native";

import { GradientSurface } from "@/components/ui/gradient-surface";
import { ThemeScope } from "@/components/ui/theme-scope";
import { GRADIENTS, THEME_COLORS } from "@/constants/theme";

const COVER_GRADIENTS = [
  GRADIENTS.blue,
  GRADIENTS.teal,
  GRADIENTS.pink,
  GRADIENTS.orange,
];

/** A miniature course list in the colours of `scheme`, cropped to the available height. */
export function ThemePreview({
  scheme,
}: Readonly<{ scheme: keyof typeof THEME_COLORS }>): ReactNode {
  return (
    <ThemeScope colors={THEME_COLORS[scheme]}>
      <View className="flex-1 gap-2 overflow-hidden bg-background p-2">
        <View className="mt-1 h-2 w-1/2 rounded-full bg-foreground" />
        {COVER_GRADIENTS.map((gradient) => (
          <View
            key={gradient[0]}
            className="flex-row items-center gap-1.5 rounded-lg bg-fill p-1"
          >
            <GradientSurface
              gradient={gradient}
              patternSize={10}
              className="size-5 rounded-md"
            />
            <View className="flex-1 gap-1">
              <View className="h-1 w-4/5 rounded-full bg-muted" />
              <View className="h-1 w-1/2 rounded-full bg-track" />
            </View>
          </View>
        ))}
      </View>
    </ThemeScope>
  );
}
