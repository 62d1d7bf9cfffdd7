import { createStore, type StoreApi } from "zustand/vanilla";

import type { MediaQuality, QualityChoice } from "@/lib/player/quality";

export type PlaybackFailure = "locked" | "offline" | "licenceExpired" | "error";

export interface PlaybackState {
  /** `loading` lasts from a request for a source until its first frame is ready. */
  status: "loading" | "ready" | "buffering" | "ended" | "failed";
  /** Set while `status` is `failed`. */
  failure: PlaybackFailure | null;
  /** True while loading or buffering too, if playback is to start afterwards. */
  isPlaying: boolean;
  /** The video player's own flag, which is false while it waits for data. */
  isVideoRunning: boolean;
  positionSec: number;
  qualityChoice: QualityChoice;
  /** The quality of the copy on the device, once one was found. */
  savedQuality: MediaQuality | null;
}

export type PlaybackStore = StoreApi<PlaybackState>;

export function createPlaybackStore(
  initialState: Pick<PlaybackState, "positionSec" | "qualityChoice">,
): PlaybackStore {
  return createStore<PlaybackState>()(() => ({
    status: "loading",
    failure: null,
    isPlaying: true,
    isVideoRunning: false,
    savedQuality: null,
    ...initialState,
  }));
}

export function selectIsAudioOnly(state: PlaybackState): boolean {
  return (
    state.qualityChoice === "audio" ||
    (state.qualityChoice === "saved" && state.savedQuality === "audio")
  );
}

export function selectIsWaiting({ status, isPlaying }: PlaybackState): boolean {
  return isPlaying && (status === "loading" || status === "buffering");
}

/** True when the video player holds a source that has loaded. */
export function selectHasMedia({ status }: PlaybackState): boolean {
  return status !== "loading" && status !== "failed";
}
