import type { Href } from "expo-router";

import type { Lecture } from "./course";

export function getCourseRoute(id: string): Href {
  return { pathname: "/course/[id]", params: { id } };
}

/** Without `positionSec`, the player resumes at the stored position. */
export function getLectureRoute(
  { id, courseId }: Pick<Lecture, "id" | "courseId">,
  positionSec?: number,
): Href {
  return {
    pathname: "/lecture/[id]",
    params: { id, courseId, ...(positionSec !== undefined && { positionSec }) },
  };
}
