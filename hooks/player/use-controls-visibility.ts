import { useEffect, useState } from "react";

import { useServices } from "@/hooks/use-services";
import { selectIsAudioOnly } from "@/store/playback";

import { usePlayback } from "./use-playback";

const CONTROLS_TIMEOUT_MS = 3500;

export interface ControlsVisibility {
  isVisible: boolean;
  /** Shows the controls and restarts their timeout. */
  show(): void;
  hide(): void;
}

/**
 * The controls time out during playback, unless a screen reader is on. A tap
 * hides them during a pause too, so that a slide can be read.
 */
export function useControlsVisibility(isInUse: boolean): ControlsVisibility {
  const { adapters, clock } = useServices();
  const hasNoPicture = usePlayback(
    (state) =>
      state.status === "failed" ||
      state.status === "ended" ||
      selectIsAudioOnly(state),
  );
  const isAdvancing = usePlayback(
    (state) => state.status === "ready" && state.isPlaying,
  );
  // A new object restarts the timeout.
  const [request, setRequest] = useState({ isVisible: true });
  const isPinned = isInUse || hasNoPicture;

  useEffect(() => {
    if (isPinned || !isAdvancing || !request.isVisible) return;
    return clock.startTimer(async () => {
      if (!(await adapters.screenReader.isEnabled()))
        setRequest({ isVisible: false });
    }, CONTROLS_TIMEOUT_MS);
  }, [adapters, clock, isAdvancing, isPinned, request]);

  return {
    isVisible: request.isVisible || isPinned,
    show: () => setRequest({ isVisible: true }),
    hide: () => setRequest({ isVisible: false }),
  };
}
