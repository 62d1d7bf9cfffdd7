import type { VideoMetadata, VideoPlayer, VideoPlayerStatus } from "expo-video";

import type { Clock } from "@/lib/device/clock";
import {
  type PlaybackStore,
  selectHasMedia,
  selectIsAudioOnly,
} from "@/store/playback";
import type { PlayerSettingsStore } from "@/store/player-settings";

const TIME_UPDATE_INTERVAL_SEC = 0.25;
// iOS can report that playback stopped just before the error that stopped it.
const STOP_BEFORE_ERROR_MS = 1000;

interface VideoBindingOptions {
  player: VideoPlayer;
  clock: Clock;
  settings: PlayerSettingsStore;
  store: PlaybackStore;
  durationSec: number;
  /** Shown on the lock screen. */
  metadata: VideoMetadata;
  onError(): void;
}

export interface VideoBinding {
  /** Loads `url` at the store's position, and plays it if the store says so. */
  loadUrl(url: string): Promise<void>;
  /** Pauses the current source and ignores its events from now on. */
  abandonSource(): void;
  /** Applies the store's `isPlaying`. */
  applyPlaying(): void;
  /** Applies the store's `positionSec`. */
  applyPosition(): void;
  /** Does not call the player, which may have been released already. */
  unbind(): void;
}

/** Keeps the playback store and the native video player in step. */
export function bindVideoPlayer({
  player,
  clock,
  settings,
  store,
  durationSec,
  metadata,
  onError,
}: VideoBindingOptions): VideoBinding {
  let assignment: { isComplete: boolean } | null = null;
  let systemStopTimeMs = -Infinity;

  function applyPlaying(): void {
    if (!assignment?.isComplete) return;
    if (store.getState().isPlaying) player.play();
    else player.pause();
  }

  function applyPosition(): void {
    if (assignment?.isComplete)
      player.currentTime = store.getState().positionSec;
  }

  function applyBackgroundMode(): void {
    const isAudioOnly = selectIsAudioOnly(store.getState());
    player.staysActiveInBackground = isAudioOnly;
    player.showNowPlayingNotification = isAudioOnly;
    player.keepScreenOnWhilePlaying = !isAudioOnly;
  }

  function handleError(): void {
    assignment = null;
    if (clock.getMonotonicMs() - systemStopTimeMs < STOP_BEFORE_ERROR_MS)
      store.setState({ isPlaying: true });
    onError();
  }

  function handleStatus(playerStatus: VideoPlayerStatus): void {
    if (assignment && playerStatus === "error") return handleError();
    if (!assignment?.isComplete) return;
    const { status, isPlaying, isVideoRunning } = store.getState();
    if (playerStatus === "loading" && status === "ready") {
      store.setState({ status: "buffering" });
    } else if (playerStatus === "readyToPlay" && status !== "ended") {
      // iOS can start again before it reports the end of buffering.
      const hasResumed = status === "buffering" && isVideoRunning;
      store.setState({ status: "ready", isPlaying: isPlaying || hasResumed });
    }
  }

  /** Follows the lock screen, headphones and calls. A stop for buffering is not a pause. */
  function handlePlaying(isPlaying: boolean): void {
    store.setState({ isVideoRunning: isPlaying });
    const state = store.getState();
    if (!assignment?.isComplete || isPlaying === state.isPlaying) return;
    if (isPlaying && state.status === "ended") {
      store.setState({ isPlaying, status: "ready", positionSec: 0 });
      applyPosition();
    } else if (state.status === "ready") {
      if (!isPlaying) systemStopTimeMs = clock.getMonotonicMs();
      store.setState({ isPlaying });
    }
  }

  function handlePosition(currentTimeSec: number): void {
    const state = store.getState();
    const positionSec = Math.min(currentTimeSec, durationSec);
    // While a source loads or a seek buffers, the player reports 0 or the previous position.
    if (state.status === "ready" && positionSec !== state.positionSec)
      store.setState({ positionSec });
  }

  function handleEnd(): void {
    if (!selectHasMedia(store.getState())) return;
    store.setState({
      status: "ended",
      isPlaying: false,
      positionSec: durationSec,
    });
    // Android would otherwise start by itself at the next seek.
    player.pause();
  }

  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
  player.allowsExternalPlayback = false;

  const listeners = [
    player.addListener("statusChange", (event) => handleStatus(event.status)),
    player.addListener("playingChange", (event) =>
      handlePlaying(event.isPlaying),
    ),
    player.addListener("timeUpdate", (event) =>
      handlePosition(event.currentTime),
    ),
    player.addListener("playToEnd", handleEnd),
  ];
  const unsubscribeFromSettings = settings.subscribe(({ rate }, previous) => {
    if (rate !== previous.rate) player.playbackRate = rate;
  });

  return {
    applyPlaying,
    applyPosition,
    async loadUrl(url) {
      const current = { isComplete: false };
      assignment = current;
      applyBackgroundMode();
      try {
        await player.replaceAsync({ uri: url, metadata });
      } catch {
        if (assignment === current) handleError();
      }
      if (assignment !== current) return;
      current.isComplete = true;
      player.playbackRate = settings.getState().rate;
      applyPosition();
      applyPlaying();
      if (player.status === "readyToPlay") handleStatus(player.status);
    },
    abandonSource() {
      assignment = null;
      player.pause();
    },
    unbind() {
      assignment = null;
      unsubscribeFromSettings();
      for (const listener of listeners) listener.remove();
    },
  };
}
