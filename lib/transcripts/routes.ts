import type { Href } from "expo-router";

export function getTranscriptSearchRoute(courseId: string): Href {
  return { pathname: "/transcripts/[courseId]", params: { courseId } };
}
