import type { ReactNode } from "react";

import type { LectureActionProps } from "@/components/player/lecture-action-props";
import { usePlaybackSession } from "@/hooks/player/use-playback";
import { useQuestionCount } from "@/hooks/questions/use-questions";
import { useCourse } from "@/hooks/use-course";
import { hasCourseAccess } from "@/lib/catalogue/course";

import { QuestionPreview } from "./question-preview";

export function useLectureQuestionCount(
  courseId: string,
  lectureId: string,
): number | undefined {
  // Playing a free lecture enrols the user only after the player has opened.
  const course = useCourse(courseId).data;
  const hasAccess = course !== undefined && hasCourseAccess(course);
  return useQuestionCount({ courseId, lectureId }, hasAccess);
}

export function LectureQuestions({
  course,
  lecture,
}: Readonly<LectureActionProps>): ReactNode {
  const session = usePlaybackSession();

  return (
    <QuestionPreview
      scope="lecture"
      subject={{ courseId: course.id, lectureId: lecture.id }}
      onSeek={(positionSec) => session.seekTo(positionSec)}
    />
  );
}
