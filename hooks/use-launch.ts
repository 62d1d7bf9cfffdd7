import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect } from "react";

import { useAppFonts } from "./use-app-fonts";
import { useServices } from "./use-services";
import { useSession } from "./use-session";

/** Keeps the splash screen until the fonts and the stored session are loaded. */
export function useLaunch(): boolean {
  const { errorReporter, orientation } = useServices().adapters;
  const areFontsLoaded = useAppFonts();
  const { status } = useSession();
  const isReady = areFontsLoaded && status !== "restoring";

  // The app config allows every orientation, for the player's sake.
  useEffect(() => {
    orientation.lock("portrait").catch(errorReporter.report);
  }, [errorReporter, orientation]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady;
}
