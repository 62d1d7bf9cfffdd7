import type { Lecture } from "@/lib/catalogue/course";
import { findNextEntry } from "@/lib/plans/entries";

import { usePlanEntries } from "./use-plan-entries";
import { usePlan } from "./use-plans";

/** Skips the lectures that are locked or no longer available. */
export function useNextPlanLecture(
  planId: string | undefined,
  lectureId: string,
): Lecture | undefined {
  const entries = usePlanEntries(usePlan(planId)?.items ?? []);
  return findNextEntry(entries, lectureId)?.lecture;
}
