import {
  type Course,
  type CourseSummary,
  isCourseLocked,
  type Lecture,
} from "@/lib/catalogue/course";
import { findNextLecture } from "@/lib/catalogue/next-lecture";
import type {
  LectureProgress,
  ProgressByLectureId,
} from "@/lib/progress/lecture-progress";
import { selectCourseProgress } from "@/lib/progress/selectors";

const CONTINUE_WATCHING_COUNT = 3;
const UP_NEXT_COUNT = 3;

export interface LectureSuggestion {
  course: Course;
  lecture: Lecture;
  positionSec: number;
}

/** Omits a row whose lecture was removed or whose course was refunded. */
export function selectLecturesInProgress(
  rows: LectureProgress[],
  courses: Course[],
): LectureSuggestion[] {
  return rows.flatMap(({ courseId, lectureId, positionSec }) => {
    const course = courses.find(({ id }) => id === courseId);
    const lecture = course?.lectures.find(({ id }) => id === lectureId);
    return course && lecture && !isCourseLocked(course)
      ? { course, lecture, positionSec }
      : [];
  });
}

/** `coursesById` has null for a withdrawn course. A row stays until its course has loaded. */
export function selectContinueWatching(
  rows: LectureProgress[],
  coursesById: Map<string, Course | null | undefined>,
): LectureProgress[] {
  return rows
    .filter((row) => {
      const course = coursesById.get(row.courseId);
      if (!course) return course === undefined;
      return selectLecturesInProgress([row], [course]).length > 0;
    })
    .slice(0, CONTINUE_WATCHING_COUNT);
}

export function selectUpNextCourseIds(
  courses: CourseSummary[],
  rows: LectureProgress[],
): string[] {
  return courses
    .filter(
      ({ id, lectureCount }) =>
        selectCourseProgress(rows, id, lectureCount).completedCount <
        lectureCount,
    )
    .slice(0, UP_NEXT_COUNT)
    .map(({ id }) => id);
}

export function selectNextLectures(
  courses: Course[],
  progress: ProgressByLectureId,
): LectureSuggestion[] {
  return courses.flatMap((course) => {
    const lecture = findNextLecture(course.lectures, progress);
    if (!lecture) return [];
    const positionSec = progress[lecture.id]?.positionSec ?? 0;
    return { course, lecture, positionSec };
  });
}
