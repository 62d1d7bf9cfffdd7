import { VariableContextProvider } from "nativewind";
import type { PropsWithChildren, ReactNode } from "react";

import type { ThemeColors } from "@/constants/theme";
import { ThemeColorsContext } from "@/hooks/use-theme-colors";

/** Gives `colors` to token classes and useThemeColors. Repeat it inside a portal. */
export function ThemeScope({
  colors,
  children,
}: Readonly<PropsWithChildren<{ colors: ThemeColors }>>): ReactNode {
  const variables = Object.fromEntries(
    Object.entries(colors).map(([token, color]) => [`--${token}`, color]),
  );

  return (
    <ThemeColorsContext value={colors}>
      <VariableContextProvider value={variables}>
        {children}
      </VariableContextProvider>
    </ThemeColorsContext>
  );
}
