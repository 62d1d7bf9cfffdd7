import { useRouter } from "expo-router";

import { useNextPlanLecture } from "@/hooks/plans/use-next-plan-lecture";
import type { Course, Lecture } from "@/lib/catalogue/course";

/** Returns a function that replaces the lecture in the open player, which keeps fullscreen. */
export function useOpenLecture(): (lecture: Lecture) => void {
  const router = useRouter();
  return ({ id, courseId }) =>
    router.setParams({ id, courseId, positionSec: undefined });
}

/** The next lecture of the study plan if `planId` is set, and otherwise of the course. */
export function useFollowingLecture(
  { lectures }: Course,
  lectureId: string,
  planId: string | undefined,
): Lecture | undefined {
  const nextPlanLecture = useNextPlanLecture(planId, lectureId);
  if (planId) return nextPlanLecture;
  return lectures[lectures.findIndex(({ id }) => id === lectureId) + 1];
}
