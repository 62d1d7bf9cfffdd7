import { useLocalSearchParams } from "expo-router";

import type { QuestionSubject } from "@/lib/questions/question";

export function useSubjectParams(): QuestionSubject {
  const { courseId, lectureId, positionSec } = useLocalSearchParams<{
    courseId: string;
    lectureId?: string;
    positionSec?: string;
  }>();
  const hasPosition = lectureId && /^\d+$/.test(positionSec ?? "");

  return {
    courseId,
    lectureId,
    positionSec: hasPosition ? Number(positionSec) : undefined,
  };
}
