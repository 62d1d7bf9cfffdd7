import type { ReactNode } from "react";

import type { LectureActionProps } from "@/components/player/lecture-action-props";

export function useLectureQuestionCount(
  _courseId: string,
  _lectureId: string,
): number | undefined {
  return undefined;
}

export function LectureQuestions(
  _props: Readonly<LectureActionProps>,
): ReactNode {
  return null;
}
