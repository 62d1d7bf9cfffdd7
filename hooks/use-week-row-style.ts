import { useWindowDimensions, type ViewStyle } from "react-native";

import { GUTTER } from "@/constants/theme";

const MIN_ROW_WIDTH = 7 * 44;

/** Extends a row of seven 44-point targets into the gutter of a screen too narrow for them. */
export function useWeekRowStyle(): ViewStyle {
  const contentWidth = useWindowDimensions().width - 2 * GUTTER;
  return { marginHorizontal: Math.min((contentWidth - MIN_ROW_WIDTH) / 2, 0) };
}
