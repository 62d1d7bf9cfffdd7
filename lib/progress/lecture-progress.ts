const COMPLETION_RATIO = 0.9;

export interface LectureProgress {
  lectureId: string;
  courseId: string;
  positionSec: number;
  watchedSec: number;
  completed: boolean;
  /** ISO 8601, by the server's clock. */
  updatedAt: string;
}

export type ProgressByLectureId = Partial<Record<string, LectureProgress>>;

export interface PlaybackReport {
  lectureId: string;
  courseId: string;
  durationSec: number;
  positionSec: number;
  /** Whole seconds of viewing time since the previous report. */
  addedWatchedSec: number;
}

export function applyPlaybackReport(
  previous: LectureProgress | undefined,
  report: PlaybackReport,
  updatedAt: string,
): LectureProgress {
  const { lectureId, courseId, durationSec } = report;
  const positionSec = Math.floor(
    Math.min(Math.max(report.positionSec, 0), durationSec),
  );
  return {
    lectureId,
    courseId,
    positionSec,
    watchedSec:
      (previous?.watchedSec ?? 0) + Math.round(report.addedWatchedSec),
    completed:
      previous?.completed || positionSec >= durationSec * COMPLETION_RATIO,
    updatedAt,
  };
}

export function isSameProgress(
  first: LectureProgress,
  second: LectureProgress | undefined,
): boolean {
  return (
    first.courseId === second?.courseId &&
    first.positionSec === second.positionSec &&
    first.watchedSec === second.watchedSec &&
    first.completed === second.completed &&
    // The server writes microseconds, and the device milliseconds.
    Date.parse(first.updatedAt) === Date.parse(second.updatedAt)
  );
}

/** Gives the same result in any order and when a row is repeated. */
export function mergeProgress(
  first: LectureProgress,
  second: LectureProgress,
): LectureProgress {
  const order =
    Date.parse(first.updatedAt) - Date.parse(second.updatedAt) ||
    first.positionSec - second.positionSec;
  return {
    ...(order > 0 ? first : second),
    watchedSec: Math.max(first.watchedSec, second.watchedSec),
    completed: first.completed || second.completed,
  };
}

/** A lecture left at its end reopens at the start; one being rewatched resumes. */
export function getResumePositionSec(
  progress: LectureProgress | undefined,
  durationSec: number,
): number {
  const positionSec = progress?.positionSec ?? 0;
  return positionSec >= durationSec * COMPLETION_RATIO ? 0 : positionSec;
}
