import { useEffect, useState } from "react";

import { useServices } from "@/hooks/use-services";
import { selectIsAudioOnly } from "@/store/playback";

import { usePlayback } from "./use-playback";

export const CONTROLS_TIMEOUT_MS = 3500;

export interface ControlsVisibility {
  isVisible: boolean;
  /** Shows the controls and restarts their timeout. */
  show(): void;
  hide(): void;
}

/** The controls hide only while a picture is playing, and never while `isPinned`. */
export function useControlsVisibility(isPinned: boolean): ControlsVisibility {
  const { clock } = useServices();
  const isShowingVideo = usePlayback(
    (state) =>
      state.status === "ready" && state.isPlaying && !selectIsAudioOnly(state),
  );
  // A new object restarts the timeout.
  const [request, setRequest] = useState({ isVisible: true });
  const canHide = isShowingVideo && !isPinned;

  useEffect(() => {
    if (!canHide || !request.isVisible) return;
    return clock.startTimer(
      () => setRequest({ isVisible: false }),
      CONTROLS_TIMEOUT_MS,
    );
  }, [canHide, clock, request]);

  return {
    isVisible: request.isVisible || !canHide,
    show: () => setRequest({ isVisible: true }),
    hide: () => setRequest({ isVisible: false }),
  };
}
