import type { ReactNode } from "react";
import { View } from "react-native";

import { joinClasses } from "@/components/ui/class-names";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";

interface ChartBarProps {
  /** The height relative to the tallest bar. */
  fraction: number;
  axisLabel: string;
  /** The text alternative. */
  description: string;
  isHighlighted: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function ChartBar({
  fraction,
  axisLabel,
  description,
  isHighlighted,
  isSelected,
  onPress,
}: Readonly<ChartBarProps>): ReactNode {
  return (
    <Pressable
      haptic
      role="checkbox"
      aria-label={description}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="flex-1 gap-1"
    >
      <View className="h-32 w-[76%] max-w-12 justify-end self-center">
        <View
          className={joinClasses(
            "min-h-1 rounded-lg",
            fraction > 0 ? "bg-focus" : "bg-track",
            fraction > 0 && !isHighlighted && "opacity-40",
          )}
          style={{ height: `${fraction * 100}%` }}
        />
      </View>
      {/* A label may be wider than its bar. */}
      <View className="-mx-4">
        <Text
          variant="micro"
          weight={isHighlighted ? "bold" : "regular"}
          tone={isHighlighted ? "foreground" : "muted"}
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {axisLabel}
        </Text>
      </View>
    </Pressable>
  );
}
