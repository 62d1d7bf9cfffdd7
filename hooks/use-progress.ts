import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { LectureProgress } from "@/lib/progress/lecture-progress";
import {
  type CourseProgress,
  selectContinueWatching,
  selectCourseProgress,
  selectViewingTimeSec,
} from "@/lib/progress/selectors";
import type { ProgressState } from "@/store/progress";

import { useAccount } from "./use-account";

function useProgressRows<Result>(
  select: (rows: LectureProgress[]) => Result,
): Result {
  return useStore(
    useAccount().progress.store,
    useShallow((state: ProgressState) =>
      select(Object.values(state.byLectureId)),
    ),
  );
}

export function useLectureProgress(
  lectureId: string,
): LectureProgress | undefined {
  return useStore(
    useAccount().progress.store,
    (state) => state.byLectureId[lectureId],
  );
}

export function useCourseProgress(
  courseId: string,
  lectureCount: number,
): CourseProgress {
  return useProgressRows((rows) =>
    selectCourseProgress(rows, courseId, lectureCount),
  );
}

export function useContinueWatching(): LectureProgress[] {
  return useProgressRows(selectContinueWatching);
}

export function useViewingTimeSec(): number {
  return useProgressRows(selectViewingTimeSec);
}
