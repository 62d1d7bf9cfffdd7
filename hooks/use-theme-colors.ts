import { createContext, use } from "react";

import { THEME_COLORS, type ThemeColors } from "@/constants/theme";

export const ThemeColorsContext = createContext<ThemeColors>(
  THEME_COLORS.light,
);

/** Token values, for props that take no class: icons, SVG, navigation and animated styles. */
export function useThemeColors(): ThemeColors {
  return use(ThemeColorsContext);
}
