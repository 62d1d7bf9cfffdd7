import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { useWindowDimensions } from "react-native";

import { useAndroidBack } from "@/hooks/use-android-back";
import { useServices } from "@/hooks/use-services";
import type { OrientationLock } from "@/lib/device/orientation";

// A tablet in landscape has room for the video and the details together.
const TABLET_MIN_HEIGHT = 600;

export interface Fullscreen {
  isActive: boolean;
  toggle(): void;
}

/** Fullscreen follows the phone's rotation until the user presses the button. */
export function useFullscreen(): Fullscreen {
  const { errorReporter, orientation } = useServices().adapters;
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

  useAndroidBack(isActive, () => setLock("portrait"));

  return {
    isActive,
    toggle: () => setLock(isActive ? "portrait" : "landscape"),
  };
}
