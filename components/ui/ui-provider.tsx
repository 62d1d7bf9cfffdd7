import {
  DefaultTheme,
  LocaleProvider,
  ThemeProvider,
  type Theme,
} from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type PropsWithChildren, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { Appearance as SystemAppearance, useColorScheme } from "react-native";

import {
  LANGUAGE_DIRECTIONS,
  type Appearance,
  type LocaleSettings,
} from "@/constants/preferences";
import { THEME_COLORS } from "@/constants/theme";
import { OfflineContext } from "@/hooks/use-is-offline";
import { LocalizationContext } from "@/hooks/use-localization";
import { getDeviceFirstWeekday } from "@/lib/i18n/device-locale";
import { getLocalization } from "@/lib/i18n/localization";

import { DirectionView } from "./direction-view";
import { ThemeScope } from "./theme-scope";
import { ToastHost } from "./toast";

interface UiProviderProps extends LocaleSettings, PropsWithChildren {
  appearance: Appearance;
  isOffline: boolean;
}

type ColorScheme = keyof typeof THEME_COLORS;

function createNavigationTheme(scheme: ColorScheme): Theme {
  const colors = THEME_COLORS[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === "dark",
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.foreground,
      border: colors.border,
      notification: colors["danger-solid"],
    },
  };
}

function useResolvedScheme(appearance: Appearance): ColorScheme {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = appearance === "system" ? systemScheme : appearance;

  // Native sheets, keyboards and pickers follow the window's scheme, not the tokens.
  useEffect(() => {
    SystemAppearance.setColorScheme(
      appearance === "system" ? "auto" : appearance,
    );
  }, [appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(THEME_COLORS[scheme].background);
  }, [scheme]);

  return scheme;
}

export function UiProvider({
  language,
  digits,
  appearance,
  isOffline,
  children,
}: Readonly<UiProviderProps>): ReactNode {
  const scheme = useResolvedScheme(appearance);
  const localization = getLocalization(
    { language, digits },
    getDeviceFirstWeekday(),
  );
  const direction = LANGUAGE_DIRECTIONS[language];

  return (
    <LocalizationContext value={localization}>
      <I18nextProvider i18n={localization.i18n}>
        <OfflineContext value={isOffline}>
          <ThemeScope colors={THEME_COLORS[scheme]}>
            <ThemeProvider value={createNavigationTheme(scheme)}>
              <LocaleProvider direction={direction}>
                <DirectionView
                  direction={direction}
                  className="flex-1 bg-background"
                >
                  <StatusBar style={scheme === "dark" ? "light" : "dark"} />
                  {children}
                  <ToastHost />
                </DirectionView>
              </LocaleProvider>
            </ThemeProvider>
          </ThemeScope>
        </OfflineContext>
      </I18nextProvider>
    </LocalizationContext>
  );
}
