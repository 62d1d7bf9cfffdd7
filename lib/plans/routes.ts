import type { Href } from "expo-router";

import type { LectureReference } from "./plan";

export function getPlanRoute(id: string, tab?: "schedule"): Href {
  return { pathname: "/plans/[id]", params: { id, ...(tab && { tab }) } };
}

export function getPlanEditorRoute(
  id: string,
  editor: "add" | "exam" | "reorder",
): Href {
  return { pathname: `/plans/[id]/${editor}`, params: { id } };
}

export function getCourseSelectionRoute(courseId: string): Href {
  return { pathname: "/plans/from-course/[courseId]", params: { courseId } };
}

/** The player continues with the plan's next lecture instead of the course's. */
export function getPlanLectureRoute(
  planId: string,
  { id, courseId }: LectureReference,
): Href {
  return { pathname: "/lecture/[id]", params: { id, courseId, planId } };
}
