import type { ReactNode } from "react";
import { View } from "react-native";

import type { ColorToken } from "@/constants/theme";
import { useThemeColors } from "@/hooks/use-theme-colors";

import { joinClasses } from "./class-names";
import { clampFraction, getProgressAccessibilityProps } from "./progress";

interface ProgressBarProps {
  /** A fraction in [0, 1]. */
  value: number;
  label: string;
  tone?: ColorToken;
  /** Overrides `tone`, usually with a course's colour. */
  color?: string;
  height?: number;
  className?: string;
}

export function ProgressBar({
  value,
  label,
  tone = "accent",
  color,
  height = 4,
  className,
}: Readonly<ProgressBarProps>): ReactNode {
  const colors = useThemeColors();
  const fraction = clampFraction(value);

  return (
    <View
      {...getProgressAccessibilityProps(label, fraction)}
      className={joinClasses(
        "overflow-hidden rounded-full bg-track",
        className,
      )}
      style={{ height }}
    >
      <View
        className="h-full rounded-full"
        style={{
          width: `${fraction * 100}%`,
          backgroundColor: color ?? colors[tone],
        }}
      />
    </View>
  );
}
