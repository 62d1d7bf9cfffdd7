import { useQueries } from "@tanstack/react-query";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { isPermanentRefusal } from "@/lib/api/errors";
import { selectContinueWatching } from "@/lib/home/suggestions";
import type { LectureProgress } from "@/lib/progress/lecture-progress";
import {
  type CourseProgress,
  selectCourseProgress,
  selectRowsInProgress,
  selectViewingTimeSec,
} from "@/lib/progress/selectors";
import { getCourseQuery } from "@/services/catalogue/queries";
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

/** Only reads the cache: the caller fetches the courses of the result, which may then change. */
export function useContinueWatching(): LectureProgress[] {
  const { api } = useAccount();
  const rows = useProgressRows(selectRowsInProgress);
  const courseIds = [...new Set(rows.map(({ courseId }) => courseId))];
  const courses = useQueries({
    queries: courseIds.map((id) => ({
      ...getCourseQuery(api, id),
      enabled: false,
    })),
  }).map(({ data, error }) => (isPermanentRefusal(error) ? null : data));
  return selectContinueWatching(
    rows,
    new Map(courseIds.map((id, index) => [id, courses[index]])),
  );
}

export function useViewingTimeSec(): number {
  return useProgressRows(selectViewingTimeSec);
}
