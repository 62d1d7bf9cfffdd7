import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import { useWindowDimensions } from "react-native";

import { useAndroidBack } from "@/hooks/use-android-back";
import { useServices } from "@/hooks/use-services";
import type { OrientationLock } from "@/lib/device/orientation";

// A tablet in landscape has room for the video and the details together.
const TABLET_MIN_HEIGHT = 600;
// Long enough to turn the phone upright, which the system does not report while it is locked.
export const PORTRAIT_LOCK_MS = 5000;

export interface Fullscreen {
  isActive: boolean;
  toggle(): void;
}

/** Fullscreen follows the phone's rotation, and the button overrides it. */
export function useFullscreen(): Fullscreen {
  const { clock, errorReporter, orientation } = useServices().adapters;
  const { width, height } = useWindowDimensions();
  const [lock, setLock] = useState<OrientationLock>("any");
  const isRotated = width > height && height < TABLET_MIN_HEIGHT;
  const isActive = lock === "landscape" || (lock === "any" && isRotated);

  useFocusEffect(
    useCallback(() => {
      orientation.lock(lock).catch(errorReporter.report);
    }, [errorReporter, lock, orientation]),
  );

  useFocusEffect(
    useCallback(
      () => () => void orientation.lock("portrait").catch(errorReporter.report),
      [errorReporter, orientation],
    ),
  );

  useEffect(() => {
    if (lock === "portrait")
      return clock.startTimer(() => setLock("any"), PORTRAIT_LOCK_MS);
  }, [clock, lock]);

  useAndroidBack(isActive, () => setLock("portrait"));

  return {
    isActive,
    toggle: () => setLock(isActive ? "portrait" : "landscape"),
  };
}
