import type { VideoMetadata, VideoPlayer } from "expo-video";

import type { Schemas } from "@/lib/api/types";
import type { QualityChoice } from "@/lib/player/quality";
import { getResumePositionSec } from "@/lib/progress/lecture-progress";
import type { AccountContext } from "@/services/account/context";
import { reportUnexpectedError } from "@/services/background-errors";
import type { ProgressService } from "@/services/progress/progress-service";
import {
  createPlaybackStore,
  type PlaybackStore,
  selectIsAudioOnly,
} from "@/store/playback";
import type { PlayerSettingsStore } from "@/store/player-settings";

import {
  type ProgressRecorder,
  startProgressRecorder,
} from "./progress-recorder";
import { createSourceLoader, type SourceLoader } from "./source-loader";
import type { SourceResolver } from "./source-resolver";
import { bindVideoPlayer, type VideoBinding } from "./video-binding";

export interface SessionDependencies extends Pick<
  AccountContext,
  "adapters" | "clock"
> {
  progress: ProgressService;
  resolveSource: SourceResolver;
  settings: PlayerSettingsStore;
}

export interface SessionOptions {
  lecture: Schemas["LectureSummary"];
  metadata: VideoMetadata;
  /** Overrides the stored position. */
  startPositionSec?: number;
}

/** One lecture in one video player. */
export interface PlaybackSession {
  store: PlaybackStore;
  /** Starts playback in `player`. The result records the progress and detaches it. */
  attach(player: VideoPlayer): () => void;
  /** Also replays a lecture that has ended and retries one that has failed. */
  play(): void;
  pause(): void;
  seekTo(positionSec: number): void;
  seekBy(offsetSec: number): void;
  selectQuality(choice: QualityChoice): void;
}

export function createPlaybackSession(
  { adapters, clock, progress, resolveSource, settings }: SessionDependencies,
  { lecture, metadata, startPositionSec }: SessionOptions,
): PlaybackSession {
  const { durationSec } = lecture;
  const clampPosition = (positionSec: number): number =>
    Math.min(Math.max(positionSec, 0), durationSec);
  const store = createPlaybackStore({
    positionSec: clampPosition(
      startPositionSec ??
        getResumePositionSec(progress.get(lecture.id), durationSec),
    ),
    qualityChoice: settings.getState().quality,
  });
  let attached: {
    video: VideoBinding;
    loader: SourceLoader;
    recorder: ProgressRecorder;
  } | null = null;

  function setPosition(positionSec: number): void {
    const { status } = store.getState();
    store.setState({
      positionSec: clampPosition(positionSec),
      status: status === "ended" ? "ready" : status,
    });
    attached?.video.applyPosition();
  }

  function seekTo(positionSec: number): void {
    setPosition(positionSec);
    attached?.recorder.report();
  }

  function play(): void {
    const { status } = store.getState();
    if (status === "ended") setPosition(0);
    if (status === "failed" || attached?.loader.isRenewalDue())
      attached?.loader.load();
    store.setState({ isPlaying: true });
    attached?.video.applyPlaying();
  }

  function pause(): void {
    store.setState({ isPlaying: false });
    attached?.video.applyPlaying();
  }

  function selectQuality(choice: QualityChoice): void {
    const { isPlaying, qualityChoice, status } = store.getState();
    if (choice === qualityChoice) return;
    if (choice !== "saved") settings.setState({ quality: choice });
    else if (qualityChoice === "audio") settings.setState({ quality: "auto" });
    attached?.loader.load({
      prefersStream: choice !== "saved" && choice !== "audio",
    });
    store.setState({
      qualityChoice: choice,
      isPlaying: isPlaying || status === "failed",
    });
  }

  function attach(player: VideoPlayer): () => void {
    const shared = { clock, settings, store };
    const video = bindVideoPlayer({
      ...shared,
      player,
      durationSec,
      metadata,
      onError: () => loader.recover(),
    });
    const loader = createSourceLoader({
      ...shared,
      resolveSource,
      video,
      lectureId: lecture.id,
    });
    const recorder = startProgressRecorder({
      ...shared,
      progress,
      lecture,
      isResuming: startPositionSec === undefined,
      onRemotePosition: setPosition,
    });
    const subscriptions = [
      store.subscribe(({ isPlaying }) => {
        if (isPlaying && loader.isRenewalDue()) loader.renew();
      }),
      adapters.appState.subscribe((isActive) => {
        if (isActive) return;
        if (!selectIsAudioOnly(store.getState())) pause();
        recorder.report();
      }),
      adapters.network.subscribe(({ isOnline }) => {
        const { failure } = store.getState();
        if (isOnline && (failure === "offline" || failure === "licenceExpired"))
          loader.load();
      }),
    ];
    attached = { video, loader, recorder };

    loader.load();
    progress
      .sync()
      .catch((error) => reportUnexpectedError(adapters.errorReporter, error));

    return function detach() {
      attached = null;
      for (const unsubscribe of subscriptions) unsubscribe();
      video.unbind();
      loader.close();
      recorder.stop();
    };
  }

  return {
    store,
    attach,
    play,
    pause,
    seekTo,
    seekBy: (offsetSec) => seekTo(store.getState().positionSec + offsetSec),
    selectQuality,
  };
}
