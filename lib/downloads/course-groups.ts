import type { Lecture } from "@/lib/catalogue/course";

export interface CourseGroup {
  courseId: string;
  lectures: Lecture[];
}

/** Courses keep the order of their first lecture in `lectures`; lectures take their course's order. */
export function groupByCourse(lectures: Lecture[]): CourseGroup[] {
  const courseIds = new Set(lectures.map(({ courseId }) => courseId));
  return [...courseIds].map((courseId) => ({
    courseId,
    lectures: lectures
      .filter((lecture) => lecture.courseId === courseId)
      .sort((first, second) => first.order - second.order),
  }));
}
