import type { Course, Lecture } from "@/lib/catalogue/course";

/** What the player passes to the parts that other features show under the video. */
export interface LectureActionProps {
  course: Course;
  lecture: Lecture;
}
