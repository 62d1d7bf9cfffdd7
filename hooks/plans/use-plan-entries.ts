import { useQueries, type UseQueryResult } from "@tanstack/react-query";
import { useStore } from "zustand";

import { useAccount } from "@/hooks/use-account";
import { isPermanentRefusal } from "@/lib/api/errors";
import type { Course } from "@/lib/catalogue/course";
import {
  type MissingStatus,
  type PlanEntry,
  resolveEntry,
} from "@/lib/plans/entries";
import type { PlanItem } from "@/lib/plans/plan";
import { getCourseQuery } from "@/services/catalogue/queries";

function getCourseOrStatus({
  data,
  error,
}: UseQueryResult<Course>): Course | MissingStatus {
  return isPermanentRefusal(error) ? "unavailable" : (data ?? "unloaded");
}

export function usePlanEntries(items: PlanItem[]): PlanEntry[] {
  const { api, progress } = useAccount();
  const progressByLectureId = useStore(
    progress.store,
    (state) => state.byLectureId,
  );
  const courseIds = [...new Set(items.map(({ courseId }) => courseId))];
  const courses = useQueries({
    queries: courseIds.map((id) => getCourseQuery(api, id)),
    combine: (results) => results.map(getCourseOrStatus),
  });

  return items.map((item) =>
    resolveEntry(
      item,
      courses[courseIds.indexOf(item.courseId)],
      progressByLectureId,
    ),
  );
}
