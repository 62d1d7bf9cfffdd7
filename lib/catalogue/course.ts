import type { Schemas } from "@/lib/api/types";

export type CourseSummary = Schemas["CourseCard"];
export type Course = Schemas["CourseDetail"];
export type Lecture = Schemas["LectureSummary"];

/** True for the course's enrolled students and its staff. */
export function hasCourseAccess(course: Course): boolean {
  return course.isEnrolled || course.isStaff;
}

/** A free course is never locked: playing one of its lectures enrols the student. */
export function isCourseLocked(course: Course): boolean {
  return course.priceMinor > 0 && !hasCourseAccess(course);
}

export function getCourseDurationSec(course: Course): number {
  return course.lectures.reduce(
    (totalSec, lecture) => totalSec + lecture.durationSec,
    0,
  );
}
