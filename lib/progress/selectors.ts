import type { LectureProgress } from "./lecture-progress";

export interface CourseProgress {
  completedCount: number;
  /** A whole number that reaches 100 only when every lecture is completed. */
  percentage: number;
  watchedSec: number;
}

/** The lectures in progress, most recently watched first. */
export function selectRowsInProgress(
  rows: LectureProgress[],
): LectureProgress[] {
  return rows
    .filter((row) => !row.completed && row.positionSec > 0)
    .sort(
      (first, second) =>
        Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
    );
}

export function selectViewingTimeSec(rows: LectureProgress[]): number {
  return rows.reduce((totalSec, row) => totalSec + row.watchedSec, 0);
}

export function selectCourseProgress(
  rows: LectureProgress[],
  courseId: string,
  lectureCount: number,
): CourseProgress {
  const courseRows = rows.filter((row) => row.courseId === courseId);
  // A row outlives a lecture that was removed from its course.
  const completedCount = Math.min(
    courseRows.filter((row) => row.completed).length,
    lectureCount,
  );
  return {
    completedCount,
    percentage:
      lectureCount === 0
        ? 0
        : Math.floor((completedCount * 100) / lectureCount),
    watchedSec: selectViewingTimeSec(courseRows),
  };
}
