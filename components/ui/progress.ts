import type { ViewProps } from "react-native";

/** Limits `value` to [0, 1]; NaN, from a division by zero, becomes 0. */
export function clampFraction(value: number): number {
  return Math.min(1, Math.max(0, value || 0));
}

export function getProgressAccessibilityProps(
  label: string,
  fraction: number,
): ViewProps {
  return {
    accessible: true,
    role: "progressbar",
    "aria-label": label,
    "aria-valuemin": 0,
    "aria-valuemax": 100,
    "aria-valuenow": Math.round(fraction * 100),
  };
}
