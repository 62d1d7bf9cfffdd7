import type { Lecture } from "@/lib/catalogue/course";

export function useNextPlanLecture(
  _planId: string | undefined,
  _lectureId: string,
): Lecture | undefined {
  return undefined;
}
