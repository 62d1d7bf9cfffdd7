import type { Clock } from "@/lib/device/clock";
import type { QualityChoice } from "@/lib/player/quality";
import type { PlaybackFailure, PlaybackStore } from "@/store/playback";
import type { PlayerSettingsStore } from "@/store/player-settings";

import type { MediaSource, SourceResolver } from "./source-resolver";
import type { VideoBinding } from "./video-binding";

const RENEWAL_RETRY_MS = 30_000;
// An error this close to the previous one means that the new source did not help.
const SAME_ERROR_DISTANCE_SEC = 10;

interface SourceLoaderOptions {
  clock: Clock;
  resolveSource: SourceResolver;
  settings: PlayerSettingsStore;
  store: PlaybackStore;
  video: VideoBinding;
  lectureId: string;
}

export interface SourceLoader {
  /** Loads a new source at the current position: the saved copy, unless `prefersStream`. */
  load(options?: { prefersStream: boolean }): void;
  /** Loads one new source after a playback error, and fails if the error repeats. */
  recover(): void;
  isRenewalDue(): boolean;
  /** Replaces the signed URL while the old one keeps playing. */
  renew(): void;
  close(): void;
}

export function createSourceLoader({
  clock,
  resolveSource,
  settings,
  store,
  video,
  lectureId,
}: SourceLoaderOptions): SourceLoader {
  let source: MediaSource | null = null;
  let prefersStream = false;
  let errorPositionSec = Infinity;
  /** Identifies the latest request; the result of any other is discarded. */
  let requestNumber = 0;

  function releaseSource(): void {
    requestNumber++;
    source?.savedCopy?.close();
    source = null;
  }

  function fail(failure: PlaybackFailure): void {
    releaseSource();
    video.abandonSource();
    store.setState({ status: "failed", failure, isPlaying: false });
  }

  function loadUrl(url: string): void {
    store.setState({ status: "loading" });
    void video.loadUrl(url);
  }

  function applySource(nextSource: MediaSource): void {
    source = nextSource;
    const { quality } = settings.getState();
    const savedQuality = nextSource.savedCopy?.quality;
    // A saved video serves audio only too, without using data.
    const isSavedChoice =
      savedQuality === "audio" || (savedQuality && quality !== "audio");
    const qualityChoice: QualityChoice = isSavedChoice ? "saved" : quality;
    store.setState({ qualityChoice, ...(savedQuality && { savedQuality }) });
    loadUrl(nextSource.url);
  }

  async function requestSource(): Promise<void> {
    const ownNumber = ++requestNumber;
    const result = await resolveSource({
      lectureId,
      quality: settings.getState().quality,
      prefersStream,
      onSavedUrlChange(url) {
        if (ownNumber === requestNumber) loadUrl(url);
      },
    });
    if (ownNumber !== requestNumber) {
      if ("url" in result) result.savedCopy?.close();
    } else if ("url" in result) {
      applySource(result);
    } else if (!source || result.failure === "locked") {
      fail(result.failure);
    }
  }

  function reload(): void {
    releaseSource();
    store.setState({ status: "loading", failure: null });
    video.abandonSource();
    void requestSource();
  }

  return {
    load(options) {
      prefersStream = options?.prefersStream ?? prefersStream;
      errorPositionSec = Infinity;
      reload();
    },
    recover() {
      const { positionSec } = store.getState();
      source?.savedCopy?.reportFailure();
      if (Math.abs(positionSec - errorPositionSec) < SAME_ERROR_DISTANCE_SEC)
        return fail("error");
      errorPositionSec = positionSec;
      if (source?.savedCopy) prefersStream = true;
      reload();
    },
    isRenewalDue: () =>
      source !== null && clock.getTimeMs() >= source.renewalTimeMs,
    renew() {
      if (!source) return;
      source.renewalTimeMs = clock.getTimeMs() + RENEWAL_RETRY_MS;
      void requestSource();
    },
    close: releaseSource,
  };
}
