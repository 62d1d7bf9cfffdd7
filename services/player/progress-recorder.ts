import type { Schemas } from "@/lib/api/types";
import type { Clock } from "@/lib/device/clock";
import { createStopwatch } from "@/lib/player/stopwatch";
import { getResumePositionSec } from "@/lib/progress/lecture-progress";
import type { ProgressService } from "@/services/progress/progress-service";
import { type PlaybackStore, selectHasMedia } from "@/store/playback";
import type { PlayerSettingsStore } from "@/store/player-settings";

const REPORT_INTERVAL_MS = 15_000;

interface ProgressRecorderOptions {
  clock: Clock;
  progress: ProgressService;
  settings: PlayerSettingsStore;
  store: PlaybackStore;
  lecture: Schemas["LectureSummary"];
  /** False when the lecture was opened at a given position, such as a note's. */
  isResuming: boolean;
  onRemotePosition(positionSec: number): void;
}

export interface ProgressRecorder {
  /** Records the position and the viewing time, unless neither has changed. */
  report(): void;
  stop(): void;
}

/** Records progress every 15 s and on pause, and follows a newer position from another device. */
export function startProgressRecorder({
  clock,
  progress,
  settings,
  store,
  lecture,
  isResuming,
  onRemotePosition,
}: ProgressRecorderOptions): ProgressRecorder {
  const stopwatch = createStopwatch(clock.getMonotonicMs);
  let reportedPositionSec = Math.floor(store.getState().positionSec);
  let reportTimeMs = clock.getMonotonicMs();
  let isBeforeFirstReport = isResuming;
  let hasLoaded = false;

  function report(): void {
    reportTimeMs = clock.getMonotonicMs();
    const positionSec = Math.floor(store.getState().positionSec);
    const addedWatchedSec = stopwatch.takeElapsedSec();
    // An unchanged report would still overwrite a later position from another device.
    const isChanged =
      positionSec !== reportedPositionSec || addedWatchedSec > 0;
    if (!hasLoaded || !isChanged) return;
    reportedPositionSec = positionSec;
    isBeforeFirstReport = false;
    progress.record({
      lectureId: lecture.id,
      courseId: lecture.courseId,
      durationSec: lecture.durationSec,
      positionSec,
      addedWatchedSec,
    });
  }

  function updateStopwatch(): void {
    const { status, isVideoRunning } = store.getState();
    stopwatch.setRunning(
      status === "ready" && isVideoRunning && settings.getState().rate >= 1,
    );
  }

  const subscriptions = [
    settings.subscribe(updateStopwatch),
    store.subscribe((state, previous) => {
      hasLoaded ||= selectHasMedia(state);
      updateStopwatch();
      // Position updates drive the interval: Android suspends timers while the screen is locked.
      const isDue = clock.getMonotonicMs() - reportTimeMs >= REPORT_INTERVAL_MS;
      const hasStopped = previous.isPlaying && !state.isPlaying;
      if (isDue || hasStopped || state.status === "ended") report();
    }),
    progress.store.subscribe((state, previous) => {
      const row = state.byLectureId[lecture.id];
      const isRemote =
        row?.positionSec !== previous.byLectureId[lecture.id]?.positionSec &&
        row?.positionSec !== reportedPositionSec;
      if (isRemote && (isBeforeFirstReport || !store.getState().isPlaying)) {
        reportedPositionSec = getResumePositionSec(row, lecture.durationSec);
        onRemotePosition(reportedPositionSec);
      }
    }),
  ];

  return {
    report,
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      report();
    },
  };
}
