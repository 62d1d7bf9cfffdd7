import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import type { ColorToken } from "@/constants/theme";
import { useThemeColors } from "@/hooks/use-theme-colors";

import { clampFraction, getProgressAccessibilityProps } from "./progress";

interface ProgressRingProps extends PropsWithChildren {
  /** A fraction in [0, 1]. */
  value: number;
  label: string;
  size?: number;
  strokeWidth?: number;
  tone?: ColorToken;
}

/** Fills clockwise from the top in both directions, as a clock face does. */
export function ProgressRing({
  value,
  label,
  size = 44,
  strokeWidth = 4,
  tone = "accent",
  children,
}: Readonly<ProgressRingProps>): ReactNode {
  const colors = useThemeColors();
  const fraction = clampFraction(value);
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    strokeWidth,
    fill: "none",
  };

  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <View
        {...getProgressAccessibilityProps(label, fraction)}
        style={StyleSheet.absoluteFill}
      >
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.track} />
          {fraction > 0 && (
            <Circle
              {...circleProps}
              stroke={colors[tone]}
              strokeLinecap="round"
              strokeDasharray={[circumference * fraction, circumference]}
              transform={`rotate(-90 ${center} ${center})`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
