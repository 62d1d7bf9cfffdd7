import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { useServices } from "@/hooks/use-services";

/** Blocks screenshots and recordings while the screen has the focus. */
export function useCaptureBlock(): void {
  const { errorReporter, screenCapture } = useServices().adapters;

  useFocusEffect(
    useCallback(() => {
      screenCapture.prevent().catch(errorReporter.report);
      return () => void screenCapture.allow().catch(errorReporter.report);
    }, [errorReporter, screenCapture]),
  );
}
